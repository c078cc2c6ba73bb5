import { createPayment } from '@/db/repositories/payments';
import { createPlan } from '@/db/repositories/plans';
import type { SqlExecutor } from '@/db/sql-executor';
import type { PaymentInput } from '@/domain/records/payment';
import type { PlanInput } from '@/domain/records/plan';

/** Saves a monthly plan of 20.00 USD that starts 60 days before the test clock's 2027-01-11. */
export function seedPlan(
  executor: SqlExecutor,
  projectServiceId: string,
  overrides: Partial<PlanInput> = {},
) {
  return createPlan(executor, {
    projectServiceId,
    name: 'Pro',
    amountMinor: 2000,
    currency: 'USD',
    period: 'month',
    startDate: '2026-11-12',
    ...overrides,
  });
}

/** Saves a payment of 7.00 USD on 2027-01-02 without a plan. */
export function seedPayment(
  executor: SqlExecutor,
  projectServiceId: string,
  overrides: Partial<PaymentInput> = {},
) {
  return createPayment(executor, {
    projectServiceId,
    amountMinor: 700,
    currency: 'USD',
    paidOn: '2027-01-02',
    kind: 'payment',
    ...overrides,
  });
}
