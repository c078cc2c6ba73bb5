import { listPayments } from '@/db/repositories/payments';
import { listPlans } from '@/db/repositories/plans';
import type { SqlExecutor } from '@/db/sql-executor';
import type { Payment } from '@/domain/records/payment';
import type { Plan } from '@/domain/records/plan';
import { listNextRenewals } from '@/domain/spend/next-renewals';
import { sortEndedPlansLast } from '@/domain/spend/occurrences';
import type { Charge } from '@/domain/spend/spend-types';

export interface ServiceCosts {
  /** Ended plans come last. */
  plans: Plan[];
  /** Newest first. */
  payments: Payment[];
  nextRenewals: Charge[];
}

export async function loadServiceCosts(
  executor: SqlExecutor,
  projectServiceId: string,
  today: string,
): Promise<ServiceCosts> {
  const plans = await listPlans(executor, { projectServiceId });
  const payments = await listPayments(executor, { projectServiceId });
  return {
    plans: sortEndedPlansLast(plans, today),
    payments,
    nextRenewals: listNextRenewals({ plans, payments, today }),
  };
}
