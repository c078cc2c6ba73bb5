import { ScrollView, StyleSheet } from 'react-native';

import { playSelectionHaptic } from '../primitives/haptics';
import { PressableScale } from '../primitives/pressable-scale';
import { spacing } from '../theme/tokens';
import { ChipFace } from './chip';
import type { ChoiceProps } from './choice';

/** A single-choice row of chips that scrolls to the screen's edges. */
export function ChipRail<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <PressableScale
          key={String(option.value)}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => {
            playSelectionHaptic();
            onChange(option.value);
          }}
        >
          <ChipFace text={option.label} isSelected={option.value === value} />
        </PressableScale>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
