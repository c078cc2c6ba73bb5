import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { useOperationContext } from '@/operations/operation-context';
import { startReminderScheduler } from '@/operations/reminders/reminder-scheduler';

import { RemindersContext, type Reminders } from './reminders-context';
import { useNotificationPermission } from './use-notification-permission';
import { useNotificationTaps } from './use-notification-taps';

/** Schedules reminders and opens the record of a tapped one. Mount it inside the router. */
export function RemindersProvider({ children }: { children: ReactNode }) {
  const context = useOperationContext();
  const { permission, requestPermission } = useNotificationPermission();
  const [hasSchedulingError, setHasSchedulingError] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (permission !== 'granted') return;
    return startReminderScheduler(context, {
      onScheduled: () => setHasSchedulingError(false),
      onError: () => setHasSchedulingError(true),
    });
  }, [context, permission, attemptCount]);

  useNotificationTaps();

  const reminders = useMemo<Reminders>(
    () => ({
      permission,
      requestPermission,
      hasSchedulingError,
      retryScheduling: () => setAttemptCount((count) => count + 1),
    }),
    [permission, requestPermission, hasSchedulingError],
  );
  return <RemindersContext value={reminders}>{children}</RemindersContext>;
}
