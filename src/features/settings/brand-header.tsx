import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, SystemIcon, Text, useColors, useIsLargeText } from '@/ui';

const MARK_SIZE = 76;

/** The app's mark above a title and one or two sentences. */
export function BrandHeader({ title, message }: { title: string; message: string }) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.header}>
      <View aria-hidden style={[styles.mark, { backgroundColor: colors.brand }]}>
        <SystemIcon name="layers" color="onColor" size={sizes.largeIcon} />
      </View>
      <Text role="heading" variant={isLargeText ? 'heading' : 'largeTitle'} isCentered>
        {title}
      </Text>
      <Text variant="callout" color="secondaryText" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
});
