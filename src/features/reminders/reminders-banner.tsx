import { useOpenSystemSettings } from '@/features/settings/use-open-system-settings';
import { Banner } from '@/ui';

import { useReminders } from './reminders-context';

/** Says why reminders will not arrive. Renders nothing when they will. */
export function RemindersBanner({ hasReminders }: { hasReminders: boolean }) {
  const openSystemSettings = useOpenSystemSettings();
  const { permission, requestPermission, hasSchedulingError, retryScheduling } = useReminders();

  if (permission === 'denied') {
    return (
      <Banner
        icon="bellOff"
        title="Notifications are off"
        message="You won’t be reminded before a credential expires."
        action={{
          label: 'Open system settings',
          onPress: openSystemSettings,
        }}
      />
    );
  }
  if (permission === 'undetermined' && hasReminders) {
    return (
      <Banner
        tone="accent"
        icon="bell"
        message="Get a reminder before a credential expires."
        action={{ label: 'Allow notifications', onPress: () => void requestPermission() }}
      />
    );
  }
  if (!hasSchedulingError) return null;
  return (
    <Banner
      tone="error"
      message="Your reminders couldn’t be scheduled."
      action={{ label: 'Try again', onPress: retryScheduling }}
    />
  );
}
