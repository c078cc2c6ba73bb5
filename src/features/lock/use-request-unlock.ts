import { useCallback } from 'react';

import { useDatabase } from '@/db/database-context';
import { getSettings } from '@/db/repositories/settings';
import { showToast } from '@/ui';

import { useLockContext } from './lock-context';

/**
 * Returns a function that guards one action. It prompts on every call while the lock is on, and
 * resolves to whether the action may run. It reports a failure to the user itself.
 */
export function useRequestUnlock(): (promptMessage: string) => Promise<boolean> {
  const database = useDatabase();
  const { store } = useLockContext();
  return useCallback(
    async (promptMessage) => {
      if (!(await getSettings(database)).lockCredentials) return true;
      const result = await store.getState().authenticate(promptMessage);
      if (result === 'failed') showToast('Couldn’t confirm it’s you. Try again.', 'error');
      if (result === 'no-passcode') showToast('Set a device passcode first.', 'error');
      return result === 'success';
    },
    [database, store],
  );
}
