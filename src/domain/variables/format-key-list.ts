const MAX_LISTED_KEY_COUNT = 8;

/** Returns "A, B, C", ending in "and 4 more" when the list is long. */
export function formatKeyList(keys: readonly string[]): string {
  const listedKeys = keys.slice(0, MAX_LISTED_KEY_COUNT).join(', ');
  const omittedCount = keys.length - MAX_LISTED_KEY_COUNT;
  return omittedCount > 0 ? `${listedKeys} and ${omittedCount} more` : listedKeys;
}
