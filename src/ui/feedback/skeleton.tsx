import { StyleSheet, View, type DimensionValue } from 'react-native';

import { Card } from '../lists/card';
import { RowFrame } from '../lists/row-frame';
import { radii, sizes, spacing } from '../theme/tokens';
import { useColors } from '../theme/use-colors';

interface SkeletonBlockProps {
  width: DimensionValue;
  height: number;
  radius?: number;
}

export function SkeletonBlock({ width, height, radius = radii.tile }: SkeletonBlockProps) {
  const colors = useColors();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.fill }} />;
}

export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <Card>
        {Array.from({ length: rowCount }, (_, index) => (
          <RowFrame
            key={index}
            leading={
              <SkeletonBlock width={sizes.rowLogo} height={sizes.rowLogo} radius={radii.pill} />
            }
          >
            <View style={styles.lines}>
              <SkeletonBlock width={index % 2 === 0 ? '55%' : '40%'} height={spacing.md} />
              <SkeletonBlock width="30%" height={spacing.sm} />
            </View>
          </RowFrame>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ lines: { flex: 1, gap: spacing.sm } });
