import type {
  AuthenticationMethod,
  AuthenticationResult,
  DeviceAuthentication,
} from '@/platform/authentication/authentication';

import type { FakeAppState } from './fake-app-state';

export class FakeAuthentication implements DeviceAuthentication {
  method: AuthenticationMethod = 'biometrics';
  result: AuthenticationResult = 'success';
  promptCount = 0;

  constructor(private readonly appState: FakeAppState) {}

  async getMethod(): Promise<AuthenticationMethod> {
    return this.method;
  }

  /** Passes through the inactive state, as Face ID does. */
  async authenticate(): Promise<AuthenticationResult> {
    this.promptCount += 1;
    this.appState.setStatus('inactive');
    await Promise.resolve();
    this.appState.setStatus('active');
    return this.result;
  }
}
