import { and, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Environment, EnvironmentInput } from '@/domain/records/environment';

import { deleteRecords } from '../records/delete-records';
import { findRecord, listRecords, matchIfDefined, matchParent } from '../records/read-records';
import { createRecord, updateRecord, updateRecords } from '../records/write-records';
import { environments } from '../schema';
import type { SqlExecutor } from '../sql-executor';
import { assertUniqueName } from './unique-name';

export interface EnvironmentFilter {
  environmentId?: string;
  projectId?: string;
}

/** Matches the rows whose `column` references an environment that `filter` selects. */
export function matchEnvironment(column: SQLiteColumn, filter: EnvironmentFilter): SQL | undefined {
  const isInProject = matchIfDefined(environments.projectId, filter.projectId);
  return and(
    matchIfDefined(column, filter.environmentId),
    matchParent(column, 'environment', isInProject),
  );
}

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
