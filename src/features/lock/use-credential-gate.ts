import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useDependencies } from '@/platform/dependencies-context';

import { useLockContext } from './lock-context';
import { useCaptureProtection } from './use-capture-protection';

/**
 * Returns whether this screen may show credentials, and prompts once when it is focused while
 * locked. It is false until the settings have loaded, and if they fail to.
 */
export function useCredentialGate(): boolean {
  const { appPresence } = useDependencies();
  const { store, settings } = useLockContext();
  const status = useStore(store, (state) => state.status);
  const isFocused = useIsFocused();
  const isPresent = useSyncExternalStore(appPresence.subscribe, appPresence.isPresent);
  const isLockOn = settings.status === 'success' && settings.data.lockCredentials;

  // Every tab stays mounted, so a screen that the user has not reached since unlocking stays closed.
  const [wasOpen, setWasOpen] = useState(false);
  const isOpen = status === 'unlocked' && (isFocused || wasOpen);
  if (isOpen !== wasOpen) setWasOpen(isOpen);

  useCaptureProtection(isLockOn);

  useEffect(() => {
    if (isLockOn && isFocused && isPresent && status === 'locked') void store.getState().unlock();
  }, [isLockOn, isFocused, isPresent, status, store]);

  return settings.status === 'success' && (!isLockOn || isOpen);
}
