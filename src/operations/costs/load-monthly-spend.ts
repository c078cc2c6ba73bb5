import { listSpendPayments } from '@/db/queries/costs';
import { listPlans } from '@/db/repositories/plans';
import { listProjectServices } from '@/db/repositories/project-services';
import type { SqlExecutor } from '@/db/sql-executor';
import type { TotalsByCurrency } from '@/domain/money/money';
import { computeMonthlyTotalsByKey } from '@/domain/spend/monthly-spend';
import { getUsageRange } from '@/domain/spend/spend-ranges';

/** Returns the monthly spend by project ID. A project may be absent when it has no costs. */
export async function loadMonthlySpendByProject(
  executor: SqlExecutor,
  today: string,
): Promise<Map<string, TotalsByCurrency>> {
  const services = await listProjectServices(executor);
  const projectIdsByServiceId = new Map(services.map(({ id, projectId }) => [id, projectId]));
  const plans = await listPlans(executor);
  const range = getUsageRange(today);
  const payments = await listSpendPayments(executor, { range, estimateRanges: [] });

  return computeMonthlyTotalsByKey(
    { plans, payments, today },
    (projectServiceId) => projectIdsByServiceId.get(projectServiceId) ?? '',
  );
}
