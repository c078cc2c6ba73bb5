import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useDependencies } from '@/platform/dependencies-context';
import { showToast } from '@/ui';

function showProtectionError(): void {
  showToast('Couldn’t hide this screen from screenshots.', 'error');
}

/** Hides the app from the app switcher, screenshots and recordings while the screen is focused. */
export function useCaptureProtection(isEnabled = true): void {
  const { screenGuard } = useDependencies();
  useFocusEffect(
    useCallback(
      () => (isEnabled ? screenGuard.preventCapture(showProtectionError) : undefined),
      [isEnabled, screenGuard],
    ),
  );
}
