import { router } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { DatabaseContext } from '@/db/database-context';
import { WipeDeviceContext } from '@/features/settings/use-wipe-device';
import { useDependencies } from '@/platform/dependencies-context';
import { showToast } from '@/ui';
import { HOME_ROUTE } from '@/ui/navigation/routes';

import { StartupFailureView, WipeProgressView } from './startup-views';
import { createStartupStore } from './startup-store';

/** Mounts `children` once the database is open, and unmounts them for the length of a wipe. */
export function StartupGate({ children }: PropsWithChildren) {
  const dependencies = useDependencies();
  const [store] = useState(() => createStartupStore(dependencies));
  const { phase, start, retry, requestWipe } = useStore(store);

  useEffect(() => {
    if (phase.status === 'starting' || phase.status === 'wiping') void start();
    else hideSplashScreen();

    if (phase.status === 'ready' && phase.wipeOutcome !== 'not-requested') {
      // A new navigator opens the link that launched the app, whose record is now deleted.
      router.dismissTo(HOME_ROUTE);
      if (phase.wipeOutcome === 'complete') showToast('This device was erased.');
      else
        showToast('This device was erased, but the key is still in your cloud keychain.', 'error');
    }
  }, [phase, start]);

  switch (phase.status) {
    case 'starting':
      return null;
    case 'wiping':
      return <WipeProgressView />;
    case 'failed':
      return <StartupFailureView failure={phase.failure} onRetry={retry} />;
    case 'ready':
      return (
        <DatabaseContext value={phase.database}>
          <WipeDeviceContext value={requestWipe}>{children}</WipeDeviceContext>
        </DatabaseContext>
      );
  }
}
