import { createEmitter } from '@/platform/emitter';
import type { Network } from '@/platform/network/network';

interface NetworkState {
  isOnline: boolean;
  wifiAddress: string | null;
  isLocalNetworkAllowed: boolean;
}

export class FakeNetwork implements Network {
  state: NetworkState = { isOnline: true, wifiAddress: '127.0.0.1', isLocalNetworkAllowed: true };
  private readonly changes = createEmitter();
  readonly subscribe = this.changes.subscribe;

  setState(changes: Partial<NetworkState>): void {
    this.state = { ...this.state, ...changes };
    this.changes.emit();
  }

  async isOnline(): Promise<boolean> {
    return this.state.isOnline;
  }

  async getWifiAddress(): Promise<string | null> {
    return this.state.wifiAddress;
  }

  async requestLocalNetworkPermission(): Promise<boolean> {
    return this.state.isLocalNetworkAllowed;
  }
}
