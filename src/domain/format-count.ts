/** Returns "1 plan" or "2 plans". `noun` must form its plural with an "s". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns "a", "a and b" or "a, b and c". */
export function joinWithAnd(phrases: readonly string[]): string {
  if (phrases.length < 2) return phrases.join('');
  return `${phrases.slice(0, -1).join(', ')} and ${phrases.at(-1)}`;
}
