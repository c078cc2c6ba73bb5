import { listCredentials } from '@/db/repositories/credentials';
import { getSettings } from '@/db/repositories/settings';
import type { SqlExecutor } from '@/db/sql-executor';
import { listCredentialReminders } from '@/domain/credentials/credential-reminders';
import { toCalendarDate } from '@/domain/dates/calendar-date';
import { getReminderInstant } from '@/domain/dates/reminder-instant';
import type { ScheduledNotification } from '@/platform/notifications/notifications';

import { listPlanNotifications } from '../costs/list-plan-notifications';

/** iOS discards pending notifications beyond this count. */
const MAX_PENDING_NOTIFICATIONS = 64;

/** Lists the next credential and renewal reminders, earliest first. */
export async function listReminders(
  executor: SqlExecutor,
  locale: string,
): Promise<ScheduledNotification[]> {
  const now = executor.clock.now();
  const notifications = [
    ...(await listCredentialNotifications(executor)),
    ...(await listPlanNotifications(executor, {
      today: toCalendarDate(now),
      locale,
      minCount: MAX_PENDING_NOTIFICATIONS,
    })),
  ];
  return notifications
    .filter(({ deliverAt }) => deliverAt > now)
    .sort((first, second) => first.deliverAt - second.deliverAt)
    .slice(0, MAX_PENDING_NOTIFICATIONS);
}

async function listCredentialNotifications(
  executor: SqlExecutor,
): Promise<ScheduledNotification[]> {
  const { lockCredentials } = await getSettings(executor);
  const reminders = listCredentialReminders(await listCredentials(executor), {
    shouldHideNames: lockCredentials,
  });
  return reminders.map(({ credentialId, remindOn, text }) => ({
    id: `credential-${credentialId}`,
    title: 'Credential expiring',
    body: text,
    deliverAt: getReminderInstant(remindOn),
    path: `/credentials/${credentialId}`,
  }));
}
