/** Counts the items of each key. Keys are in the order of their first item. */
export function countBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, number> {
  const countsByKey = new Map<Key, number>();
  for (const item of items) {
    const key = getKey(item);
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
  }
  return countsByKey;
}
