import type { Unsubscribe } from '../unsubscribe';

export type AppStatus = 'active' | 'inactive' | 'background';

/** The operating system's raw lifecycle. Most code needs `AppPresence` instead. */
export interface AppState {
  /** True on Android, which reports `background` while a prompt or picker covers the app. */
  reportsOverlaysAsBackground: boolean;
  getStatus(): AppStatus;
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}
