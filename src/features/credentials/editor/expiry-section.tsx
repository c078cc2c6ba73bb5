import { useController } from 'react-hook-form';

import { addDays } from '@/domain/dates/calendar-date';
import { useToday } from '@/features/costs/use-today';
import { OptionalDateRow, Section, Text, TextField } from '@/ui';

import type { CredentialForm } from './credential-form';

const INITIAL_LIFETIME_DAYS = 90;

export function ExpirySection({ form }: { form: CredentialForm }) {
  const today = useToday();
  const { field, fieldState } = useController({ control: form.control, name: 'expiresAt' });
  const expiresAt = field.value ?? null;

  function changeExpiry(date: string | null): void {
    // The reminder field is about to be hidden, so an error in it could not be corrected.
    if (date === null) form.resetField('remindDaysBefore');
    field.onChange(date);
  }

  return (
    <Section footer={expiresAt === null ? undefined : 'The reminder arrives at 9 in the morning.'}>
      <OptionalDateRow
        label="Expires"
        emptyText="Never"
        initialDate={addDays(today, INITIAL_LIFETIME_DAYS)}
        value={expiresAt}
        error={fieldState.error?.message}
        onChange={changeExpiry}
      />
      {expiresAt !== null && (
        <TextField
          control={form.control}
          name="remindDaysBefore"
          label="Remind me"
          accessibilityLabel="Remind me, days before"
          kind="integer"
          selectTextOnFocus
          trailing={<Text color="secondaryText">days before</Text>}
        />
      )}
    </Section>
  );
}
