import { useDependencies } from '@/platform/dependencies-context';
import { Row, showErrorToast } from '@/ui';

import { useReminders } from './reminders-context';

const LABELS_BY_PERMISSION = { granted: 'Allowed', denied: 'Off', undetermined: 'Turn on' };

export function RemindersSettingsRow() {
  const { linkOpener } = useDependencies();
  const { permission, requestPermission } = useReminders();

  function changePermission(): void {
    if (permission === 'undetermined') void requestPermission();
    else linkOpener.openSystemSettings().catch(showErrorToast);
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
