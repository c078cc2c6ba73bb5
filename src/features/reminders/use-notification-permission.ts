import { useCallback, useEffect, useState } from 'react';

import { useDependencies } from '@/platform/dependencies-context';
import type { NotificationPermission } from '@/platform/notifications/notifications';
import { showErrorToast } from '@/ui';

/** Tracks the system's notification permission, which can change while the user is away. */
export function useNotificationPermission() {
  const { appPresence, notifications } = useDependencies();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  useEffect(() => {
    function refreshPermission(): void {
      notifications.getPermission().then(setPermission, showErrorToast);
    }
    refreshPermission();
    return appPresence.subscribe((isPresent) => {
      if (isPresent) refreshPermission();
    });
  }, [appPresence, notifications]);

  const requestPermission = useCallback(async () => {
    if (permission === 'granted' || permission === 'denied') return;
    await notifications.requestPermission().then(setPermission, showErrorToast);
  }, [notifications, permission]);

  return { permission, requestPermission };
}
