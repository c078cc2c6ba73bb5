import { useWatch } from 'react-hook-form';

import { useReminders } from '@/features/reminders/reminders-context';
import { Section, SwitchRow, TextField } from '@/ui';

import type { PlanForm } from './plan-form';

export function PlanReminderSection({ form }: { form: PlanForm }) {
  const { permission, requestPermission } = useReminders();
  const hasReminder = useWatch({ control: form.control, name: 'hasReminder' });
  const footer =
    permission === 'denied'
      ? 'Notifications are off for Stacktally. Allow them in Settings to get this reminder.'
      : 'The reminder arrives at 9 in the morning.';

  function toggleReminder(isOn: boolean) {
    form.setValue('hasReminder', isOn, { shouldDirty: true });
    void form.trigger('remindDaysBefore');
    if (isOn) void requestPermission();
  }

  return (
    <Section footer={hasReminder ? footer : undefined}>
      <SwitchRow title="Remind me before it renews" value={hasReminder} onChange={toggleReminder} />
      {hasReminder && (
        <TextField
          control={form.control}
          name="remindDaysBefore"
          label="Days before"
          kind="integer"
        />
      )}
    </Section>
  );
}
