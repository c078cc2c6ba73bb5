import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GroupedList, type GroupedListProps } from '../lists/grouped-list';
import { useSystemControls, type HeaderProps } from '../system-controls/system-controls';
import { spacing } from '../theme/tokens';
import { ContentColumn, SCROLL_PROPS, useBottomPadding } from './content-layout';

type ScreenHeaderProps = Omit<HeaderProps, 'isOpaque'>;
type ScreenProps = ScreenHeaderProps & { children: ReactNode };

/** A scrolling screen for content of bounded length. */
export function Screen({ children, ...headerProps }: ScreenProps) {
  const { Header } = useSystemControls();
  const paddingBottom = useBottomPadding();
  return (
    <>
      <Header {...headerProps} />
      <ScrollView {...SCROLL_PROPS} automaticallyAdjustKeyboardInsets>
        <ContentColumn style={[styles.content, { paddingBottom }]}>{children}</ContentColumn>
      </ScrollView>
    </>
  );
}

/** A screen whose content is one virtualized list. */
export function ListScreen<Item>(props: ScreenHeaderProps & GroupedListProps<Item>) {
  const { Header } = useSystemControls();
  const { title, titleStyle, actions, ...listProps } = props;
  return (
    <>
      <Header title={title} titleStyle={titleStyle} actions={actions} />
      <GroupedList {...listProps} />
    </>
  );
}

/** A screen that does not scroll. Its content fills the area below the header. */
export function CanvasScreen({ children, ...headerProps }: ScreenProps) {
  const { Header } = useSystemControls();
  return (
    <>
      <Header {...headerProps} isOpaque />
      <View style={styles.canvas}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
  canvas: { flex: 1 },
});
