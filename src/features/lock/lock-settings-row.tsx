import { updateSettings } from '@/db/repositories/settings';
import { useOperationContext } from '@/operations/operation-context';
import { showErrorToast, SwitchRow, useConfirm } from '@/ui';

import { useLockContext } from './lock-context';
import { useRequestUnlock } from './use-request-unlock';

export function LockSettingsRow() {
  const { database, dependencies } = useOperationContext();
  const { settings } = useLockContext();
  const requestUnlock = useRequestUnlock();
  const confirm = useConfirm();

  async function enableLock(): Promise<void> {
    if ((await dependencies.authentication.getMethod()) !== 'none') {
      return updateSettings(database, { lockCredentials: true });
    }
    const shouldOpenSettings = await confirm({
      title: 'Set a device passcode first',
      message: 'The lock uses this device’s passcode or biometrics, and it has neither.',
      confirmLabel: 'Open settings',
    });
    if (shouldOpenSettings) await dependencies.linkOpener.openSystemSettings();
  }

  async function disableLock(): Promise<void> {
    if (await requestUnlock('Turn off the credentials lock')) {
      await updateSettings(database, { lockCredentials: false });
    }
  }

  return (
    <SwitchRow
      title="Lock credentials"
      icon="biometrics"
      iconColor="green"
      value={settings.status === 'success' && settings.data.lockCredentials}
      isDisabled={settings.status !== 'success'}
      onChange={(isOn) => void (isOn ? enableLock() : disableLock()).catch(showErrorToast)}
    />
  );
}
