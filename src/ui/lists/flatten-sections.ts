import type { SectionAction } from './section';

export interface ListSection<Item> {
  key: string;
  title?: string;
  action?: SectionAction;
  footer?: string;
  items: readonly Item[];
}

export type ListCell<Item> = { key: string; section: ListSection<Item> } & (
  { type: 'header' | 'footer' } | { type: 'item'; item: Item; isFirst: boolean; isLast: boolean }
);

/** Lists the cells of a virtualized list. A section without items has no cells. */
export function flattenSections<Item>(
  sections: readonly ListSection<Item>[],
  getKey: (item: Item) => string,
): ListCell<Item>[] {
  return sections
    .filter((section) => section.items.length > 0)
    .flatMap((section): ListCell<Item>[] => [
      { type: 'header', key: `header:${section.key}`, section },
      ...section.items.map((item, index) => ({
        type: 'item' as const,
        key: `item:${section.key}:${getKey(item)}`,
        section,
        item,
        isFirst: index === 0,
        isLast: index === section.items.length - 1,
      })),
      { type: 'footer', key: `footer:${section.key}`, section },
    ]);
}
