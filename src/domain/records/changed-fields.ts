/**
 * Returns the fields of `next` whose value differs in `previous`. Saving only these keeps what sync
 * or an assistant changed in the other fields while an editor was open.
 */
export function pickChangedFields<Fields extends object>(
  previous: Fields,
  next: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const field in next) {
    if (JSON.stringify(next[field]) !== JSON.stringify(previous[field]))
      changes[field] = next[field];
  }
  return changes;
}

export function omitUndefined(fields: Record<string, unknown>): Record<string, unknown> {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}
