import { useRouter, useSegments } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useDependencies } from '@/platform/dependencies-context';
import { TABS_ROUTE_NAME } from '@/ui/navigation/routes';

/** Opens the route of each tapped notification, including the one that launched the app. */
export function useNotificationTaps(): void {
  const { notifications } = useDependencies();
  const router = useRouter();
  const [rootSegment] = useSegments();

  // The launch redirect would undo a navigation made before it.
  const [hasLaunched, setHasLaunched] = useState(false);
  if (!hasLaunched && rootSegment !== undefined) setHasLaunched(true);

  const openPath = useEffectEvent((path: string) => {
    // From a sheet or the map, navigating to a tab would stack a second tab navigator.
    const shouldDismiss = rootSegment !== TABS_ROUTE_NAME && !path.startsWith('/sheets/');
    if (shouldDismiss) router.dismissTo(path, { withAnchor: true });
    else router.navigate(path, { withAnchor: true });
  });

  useEffect(() => {
    if (hasLaunched) return notifications.subscribeToTaps((path) => openPath(path));
  }, [hasLaunched, notifications]);
}
