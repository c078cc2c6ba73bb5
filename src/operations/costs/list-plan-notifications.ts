import { listPayments } from '@/db/repositories/payments';
import { listPlans } from '@/db/repositories/plans';
import type { SqlExecutor } from '@/db/sql-executor';
import { MAX_CALENDAR_DATE } from '@/domain/dates/calendar-date';
import { formatRelativeDate } from '@/domain/dates/format-date';
import { getReminderInstant } from '@/domain/dates/reminder-instant';
import { formatMoney } from '@/domain/money/format-money';
import { getChargeTitle } from '@/domain/spend/cost-report';
import { listPlanReminders } from '@/domain/spend/plan-reminders';
import type { ScheduledNotification } from '@/platform/notifications/notifications';

import { loadChargeSources } from './load-charge-sources';

/**
 * Lists renewal reminders, unsorted: those of `today`, which may already be in the past, and at
 * least the earliest `minCount` after it. Formatting is slow, so it leaves out later ones.
 */
export async function listPlanNotifications(
  executor: SqlExecutor,
  { today, locale, minCount }: { today: string; locale: string; minCount: number },
): Promise<ScheduledNotification[]> {
  const plans = await listPlans(executor);
  const payments = await listPayments(executor, { startDate: today });
  const sources = await loadChargeSources(executor);

  const reminders = listPlanReminders({ plans, payments, today });
  const laterDates = reminders.map(({ remindOn }) => remindOn).filter((date) => date > today);
  const lastDate = laterDates.sort()[minCount - 1] ?? MAX_CALENDAR_DATE;
  const earliestReminders = reminders.filter(({ remindOn }) => remindOn <= lastDate);

  return earliestReminders.flatMap(({ plan, renewal, remindOn }) => {
    const source = sources.get(plan.projectServiceId);
    if (!source) return [];
    const planTitle = getChargeTitle(source, plan);
    const amount = formatMoney(renewal.amountMinor, renewal.currency, locale);
    return {
      id: `plan-${plan.id}-${renewal.date}`,
      title: `${planTitle} renews ${formatRelativeDate(renewal.date, remindOn)}`,
      body: `${amount} for ${source.project.name}`,
      deliverAt: getReminderInstant(remindOn),
      path: `/sheets/plan?planId=${plan.id}`,
    };
  });
}
