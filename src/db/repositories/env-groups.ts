import { sql } from 'drizzle-orm';

import type { EnvGroup, EnvGroupInput } from '@/domain/records/env-group';

import { deleteRecords } from '../records/delete-records';
import { findRecord, listRecords } from '../records/read-records';
import { createRecord, updateRecord, updateRecords } from '../records/write-records';
import { envGroups } from '../schema';
import type { SqlExecutor } from '../sql-executor';
import { matchEnvironment, type EnvironmentFilter } from './environments';
import { assertUniqueName, isSameName } from './unique-name';

export function listEnvGroups(
  executor: SqlExecutor,
  filter: EnvironmentFilter = {},
): Promise<EnvGroup[]> {
  const orderBy = sql`${envGroups.order}, ${envGroups.name} collate nocase, ${envGroups.id}`;
  return listRecords(executor, 'envGroup', {
    where: matchEnvironment(envGroups.environmentId, filter),
    orderBy,
  });
}

export function findEnvGroup(executor: SqlExecutor, id: string): Promise<EnvGroup | null> {
  return findRecord(executor, 'envGroup', id);
}

/** Adds a group after the environment's last one. */
export function createEnvGroup(executor: SqlExecutor, input: EnvGroupInput): Promise<EnvGroup> {
  return executor.transaction(async (transaction) => {
    const siblings = await listEnvGroups(transaction, input);
    const order = (siblings.at(-1)?.order ?? -1) + 1;
    const group = await createRecord(transaction, 'envGroup', { ...input, order });
    assertUniqueName(group, siblings);
    return group;
  });
}

/** Matches the name in any letter case. */
export function findOrCreateEnvGroup(
  executor: SqlExecutor,
  input: EnvGroupInput,
): Promise<EnvGroup> {
  return executor.transaction(async (transaction) => {
    const groups = await listEnvGroups(transaction, input);
    const group = groups.find(({ name }) => isSameName(name, input.name));
    return group ?? createEnvGroup(transaction, input);
  });
}

export function renameEnvGroup(executor: SqlExecutor, id: string, name: string): Promise<void> {
  return executor.transaction(async (transaction) => {
    const { previous, current } = await updateRecord(transaction, 'envGroup', id, { name });
    if (current.name === previous.name) return;
    assertUniqueName(current, await listEnvGroups(transaction, current));
  });
}

export async function reorderEnvGroups(
  executor: SqlExecutor,
  orderedIds: readonly string[],
): Promise<void> {
  const updates = orderedIds.map((id, order) => ({ id, changes: { order } }));
  await updateRecords(executor, 'envGroup', updates);
}

/** Deletes its variables. */
export function deleteEnvGroup(executor: SqlExecutor, id: string): Promise<void> {
  return deleteRecords(executor, 'envGroup', [id]);
}
