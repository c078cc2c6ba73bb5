import { listUsedCurrencies } from '@/db/queries/costs';
import { findPayment, listPayments } from '@/db/repositories/payments';
import { findPlan, listPlans } from '@/db/repositories/plans';
import type { SqlExecutor } from '@/db/sql-executor';
import type { Payment } from '@/domain/records/payment';
import type { Plan } from '@/domain/records/plan';
import type { ChargeSources } from '@/domain/spend/cost-report';

import { loadChargeSources } from './load-charge-sources';

export interface PlanEditorData {
  /** Null for a new plan. */
  plan: Plan | null;
  paymentCount: number;
  /** The most recently used first. */
  usedCurrencies: string[];
}

export interface PaymentEditorData {
  /** Null for a new payment. */
  payment: Payment | null;
  plans: Plan[];
  sources: ChargeSources;
  /** The most recently used first. */
  usedCurrencies: string[];
}

/** Returns null when `planId` is given and no such plan exists. */
export async function loadPlanEditorData(
  executor: SqlExecutor,
  planId: string | undefined,
): Promise<PlanEditorData | null> {
  const usedCurrencies = await listUsedCurrencies(executor);
  if (planId === undefined) return { plan: null, paymentCount: 0, usedCurrencies };

  const plan = await findPlan(executor, planId);
  const payments = await listPayments(executor, { planId });
  return plan && { plan, paymentCount: payments.length, usedCurrencies };
}

/** Returns null when `paymentId` is given and no such payment exists. */
export async function loadPaymentEditorData(
  executor: SqlExecutor,
  { paymentId, projectId }: { paymentId?: string; projectId?: string },
): Promise<PaymentEditorData | null> {
  const payment = paymentId === undefined ? null : await findPayment(executor, paymentId);
  if (paymentId !== undefined && !payment) return null;
  return {
    payment,
    plans: await listPlans(executor, { projectId }),
    sources: await loadChargeSources(executor),
    usedCurrencies: await listUsedCurrencies(executor),
  };
}
