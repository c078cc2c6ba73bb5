import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Row } from '../lists/row';
import { Text } from '../primitives/text';
import { spacing } from '../theme/tokens';
import { useIsLargeText } from '../theme/use-is-large-text';
import { FieldError } from './field-error';
import { PickerSheet, type PickerSheetProps } from './picker-sheet';

interface PickerRowProps<Value> extends Omit<PickerSheetProps<Value>, 'title' | 'onClose'> {
  label: string;
  /** A small logo beside the selected option's label. */
  valueIcon?: ReactNode;
  error?: string;
  /** Shows the selected option without letting the user change it. */
  isReadOnly?: boolean;
}

/** A form row that opens a searchable list. */
export function PickerRow<Value extends string | null>(props: PickerRowProps<Value>) {
  const { label, valueIcon, error, isReadOnly, ...pickerProps } = props;
  const [isOpen, setIsOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const selectedLabel =
    props.options.find((option) => option.value === props.value)?.label ?? 'Choose';

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <View>
      <Row
        title={label}
        accessibilityLabel={`${label}: ${selectedLabel}`}
        hasChevron={!isReadOnly}
        onPress={isReadOnly ? undefined : openPicker}
        value={
          <View style={[styles.selection, { maxWidth: isLargeText ? '100%' : '60%' }]}>
            {valueIcon}
            <Text color="secondaryText" numberOfLines={1} style={styles.text}>
              {selectedLabel}
            </Text>
          </View>
        }
      />
      <FieldError message={error} />
      {isOpen && <PickerSheet {...pickerProps} title={label} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  selection: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
