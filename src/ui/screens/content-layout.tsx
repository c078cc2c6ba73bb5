import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme/tokens';

export const SCROLL_PROPS = {
  contentInsetAdjustmentBehavior: 'automatic',
  keyboardShouldPersistTaps: 'handled',
} as const;

/** The space after a scroll view's content. On iOS the scroll view adds the safe area itself. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  return spacing.xl + (Platform.OS === 'ios' ? 0 : insets.bottom);
}

/** Centers content at a readable width, with the screen inset and a gap between children. */
export function ContentColumn(props: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  return <View style={[styles.column, props.style]}>{props.children}</View>;
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.readableWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    gap: spacing.lg,
  },
});
