import { sql } from 'drizzle-orm';

import type { Environment, EnvironmentInput } from '@/domain/records/environment';

import { deleteRecords } from '../records/delete-records';
import { findRecord, listRecords, matchIfDefined } from '../records/read-records';
import { createRecord, updateRecord, updateRecords } from '../records/write-records';
import { environments } from '../schema';
import type { SqlExecutor } from '../sql-executor';
import { assertUniqueName } from './unique-name';

export function listEnvironments(
  executor: SqlExecutor,
  { projectId }: { projectId?: string } = {},
): Promise<Environment[]> {
  return listRecords(executor, 'environment', {
    where: matchIfDefined(environments.projectId, projectId),
    orderBy: sql`${environments.order}, ${environments.name}`,
  });
}

export function findEnvironment(executor: SqlExecutor, id: string): Promise<Environment | null> {
  return findRecord(executor, 'environment', id);
}

/** Adds an environment after the project's last one. */
export function createEnvironment(
  executor: SqlExecutor,
  input: EnvironmentInput,
): Promise<Environment> {
  return executor.transaction(async (transaction) => {
    const siblings = await listEnvironments(transaction, input);
    const order = (siblings.at(-1)?.order ?? -1) + 1;
    const environment = await createRecord(transaction, 'environment', { ...input, order });
    assertUniqueName(environment, siblings);
    return environment;
  });
}

export function renameEnvironment(executor: SqlExecutor, id: string, name: string): Promise<void> {
  return executor.transaction(async (transaction) => {
    const { previous, current } = await updateRecord(transaction, 'environment', id, { name });
    if (current.name === previous.name) return;
    assertUniqueName(current, await listEnvironments(transaction, current));
  });
}

export async function reorderEnvironments(
  executor: SqlExecutor,
  orderedIds: readonly string[],
): Promise<void> {
  const updates = orderedIds.map((id, order) => ({ id, changes: { order } }));
  await updateRecords(executor, 'environment', updates);
}

/** Deletes its groups, variables, instances and their connections. */
export function deleteEnvironment(executor: SqlExecutor, id: string): Promise<void> {
  return deleteRecords(executor, 'environment', [id]);
}
