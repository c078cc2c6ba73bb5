import { StyleSheet, View } from 'react-native';

import { EmptyState, radii, spacing, Text, useColors } from '@/ui';

const TRACK_WIDTH = 240;

export function ReadProgress({ fileName, percent }: { fileName: string; percent: number }) {
  const colors = useColors();
  return (
    <View>
      <EmptyState icon="receipt" title="Adding up your bill" message={fileName} />
      <View
        accessible
        role="progressbar"
        aria-label="Reading the file"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <View style={[styles.track, { backgroundColor: colors.fill }]}>
          <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
        </View>
        <Text variant="footnote" color="secondaryText" isTabular>
          {percent}%
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { alignItems: 'center', gap: spacing.sm },
  track: { width: TRACK_WIDTH, height: spacing.sm, borderRadius: radii.pill, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radii.pill },
});
