import type { NotificationPermission } from '@/platform/notifications/notifications';
import { createRequiredContext } from '@/platform/required-context';

export interface Reminders {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  /** Prompts only while the permission is undetermined. Never rejects. */
  requestPermission: () => Promise<void>;
  hasSchedulingError: boolean;
  retryScheduling: () => void;
}

export const [RemindersContext, useReminders] =
  createRequiredContext<Reminders>('RemindersContext');
