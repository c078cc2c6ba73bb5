import { useEffect, useEffectEvent } from 'react';

import { useDependencies } from '../dependencies-context';

/** Calls `onLeave` each time the user leaves the app. The app's own prompts do not count. */
export function useOnAppLeave(onLeave: () => void): void {
  const { appPresence } = useDependencies();
  const handlePresence = useEffectEvent((isPresent: boolean) => {
    if (!isPresent) onLeave();
  });

  useEffect(() => appPresence.subscribe((isPresent) => handlePresence(isPresent)), [appPresence]);
}
