import { and, gte, lte, sql } from 'drizzle-orm';

import { ValidationError } from '@/domain/errors';
import { indexById } from '@/domain/index-by-id';
import type { Payment, PaymentInput } from '@/domain/records/payment';

import { deleteRecords } from '../records/delete-records';
import { isAnyOf } from '../records/json-sql';
import { findRecord, listRecords, matchIfDefined, requireRecord } from '../records/read-records';
import { createRecords, updateRecord, type WithOptionalId } from '../records/write-records';
import { payments, plans } from '../schema';
import type { SqlExecutor } from '../sql-executor';
import { matchProjectService, type ProjectServiceFilter } from './project-services';

export interface PaymentFilter extends ProjectServiceFilter {
  planId?: string;
  /** Inclusive bounds of `paidOn`. */
  startDate?: string;
  endDate?: string;
}

/** Sorted by date, newest first. */
export function listPayments(
  executor: SqlExecutor,
  filter: PaymentFilter = {},
): Promise<Payment[]> {
  return listRecords(executor, 'payment', {
    where: and(
      matchIfDefined(payments.planId, filter.planId),
      matchProjectService(payments.projectServiceId, filter),
      filter.startDate === undefined ? undefined : gte(payments.paidOn, filter.startDate),
      filter.endDate === undefined ? undefined : lte(payments.paidOn, filter.endDate),
    ),
    orderBy: sql`${payments.paidOn} desc`,
  });
}

export function findPayment(executor: SqlExecutor, id: string): Promise<Payment | null> {
  return findRecord(executor, 'payment', id);
}

export function createPayments(
  executor: SqlExecutor,
  inputs: readonly WithOptionalId<PaymentInput>[],
): Promise<Payment[]> {
  return executor.transaction(async (transaction) => {
    const records = await createRecords(transaction, 'payment', inputs);
    await assertPaymentsMatchPlans(transaction, records);
    return records;
  });
}

export async function createPayment(
  executor: SqlExecutor,
  input: WithOptionalId<PaymentInput>,
): Promise<Payment> {
  const [payment] = await createPayments(executor, [input]);
  return requireRecord('payment', payment);
}

export function updatePayment(
  executor: SqlExecutor,
  id: string,
  changes: Partial<PaymentInput>,
): Promise<Payment> {
  return executor.transaction(async (transaction) => {
    const { previous, current } = await updateRecord(transaction, 'payment', id, changes);
    // A payment made before its plan changed currency stays editable.
    const isRelinked = (['planId', 'projectServiceId', 'currency'] as const).some(
      (field) => current[field] !== previous[field],
    );
    if (isRelinked) await assertPaymentsMatchPlans(transaction, [current]);
    return current;
  });
}

export function deletePayment(executor: SqlExecutor, id: string): Promise<void> {
  return deleteRecords(executor, 'payment', [id]);
}

async function assertPaymentsMatchPlans(transaction: SqlExecutor, records: Payment[]) {
  const planIds = [...new Set(records.flatMap(({ planId }) => planId ?? []))];
  if (planIds.length === 0) return;
  const linkedPlans = await listRecords(transaction, 'plan', { where: isAnyOf(plans.id, planIds) });
  const plansById = indexById(linkedPlans);
  for (const { planId, projectServiceId, currency } of records) {
    const plan = plansById.get(planId);
    if (plan && plan.projectServiceId !== projectServiceId) {
      throw new ValidationError('planId', 'This plan belongs to another service.');
    }
    if (plan && plan.currency !== currency) {
      throw new ValidationError('currency', `This plan is paid in ${plan.currency}.`);
    }
  }
}
