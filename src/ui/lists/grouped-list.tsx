import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContentColumn, SCROLL_PROPS, useBottomPadding } from '../screens/content-layout';
import { radii, spacing } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { SEPARATOR_WIDTH } from './card';
import { flattenSections, type ListCell, type ListSection } from './flatten-sections';
import { Footnote, SectionHeader } from './section';

export interface GroupedListProps<Item> {
  sections: readonly ListSection<Item>[];
  getKey: (item: Item) => string;
  /** Cells are recycled, so what this returns must keep no state of its own. */
  renderItem: (item: Item) => ReactNode;
  /** `rows` joins a section's items in one card; `cards` spaces items that draw their own. */
  itemLayout?: 'rows' | 'cards';
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown below `header` while no section has items: a loading, empty or error state. */
  placeholder?: ReactNode;
  /** The key of an item to scroll into view. */
  scrollToKey?: string;
}

function RowCell(props: { isFirst: boolean; isLast: boolean; children: ReactNode }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.rowCell,
        { backgroundColor: colors.card },
        props.isFirst && styles.firstRowCell,
        props.isLast && styles.lastRowCell,
      ]}
    >
      <View style={props.isFirst && styles.clippedSeparator}>{props.children}</View>
    </View>
  );
}

/** Virtualized sections that look like `Section`s. */
export function GroupedList<Item>(props: GroupedListProps<Item>) {
  const { sections, getKey, renderItem, itemLayout = 'rows', scrollToKey } = props;
  const listRef = useRef<FlashListRef<ListCell<Item>>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const paddingBottom = useBottomPadding();
  const cells = useMemo(() => flattenSections(sections, getKey), [sections, getKey]);

  const scrollToIndex =
    scrollToKey === undefined
      ? -1
      : cells.findIndex((cell) => cell.type === 'item' && getKey(cell.item) === scrollToKey);
  const scrolledKey = useRef<string>(undefined);
  useEffect(() => {
    if (!isLoaded || scrollToIndex === -1 || scrolledKey.current === scrollToKey) return;
    scrolledKey.current = scrollToKey;
    void listRef.current?.scrollToIndex({ index: scrollToIndex, viewPosition: 0.5 });
  }, [isLoaded, scrollToIndex, scrollToKey]);

  function renderCell(cell: ListCell<Item>) {
    const { title, action, footer } = cell.section;
    if (cell.type === 'item') {
      return itemLayout === 'rows' ? (
        <RowCell isFirst={cell.isFirst} isLast={cell.isLast}>
          {renderItem(cell.item)}
        </RowCell>
      ) : (
        <View style={!cell.isLast && styles.cardCell}>{renderItem(cell.item)}</View>
      );
    }
    if (cell.type === 'footer') {
      return <View style={styles.gap}>{footer ? <Footnote>{footer}</Footnote> : null}</View>;
    }
    return title === undefined ? null : <SectionHeader title={title} action={action} />;
  }

  return (
    <FlashList
      {...SCROLL_PROPS}
      ref={listRef}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      data={cells}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      renderItem={({ item }) => <ContentColumn>{renderCell(item)}</ContentColumn>}
      onLoad={() => setIsLoaded(true)}
      ListHeaderComponent={
        <ContentColumn style={[styles.header, props.header ? styles.gap : null]}>
          {props.header}
        </ContentColumn>
      }
      ListEmptyComponent={<ContentColumn style={styles.gap}>{props.placeholder}</ContentColumn>}
      ListFooterComponent={<ContentColumn style={{ paddingBottom }}>{props.footer}</ContentColumn>}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm },
  gap: { paddingBottom: spacing.lg },
  cardCell: { paddingBottom: spacing.md },
  rowCell: { overflow: 'hidden', borderCurve: 'continuous' },
  firstRowCell: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRowCell: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  clippedSeparator: { marginTop: -SEPARATOR_WIDTH },
});
