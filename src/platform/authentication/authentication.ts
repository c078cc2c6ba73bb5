/** The strongest method enrolled on the device. `none` means that it has no passcode. */
export type AuthenticationMethod = 'biometrics' | 'passcode' | 'none';

export type AuthenticationResult = 'success' | 'cancelled' | 'failed';

export interface DeviceAuthentication {
  getMethod(): Promise<AuthenticationMethod>;
  /** Shows one system prompt. The system counts failed attempts and falls back to the passcode. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
