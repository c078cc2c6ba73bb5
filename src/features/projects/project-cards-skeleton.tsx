import { StyleSheet, View } from 'react-native';

import { Card, radii, sizes, SkeletonBlock, spacing } from '@/ui';

const SKELETON_NAME_WIDTHS = ['45%', '60%', '35%'] as const;

export function ProjectCardsSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {SKELETON_NAME_WIDTHS.map((width) => (
        <Card key={width} isPadded>
          <View style={styles.line}>
            <SkeletonBlock width={sizes.cardLogo} height={sizes.cardLogo} />
            <SkeletonBlock width={width} height={spacing.lg} />
          </View>
          <SkeletonBlock width="40%" height={sizes.smallLogo} radius={radii.pill} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
