import type { Instance, InstanceInput } from '@/domain/records/instance';

import { deleteRecords } from '../records/delete-records';
import { findRecord, listRecords } from '../records/read-records';
import { createRecord, createRecords, updateRecord } from '../records/write-records';
import { instances } from '../schema';
import type { SqlExecutor } from '../sql-executor';
import { matchEnvironment, type EnvironmentFilter } from './environments';

export function listInstances(
  executor: SqlExecutor,
  filter: EnvironmentFilter = {},
): Promise<Instance[]> {
  return listRecords(executor, 'instance', {
    where: matchEnvironment(instances.environmentId, filter),
  });
}

export function findInstance(executor: SqlExecutor, id: string): Promise<Instance | null> {
  return findRecord(executor, 'instance', id);
}

export function createInstance(executor: SqlExecutor, input: InstanceInput): Promise<Instance> {
  return createRecord(executor, 'instance', input);
}

export function createInstances(
  executor: SqlExecutor,
  inputs: readonly InstanceInput[],
): Promise<Instance[]> {
  return createRecords(executor, 'instance', inputs);
}

export async function updateInstance(
  executor: SqlExecutor,
  id: string,
  changes: Partial<InstanceInput>,
): Promise<Instance> {
  return (await updateRecord(executor, 'instance', id, changes)).current;
}

/** Deletes its connections. */
export function deleteInstance(executor: SqlExecutor, id: string): Promise<void> {
  return deleteRecords(executor, 'instance', [id]);
}
