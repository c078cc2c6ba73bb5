import { StyleSheet, View } from 'react-native';

import { Row } from '../lists/row';
import { IconButton } from '../primitives/icon-button';
import { PressableScale } from '../primitives/pressable-scale';
import { useSystemControls } from '../system-controls/system-controls';
import { spacing } from '../theme/tokens';
import { useIsLargeText } from '../theme/use-is-large-text';
import { FieldError } from './field-error';
import { ValuePill } from './value-pill';

interface DateRowProps {
  label: string;
  /** A `YYYY-MM-DD` date. */
  value: string;
  onChange: (value: string) => void;
  error?: string;
  onClear?: () => void;
}

function useControlsStyle() {
  return [styles.controls, useIsLargeText() ? styles.stackedControls : styles.inlineControls];
}

export function DateRow({ label, value, onChange, error, onClear }: DateRowProps) {
  const { DatePicker } = useSystemControls();
  const controlsStyle = useControlsStyle();
  return (
    <View>
      <Row
        title={label}
        value={
          <View style={controlsStyle}>
            {onClear && (
              <IconButton
                label={`Clear ${label}`}
                icon="cancel"
                color="secondaryText"
                onPress={onClear}
              />
            )}
            <DatePicker label={label} value={value} onChange={onChange} hasError={Boolean(error)} />
          </View>
        }
      />
      <FieldError message={error} />
    </View>
  );
}

interface OptionalDateRowProps {
  label: string;
  value: string | null;
  onChange: (value: string | null) => void;
  error?: string;
  /** Shown while `value` is null. */
  emptyText: string;
  /** The date that the row takes when the user adds one. */
  initialDate: string;
}

export function OptionalDateRow({
  value,
  emptyText,
  initialDate,
  ...rowProps
}: OptionalDateRowProps) {
  const { label, onChange } = rowProps;
  const controlsStyle = useControlsStyle();
  if (value !== null) return <DateRow {...rowProps} value={value} onClear={() => onChange(null)} />;
  return (
    <Row
      title={label}
      value={
        <PressableScale
          style={controlsStyle}
          aria-label={`${label}: ${emptyText}`}
          onPress={() => onChange(initialDate)}
        >
          <ValuePill text={emptyText} color="secondaryText" />
        </PressableScale>
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
  inlineControls: { marginVertical: -spacing.sm },
  // The date stays under its label, and the clear button follows it.
  stackedControls: { flexDirection: 'row-reverse' },
});
