import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme/tokens';

/** A decorative mark beside a status or a legend entry. */
export function Dot({ color }: { color: string }) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
});
