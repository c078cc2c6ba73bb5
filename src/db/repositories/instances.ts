import { and, type SQL } from 'drizzle-orm';

import type { Instance, InstanceInput } from '@/domain/records/instance';

import { deleteRecords } from '../records/delete-records';
import { findRecord, listRecords, matchIfDefined, matchParent } from '../records/read-records';
import { createRecord, createRecords, updateRecord } from '../records/write-records';
import { environments, instances } from '../schema';
import type { SqlExecutor } from '../sql-executor';

export interface InstanceFilter {
  environmentId?: string;
  projectId?: string;
}

export function matchInstances({ environmentId, projectId }: InstanceFilter): SQL | undefined {
  const isInProject = matchIfDefined(environments.projectId, projectId);
  return and(
    matchIfDefined(instances.environmentId, environmentId),
    matchParent(instances.environmentId, 'environment', isInProject),
  );
}

export function listInstances(
  executor: SqlExecutor,
  filter: InstanceFilter = {},
): Promise<Instance[]> {
  return listRecords(executor, 'instance', { where: matchInstances(filter) });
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
