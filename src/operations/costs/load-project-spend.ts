import { listPayments } from '@/db/repositories/payments';
import { listPlans } from '@/db/repositories/plans';
import type { SqlExecutor } from '@/db/sql-executor';
import type { TotalsByCurrency } from '@/domain/money/money';
import type { Plan } from '@/domain/records/plan';
import {
  computeMonthlySpend,
  computeMonthlyTotalsByKey,
  type MonthlySpend,
} from '@/domain/spend/monthly-spend';
import { listNextRenewals } from '@/domain/spend/next-renewals';
import { getLast30DaysRange } from '@/domain/spend/spend-ranges';
import type { Charge } from '@/domain/spend/spend-types';
import { summarizeSpend } from '@/domain/spend/summarize-spend';

export interface ProjectSpend {
  monthlySpend: MonthlySpend;
  monthlyTotalsByServiceId: Map<string, TotalsByCurrency>;
  last30DaysTotals: TotalsByCurrency;
  nextRenewal: Charge | null;
  plans: Plan[];
}

export async function loadProjectSpend(
  executor: SqlExecutor,
  projectId: string,
  today: string,
): Promise<ProjectSpend> {
  // This range contains the usage range of the monthly spend, which has at most 31 days.
  const range = getLast30DaysRange(today);
  const plans = await listPlans(executor, { projectId });
  const payments = await listPayments(executor, { projectId, startDate: range.start });
  const input = { plans, payments, today };

  return {
    monthlySpend: computeMonthlySpend(input),
    monthlyTotalsByServiceId: computeMonthlyTotalsByKey(input, (serviceId) => serviceId),
    last30DaysTotals: summarizeSpend({ ...input, range }).totalsByCurrency,
    nextRenewal: listNextRenewals(input)[0] ?? null,
    plans,
  };
}
