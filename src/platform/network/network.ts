import type { Unsubscribe } from '../unsubscribe';

export interface Network {
  isOnline(): Promise<boolean>;
  /** Resolves to the Wi-Fi interface's IPv4 address, never a cellular or VPN one, or to null. */
  getWifiAddress(): Promise<string | null>;
  /** Resolves to true when the app may accept connections from the local network. */
  requestLocalNetworkPermission(): Promise<boolean>;
  /** Reports each change of connectivity. */
  subscribe(listener: () => void): Unsubscribe;
}
