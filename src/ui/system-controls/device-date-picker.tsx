import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { useState } from 'react';
import { Platform } from 'react-native';

import { toCalendarDate, toLocalDate } from '@/domain/dates/calendar-date';

import { DatePill } from '../forms/date-pill';
import { PressableScale } from '../primitives/pressable-scale';
import { useColors } from '../theme/use-colors';
import type { DatePickerProps } from './system-controls';

/** iOS has a compact picker that opens its own calendar. Android has only the dialog. */
export function DeviceDatePicker({ label, value, onChange, hasError }: DatePickerProps) {
  const colors = useColors();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const picker = (
    <DateTimePicker
      testID={`date-picker-${label}`}
      display="compact"
      accentColor={colors.accent}
      value={toLocalDate(value)}
      onValueChange={(_event, date) => {
        setIsDialogOpen(false);
        onChange(toCalendarDate(date));
      }}
      onDismiss={() => setIsDialogOpen(false)}
    />
  );
  if (Platform.OS === 'ios') return picker;

  return (
    <>
      <PressableScale
        aria-label={label}
        aria-valuetext={value}
        onPress={() => setIsDialogOpen(true)}
      >
        <DatePill value={value} hasError={hasError} />
      </PressableScale>
      {isDialogOpen && picker}
    </>
  );
}
