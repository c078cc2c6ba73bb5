import type { Unsubscribe } from '../unsubscribe';

/** Each method holds its effect until the returned function is called. Holds may overlap. */
export interface ScreenGuard {
  /** Hides the app from the app switcher, screenshots and recordings, or calls `onError`. */
  preventCapture(onError?: () => void): Unsubscribe;
  keepAwake(): Unsubscribe;
}
