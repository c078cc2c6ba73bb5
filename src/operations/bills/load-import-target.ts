import { listBillPayments } from '@/db/queries/bill-payments';
import { listPlans } from '@/db/repositories/plans';
import { findProjectService } from '@/db/repositories/project-services';
import type { SqlExecutor } from '@/db/sql-executor';
import type { MonthlyTotal } from '@/domain/cost-import/bill';
import { deriveImportedPaymentId } from '@/domain/cost-import/imported-payment-id';
import type { Payment } from '@/domain/records/payment';
import type { Plan } from '@/domain/records/plan';

/** The saved records that decide how a bill is imported into a service. */
export interface ImportTarget {
  projectServiceId: string;
  plans: Plan[];
  payments: Payment[];
}

/** Returns null when `projectServiceId` is null or no such service exists. */
export async function loadImportTarget(
  executor: SqlExecutor,
  projectServiceId: string | null,
  totals: readonly MonthlyTotal[],
): Promise<ImportTarget | null> {
  if (projectServiceId === null) return null;
  if (!(await findProjectService(executor, projectServiceId))) return null;
  const paymentIds = totals.map((total) => deriveImportedPaymentId(projectServiceId, total));
  return {
    projectServiceId,
    plans: await listPlans(executor, { projectServiceId }),
    payments: await listBillPayments(executor, projectServiceId, paymentIds),
  };
}
