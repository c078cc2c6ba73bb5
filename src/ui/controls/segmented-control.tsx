import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '../primitives/haptics';
import { PressableScale } from '../primitives/pressable-scale';
import { Text } from '../primitives/text';
import { radii, sizes, spacing } from '../theme/tokens';
import { useColors } from '../theme/use-colors';
import type { ChoiceProps } from './choice';

export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: colors.raisedFill }]}>
              <Text variant="label" isBold={isSelected} isCentered>
                {option.label}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.card },
  segment: { flexGrow: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
});
