import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '../theme/tokens';
import { useColors } from '../theme/use-colors';

export const SEPARATOR_WIDTH = 1;

interface CardProps {
  children: ReactNode;
  /** Pads free-form content. Rows bring their own padding. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, isPadded, style }: CardProps) {
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors.card }, style]}>
      <View style={isPadded ? styles.paddedContent : styles.rows}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderCurve: 'continuous', overflow: 'hidden' },
  paddedContent: { padding: spacing.lg, gap: spacing.md },
  // Every row draws a separator above itself. This margin clips the first one.
  rows: { marginTop: -SEPARATOR_WIDTH },
});
