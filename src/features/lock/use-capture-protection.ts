import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useDependencies } from '@/platform/dependencies-context';

/** Hides the app from the app switcher, screenshots and recordings while the screen is focused. */
export function useCaptureProtection(isEnabled = true): void {
  const { screenGuard } = useDependencies();
  useFocusEffect(
    useCallback(
      () => (isEnabled ? screenGuard.preventCapture() : undefined),
      [isEnabled, screenGuard],
    ),
  );
}
