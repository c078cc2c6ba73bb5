import { createEmitter } from '@/platform/emitter';
import type {
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '@/platform/notifications/notifications';
import type { Unsubscribe } from '@/platform/unsubscribe';

export class FakeNotifications implements Notifications {
  permission: NotificationPermission = 'undetermined';
  /** What the user answers when the permission is still undetermined. */
  promptResult: NotificationPermission = 'granted';
  scheduled: readonly ScheduledNotification[] = [];
  /** The `path` of the tapped notification that launches the app. */
  launchPath: string | null = null;
  private readonly taps = createEmitter<string>();
  readonly emitTap = this.taps.emit;

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  }

  async replaceScheduled(notifications: readonly ScheduledNotification[]): Promise<void> {
    this.scheduled = notifications;
  }

  subscribeToTaps(listener: (path: string) => void): Unsubscribe {
    if (this.launchPath !== null) listener(this.launchPath);
    this.launchPath = null;
    return this.taps.subscribe(listener);
  }

  async clearAll(): Promise<void> {
    this.scheduled = [];
  }
}
