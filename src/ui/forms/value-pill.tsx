import { StyleSheet, View } from 'react-native';

import { Text } from '../primitives/text';
import { radii, sizes, spacing, type ColorName } from '../theme/tokens';
import { useColors } from '../theme/use-colors';

export function ValuePill({ text, color }: { text: string; color?: ColorName }) {
  const colors = useColors();
  return (
    <View style={[styles.pill, { backgroundColor: colors.fill }]}>
      <Text color={color}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.chip,
    marginVertical: spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
