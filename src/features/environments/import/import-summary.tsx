import { StyleSheet, View } from 'react-native';

import { Card, spacing, Text, useIsLargeText } from '@/ui';

export function ImportSummary({ counts }: { counts: Record<string, number> }) {
  const isLargeText = useIsLargeText();
  return (
    <Card isPadded>
      <View style={styles.counts}>
        {Object.entries(counts).map(([label, count]) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${count} ${label}`}
            style={isLargeText ? styles.wideCount : styles.count}
          >
            <Text
              variant="title"
              isTabular
              isCentered
              color={count === 0 ? 'secondaryText' : 'text'}
            >
              {count}
            </Text>
            <Text variant="footnote" color="secondaryText" isCentered>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  count: { flex: 1 },
  wideCount: { width: '50%' },
});
