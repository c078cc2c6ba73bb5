/** Maps each key to its variables. A key has several when groups or devices define it twice. */
export function groupByKey<Item extends { key: string }>(
  items: readonly Item[],
): Map<string, Item[]> {
  const itemsByKey = new Map<string, Item[]>();
  for (const item of items) {
    const sameKeyItems = itemsByKey.get(item.key);
    if (sameKeyItems) sameKeyItems.push(item);
    else itemsByKey.set(item.key, [item]);
  }
  return itemsByKey;
}
