import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { AppPresence } from '../app-state/app-presence';
import type { DeviceAuthentication } from './authentication';

const CANCELLATION_ERRORS: readonly LocalAuthenticationError[] = [
  'user_cancel',
  'app_cancel',
  'system_cancel',
];

export function createDeviceAuthentication(appPresence: AppPresence): DeviceAuthentication {
  return {
    async getMethod() {
      const level = await getEnrolledLevelAsync();
      if (level === SecurityLevel.NONE) return 'none';
      return level === SecurityLevel.SECRET ? 'passcode' : 'biometrics';
    },

    async authenticate(promptMessage) {
      const result = await appPresence.runWithOverlay(() =>
        authenticateAsync({ promptMessage, disableDeviceFallback: false }),
      );
      if (result.success) return 'success';
      return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
    },
  };
}
