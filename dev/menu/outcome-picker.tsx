import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, RowFrame, spacing, Text } from '@/ui';

interface OutcomePickerProps<Outcome extends string> {
  label: string;
  outcomes: readonly Outcome[];
  initialOutcome: Outcome;
  onChange: (outcome: Outcome) => void;
}

/** Sets what a stand-in does next. */
export function OutcomePicker<Outcome extends string>(props: OutcomePickerProps<Outcome>) {
  const [selectedOutcome, setSelectedOutcome] = useState(props.initialOutcome);
  return (
    <RowFrame>
      <View style={styles.content}>
        <Text>{props.label}</Text>
        <View style={styles.chips}>
          {props.outcomes.map((outcome) => (
            <Chip
              key={outcome}
              text={outcome}
              label={`${props.label}: ${outcome}`}
              isSelected={outcome === selectedOutcome}
              onPress={() => {
                setSelectedOutcome(outcome);
                props.onChange(outcome);
              }}
            />
          ))}
        </View>
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
