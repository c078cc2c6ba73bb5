import { listPayments } from '@/db/repositories/payments';
import { listPlans } from '@/db/repositories/plans';
import type { SqlExecutor } from '@/db/sql-executor';
import { formatRelativeDate } from '@/domain/dates/format-date';
import { getReminderInstant } from '@/domain/dates/reminder-instant';
import { formatMoney } from '@/domain/money/format-money';
import { getChargeTitle } from '@/domain/spend/cost-report';
import { listPlanReminders } from '@/domain/spend/plan-reminders';
import type { ScheduledNotification } from '@/platform/notifications/notifications';

import { loadChargeSources } from './load-charge-sources';

/** Lists renewal reminders from `today` on, unsorted. Today's may already be in the past. */
export async function listPlanNotifications(
  executor: SqlExecutor,
  { today, locale }: { today: string; locale: string },
): Promise<ScheduledNotification[]> {
  const plans = await listPlans(executor);
  const payments = await listPayments(executor, { startDate: today });
  const sources = await loadChargeSources(executor);

  return listPlanReminders({ plans, payments, today }).flatMap(({ plan, renewal, remindOn }) => {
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
