import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { findBuiltInService, type CatalogService } from '@/domain/catalog/catalog';
import { NotFoundError } from '@/domain/errors';
import { indexById } from '@/domain/index-by-id';
import type { ProjectService } from '@/domain/records/project-service';

import { deleteRecords } from '../records/delete-records';
import { listRecords, matchIfDefined, matchParent, requireRecord } from '../records/read-records';
import { createRecords, updateRecord } from '../records/write-records';
import { projectServices } from '../schema';
import type { SqlExecutor } from '../sql-executor';
import { listCustomServices } from './custom-services';

export interface ProjectServiceFilter {
  projectId?: string;
  projectServiceId?: string;
}

/** Matches the rows whose `column` references a project service that `filter` selects. */
export function matchProjectService(
  column: SQLiteColumn,
  filter: ProjectServiceFilter,
): SQL | undefined {
  const isInProject = matchIfDefined(projectServices.projectId, filter.projectId);
  return and(
    matchIfDefined(column, filter.projectServiceId),
    matchParent(column, 'projectService', isInProject),
  );
}

/** Lists services in the order in which they were attached. */
export function listProjectServices(
  executor: SqlExecutor,
  { projectId }: { projectId?: string } = {},
): Promise<ProjectService[]> {
  return queryProjectServices(executor, matchIfDefined(projectServices.projectId, projectId));
}

export async function findProjectService(
  executor: SqlExecutor,
  id: string,
): Promise<ProjectService | null> {
  const [service] = await queryProjectServices(executor, eq(projectServices.id, id));
  return service ?? null;
}

/** Attaches those not attached yet, and returns the project's service for each catalog ID. */
export function attachServices(
  executor: SqlExecutor,
  projectId: string,
  catalogServiceIds: readonly string[],
): Promise<ProjectService[]> {
  return executor.transaction(async (transaction) => {
    const findCatalogService = await loadCatalogLookup(transaction);
    if (!catalogServiceIds.every(findCatalogService)) throw new NotFoundError('service');

    const newIds = new Set(catalogServiceIds);
    for (const { catalogServiceId } of await listProjectServices(transaction, { projectId })) {
      newIds.delete(catalogServiceId);
    }
    const createdAt = transaction.clock.now();
    const inputs = [...newIds].map((catalogServiceId) => ({
      projectId,
      catalogServiceId,
      createdAt,
    }));
    await createRecords(transaction, 'projectService', inputs);

    const services = await listProjectServices(transaction, { projectId });
    return catalogServiceIds.map((id) =>
      requireRecord(
        'projectService',
        services.find(({ catalogServiceId }) => catalogServiceId === id),
      ),
    );
  });
}

export async function updateProjectService(
  executor: SqlExecutor,
  id: string,
  { notes }: { notes: string },
): Promise<void> {
  await updateRecord(executor, 'projectService', id, { notes });
}

/** Deletes its plans and payments. Its variables, instances and credentials become unlinked. */
export function deleteProjectService(executor: SqlExecutor, id: string): Promise<void> {
  return deleteRecords(executor, 'projectService', [id]);
}

async function queryProjectServices(executor: SqlExecutor, where: SQL | undefined) {
  const orderBy = sql`${projectServices.createdAt}`;
  const records = await listRecords(executor, 'projectService', { where, orderBy });
  const findCatalogService = await loadCatalogLookup(executor);
  return records.map((record) => ({
    ...record,
    catalogService:
      findCatalogService(record.catalogServiceId) ?? createUnknownService(record.catalogServiceId),
  }));
}

async function loadCatalogLookup(executor: SqlExecutor) {
  const customServices = await listCustomServices(executor);
  const customServicesById = indexById(customServices);
  return (id: string): CatalogService | undefined =>
    findBuiltInService(id) ?? customServicesById.get(id);
}

/** Keeps a service's costs visible when its entry is from a newer catalog or has not synced yet. */
function createUnknownService(id: string): CatalogService {
  return { id, name: 'Unknown service', category: 'other', iconKey: null, isCustom: true };
}
