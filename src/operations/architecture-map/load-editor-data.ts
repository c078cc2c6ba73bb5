import { findConnection } from '@/db/repositories/connections';
import { findEnvironment } from '@/db/repositories/environments';
import { findInstance } from '@/db/repositories/instances';
import type { SqlExecutor } from '@/db/sql-executor';
import type { Connection } from '@/domain/records/connection';
import type { Instance } from '@/domain/records/instance';

import { loadProjectMap, type ProjectMap } from './load-project-map';

/** `instance` is null for a new instance. */
export interface InstanceEditorData {
  map: ProjectMap;
  instance: Instance | null;
}

export interface ConnectionEditorData {
  map: ProjectMap;
  connection: Connection;
}

/** Loads the instance `instanceId` with its map, or only the map of `projectId` without it. */
export async function loadInstanceEditorData(
  executor: SqlExecutor,
  { instanceId, projectId = '' }: { instanceId?: string; projectId?: string },
): Promise<InstanceEditorData | null> {
  if (instanceId === undefined) {
    const map = await loadProjectMap(executor, projectId);
    return map && { map, instance: null };
  }
  const instance = await findInstance(executor, instanceId);
  const environment = instance && (await findEnvironment(executor, instance.environmentId));
  const map = environment && (await loadProjectMap(executor, environment.projectId));
  return map && { map, instance };
}

export async function loadConnectionEditorData(
  executor: SqlExecutor,
  connectionId: string,
): Promise<ConnectionEditorData | null> {
  const connection = await findConnection(executor, connectionId);
  if (!connection) return null;
  const source = await loadInstanceEditorData(executor, { instanceId: connection.fromInstanceId });
  return source && { map: source.map, connection };
}
