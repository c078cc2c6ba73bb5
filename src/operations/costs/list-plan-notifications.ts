import { listPayments } from '@/db/repositories/payments';
import { listPlans } from '@/db/repositories/plans';
import type { SqlExecutor } from '@/db/sql-executor';
import { toLocalDate } from '@/domain/dates/calendar-date';
import { formatRelativeDate } from '@/domain/dates/format-date';
import { formatMoney } from '@/domain/money/format-money';
import { listPlanReminders } from '@/domain/spend/plan-reminders';
import type { ScheduledNotification } from '@/platform/notifications/notifications';

import { loadChargeSources } from './load-charge-sources';

const DELIVERY_HOUR = 9;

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
    const planTitle = `${source.service.name} ${plan.name}`.trim();
    const amount = formatMoney(renewal.amountMinor, renewal.currency, locale);
    return {
      id: `plan-${plan.id}-${renewal.date}`,
      title: `${planTitle} renews ${formatRelativeDate(renewal.date, remindOn)}`,
      body: `${amount} for ${source.project.name}`,
      deliverAt: toLocalDate(remindOn, DELIVERY_HOUR).getTime(),
      path: `/sheets/plan?planId=${plan.id}`,
    };
  });
}
