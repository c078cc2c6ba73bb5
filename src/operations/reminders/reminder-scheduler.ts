import { watchQuery } from '@/db/watch-query';
import type { ScheduledNotification } from '@/platform/notifications/notifications';
import type { Unsubscribe } from '@/platform/unsubscribe';

import type { OperationContext } from '../operation-context';
import { listReminders } from './list-reminders';

interface SchedulerObserver {
  onScheduled: () => void;
  onError: () => void;
}

/**
 * Keeps the system's pending notifications equal to `listReminders`: after each commit that can
 * change them, and on resume, when the time zone may differ and delivered reminders free their slots.
 */
export function startReminderScheduler(
  { database, dependencies }: OperationContext,
  { onScheduled, onError }: SchedulerObserver,
): Unsubscribe {
  const { appPresence, localization, notifications } = dependencies;
  let scheduledJson: string | null = null;

  function scheduleReminders(reminders: ScheduledNotification[]): void {
    const remindersJson = JSON.stringify(reminders);
    if (remindersJson === scheduledJson) return;
    scheduledJson = remindersJson;
    notifications.replaceScheduled(reminders).then(onScheduled, handleError);
  }

  function handleError(): void {
    scheduledJson = null;
    onError();
  }

  function watchReminders(): Unsubscribe {
    return watchQuery(database, (executor) => listReminders(executor, localization.locale), {
      onData: scheduleReminders,
      onError: handleError,
    }).stop;
  }

  let stopWatching = watchReminders();
  const unsubscribe = appPresence.subscribe((isPresent) => {
    if (!isPresent) return;
    stopWatching();
    stopWatching = watchReminders();
  });

  return () => {
    unsubscribe();
    stopWatching();
  };
}
