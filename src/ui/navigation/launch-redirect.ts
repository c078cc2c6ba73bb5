import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';

import { HOME_ROUTE } from './routes';

/** The tabs are already below this route as its anchor, so `Redirect` would mount them twice. */
export function LaunchRedirect() {
  const router = useRouter();
  useFocusEffect(useCallback(() => router.dismissTo(HOME_ROUTE), [router]));
  return null;
}
