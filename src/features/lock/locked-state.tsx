import { useStore } from 'zustand';

import { useOpenSystemSettings } from '@/features/settings/use-open-system-settings';
import { EmptyState, QueryView } from '@/ui';

import { useLockContext } from './lock-context';
import type { LockStatus } from './lock-store';

const MESSAGES_BY_STATUS: Partial<Record<LockStatus, string>> = {
  failed: 'That didn’t work. Try again, or use your device passcode.',
  'no-passcode': 'This device has no passcode. Set one in system settings, then unlock.',
};

/** What a screen shows while `useCredentialGate` returns false. */
export function LockedState() {
  const openSystemSettings = useOpenSystemSettings();
  const { store, settings } = useLockContext();
  const { status, unlock } = useStore(store);
  const openSettingsAction = {
    label: 'Open system settings',
    onPress: openSystemSettings,
  };
  return (
    <QueryView query={settings}>
      {() => (
        <EmptyState
          icon="lock"
          title="Credentials are locked"
          message={MESSAGES_BY_STATUS[status] ?? 'Confirm it’s you to see your keys and tokens.'}
          action={{ label: 'Unlock', icon: 'lockOpen', onPress: () => void unlock() }}
          secondaryAction={status === 'no-passcode' ? openSettingsAction : undefined}
        />
      )}
    </QueryView>
  );
}
