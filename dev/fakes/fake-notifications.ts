import { createEmitter } from '@/platform/emitter';
import type {
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '@/platform/notifications/notifications';

export class FakeNotifications implements Notifications {
  permission: NotificationPermission = 'undetermined';
  /** What the user answers when the permission is still undetermined. */
  promptResult: NotificationPermission = 'granted';
  scheduled: readonly ScheduledNotification[] = [];
  private readonly taps = createEmitter<string>();
  readonly subscribeToTaps = this.taps.subscribe;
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

  async clearAll(): Promise<void> {
    this.scheduled = [];
  }
}
