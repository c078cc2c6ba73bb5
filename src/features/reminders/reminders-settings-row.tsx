import { useOpenSystemSettings } from '@/features/settings/use-open-system-settings';
import { Row } from '@/ui';

import { useReminders } from './reminders-context';

const LABELS_BY_PERMISSION = { granted: 'Allowed', denied: 'Off', undetermined: 'Turn on' };

export function RemindersSettingsRow() {
  const openSystemSettings = useOpenSystemSettings();
  const { permission, requestPermission } = useReminders();

  function changePermission(): void {
    if (permission === 'undetermined') void requestPermission();
    else openSystemSettings();
  }

  return (
    <Row
      title="Reminders"
      icon="bell"
      iconColor="red"
      value={permission === null ? undefined : LABELS_BY_PERMISSION[permission]}
      hasChevron
      onPress={changePermission}
    />
  );
}
