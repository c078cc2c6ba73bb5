import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import { SEPARATOR_WIDTH } from './card';

interface RowFrameProps {
  leading?: ReactNode;
  children: ReactNode;
}

/** The insets, minimum height and separator of a row with any content. */
export function RowFrame({ leading, children }: RowFrameProps) {
  const colors = useColors();
  return (
    <View style={styles.frame}>
      {leading && (
        <View aria-hidden style={styles.leading}>
          {leading}
        </View>
      )}
      <View style={[styles.content, { borderTopColor: colors.separator }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.lg },
  leading: { justifyContent: 'center', paddingVertical: spacing.md },
  content: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.lg,
    borderTopWidth: SEPARATOR_WIDTH,
  },
});
