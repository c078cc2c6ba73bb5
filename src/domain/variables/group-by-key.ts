import { groupBy } from '../group-by';

/** Maps each key to its variables. A key has several when groups or devices define it twice. */
export function groupByKey<Item extends { key: string }>(
  items: readonly Item[],
): Map<string, Item[]> {
  return groupBy(items, ({ key }) => key);
}
