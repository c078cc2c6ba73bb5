import type { Unsubscribe } from '../unsubscribe';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds. */
  deliverAt: number;
  /** The route that a tap opens. */
  path: string;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces every pending notification with `notifications`. */
  replaceScheduled(notifications: readonly ScheduledNotification[]): Promise<void>;
  /** Cancels pending notifications and dismisses delivered ones. */
  clearAll(): Promise<void>;
  /** Reports the `path` of each tapped notification, including the one that launched the app. */
  subscribeToTaps(listener: (path: string) => void): Unsubscribe;
}
