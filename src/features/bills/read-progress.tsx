import { StyleSheet, View } from 'react-native';

import { EmptyState, Meter, spacing, Text } from '@/ui';

const TRACK_WIDTH = 240;

export function ReadProgress({ fileName, percent }: { fileName: string; percent: number }) {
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
        <Meter fraction={percent / 100} />
        <Text variant="footnote" color="secondaryText" isTabular>
          {percent}%
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { width: TRACK_WIDTH, alignSelf: 'center', alignItems: 'center', gap: spacing.sm },
});
