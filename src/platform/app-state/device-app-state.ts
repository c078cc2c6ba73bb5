import { AppState as NativeAppState, Platform } from 'react-native';

import type { AppState, AppStatus } from './app-state';

/** iOS reports `unknown` during launch, before the app is active. */
function toAppStatus(nativeStatus: string | null | undefined): AppStatus {
  return nativeStatus === 'active' || nativeStatus === 'background' ? nativeStatus : 'inactive';
}

export const deviceAppState: AppState = {
  reportsOverlaysAsBackground: Platform.OS === 'android',
  getStatus: () => toAppStatus(NativeAppState.currentState),
  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', (nativeStatus) =>
      listener(toAppStatus(nativeStatus)),
    );
    return () => subscription.remove();
  },
};
