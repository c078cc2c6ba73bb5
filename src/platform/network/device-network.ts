import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { PermissionsAndroid, Platform } from 'react-native';

import { getWifiInterfaceModule } from '../../../modules/wifi-interface';
import type { AppPresence } from '../app-state/app-presence';
import type { Network } from './network';

const ANDROID_17_API_LEVEL = 37;
// Unspecified (a listener would bind every interface), link-local (no DHCP lease), and the
// 464XLAT range, which exists only inside the phone.
const UNREACHABLE_ADDRESS_PREFIXES = ['0.', '169.254.', '192.0.0.'];

function isReachableAddress(address: string): boolean {
  return !UNREACHABLE_ADDRESS_PREFIXES.some((prefix) => address.startsWith(prefix));
}

export function createDeviceNetwork(appPresence: AppPresence): Network {
  return {
    async isOnline() {
      const { isConnected } = await getNetworkStateAsync();
      return isConnected === true;
    },

    async getWifiAddress() {
      const addresses = await getWifiInterfaceModule().listAddresses();
      return addresses.find(isReachableAddress) ?? null;
    },

    async requestLocalNetworkPermission() {
      // iOS restricts only outgoing local connections, and Android before 17 restricts none.
      if (Platform.OS !== 'android' || Platform.Version < ANDROID_17_API_LEVEL) return true;
      const result = await appPresence.runWithOverlay(() =>
        PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK),
      );
      return result === PermissionsAndroid.RESULTS.GRANTED;
    },

    subscribe(listener) {
      const subscription = addNetworkStateListener(() => listener());
      return () => subscription.remove();
    },
  };
}
