import { useState } from 'react';

import { useLockContext } from '@/features/lock/lock-context';
import { useRequestUnlock } from '@/features/lock/use-request-unlock';
import { useOnAppLeave } from '@/platform/app-state/use-on-app-leave';
import { useDependencies } from '@/platform/dependencies-context';

/** For content that the user has just unlocked: while the lock is on, leaving the app locks it. */
export function useRelock(promptMessage: string) {
  const { appPresence } = useDependencies();
  const { settings } = useLockContext();
  const requestUnlock = useRequestUnlock();
  const [hasLeftApp, setHasLeftApp] = useState(() => !appPresence.isPresent());

  useOnAppLeave(() => setHasLeftApp(true));

  const isLockOff = settings.status === 'success' && !settings.data.lockCredentials;
  return {
    isLocked: hasLeftApp && !isLockOff,
    async unlock(): Promise<void> {
      if (await requestUnlock(promptMessage)) setHasLeftApp(false);
    },
  };
}
