import { StyleSheet, View } from 'react-native';

import { radii } from '../theme/tokens';
import { useColors } from '../theme/use-colors';

/** A decorative bar, filled to `fraction` (0 to 1) of its width. */
export function Meter({ fraction }: { fraction: number }) {
  const colors = useColors();
  return (
    <View style={[styles.bar, { backgroundColor: colors.fill }]}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { width: '100%', height: 6, borderRadius: radii.pill } });
