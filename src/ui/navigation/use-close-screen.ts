import { useNavigation, useRoute, useRouter } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useCallback } from 'react';

import { HOME_ROUTE } from './routes';

/** Returns a function that closes this screen or sheet, and the screens above it in its stack. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const router = useRouter();
  const routeKey = useRoute().key;

  return useCallback(() => {
    const state = navigation.getState();
    const routeIndex = state?.routes.findIndex((route) => route.key === routeKey) ?? -1;
    if (!state || routeIndex === -1) return;
    if (routeIndex === 0) router.replace(HOME_ROUTE);
    else navigation.dispatch(StackActions.pop(state.index - routeIndex + 1));
  }, [navigation, router, routeKey]);
}
