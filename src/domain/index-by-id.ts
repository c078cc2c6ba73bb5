/** The map accepts a null key, so an unset reference needs no check before the lookup. */
export function indexById<Item extends { id: string }>(
  items: readonly Item[],
): Map<string | null, Item> {
  return new Map(items.map((item) => [item.id, item]));
}
