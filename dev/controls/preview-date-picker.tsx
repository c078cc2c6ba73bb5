import { View } from 'react-native';

import { DatePill } from '@/ui/forms/date-pill';
import type { DatePickerProps } from '@/ui/system-controls/system-controls';

/** The browser's date input, invisible, over the pill that the phone draws. */
export function PreviewDatePicker({ label, value, onChange, hasError }: DatePickerProps) {
  return (
    <View>
      <DatePill value={value} hasError={hasError} />
      <input
        type="date"
        aria-label={label}
        value={value}
        max="9999-12-31"
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={({ target }) => target.value !== '' && onChange(target.value)}
        style={{ position: 'absolute', inset: 0, width: '100%', opacity: 0, cursor: 'pointer' }}
      />
    </View>
  );
}
