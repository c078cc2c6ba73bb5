import { eq, sql } from 'drizzle-orm';

import type { Plan, PlanInput } from '@/domain/records/plan';

import { deleteRecords } from '../records/delete-records';
import { findRecord, listRecordIds, listRecords } from '../records/read-records';
import {
  createRecord,
  updateRecord,
  updateRecords,
  type WithOptionalId,
} from '../records/write-records';
import { payments, plans } from '../schema';
import type { SqlExecutor } from '../sql-executor';
import { matchProjectService, type ProjectServiceFilter } from './project-services';

/** Sorted by start date. */
export function listPlans(
  executor: SqlExecutor,
  filter: ProjectServiceFilter = {},
): Promise<Plan[]> {
  return listRecords(executor, 'plan', {
    where: matchProjectService(plans.projectServiceId, filter),
    orderBy: sql`${plans.startDate}`,
  });
}

export function findPlan(executor: SqlExecutor, id: string): Promise<Plan | null> {
  return findRecord(executor, 'plan', id);
}

export function createPlan(executor: SqlExecutor, input: WithOptionalId<PlanInput>): Promise<Plan> {
  return createRecord(executor, 'plan', input);
}

/** Changing `projectServiceId` also changes it on the plan's payments. */
export function updatePlan(
  executor: SqlExecutor,
  id: string,
  changes: Partial<PlanInput>,
): Promise<Plan> {
  return executor.transaction(async (transaction) => {
    const { previous, current } = await updateRecord(transaction, 'plan', id, changes);
    const { projectServiceId } = current;
    if (projectServiceId !== previous.projectServiceId) {
      const paymentIds = await listRecordIds(transaction, 'payment', eq(payments.planId, id));
      const updates = paymentIds.map((paymentId) => ({
        id: paymentId,
        changes: { projectServiceId },
      }));
      await updateRecords(transaction, 'payment', updates);
    }
    return current;
  });
}

/** Its payments stay, and read as having no plan. */
export function deletePlan(executor: SqlExecutor, id: string): Promise<void> {
  return deleteRecords(executor, 'plan', [id]);
}
