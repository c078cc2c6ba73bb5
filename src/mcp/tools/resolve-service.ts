import { listCatalogServices } from '@/db/repositories/custom-services';
import { attachServices, listProjectServices } from '@/db/repositories/project-services';
import { requireRecord } from '@/db/records/read-records';
import type { SqlExecutor } from '@/db/sql-executor';
import type { CatalogService } from '@/domain/catalog/catalog';
import {
  createCatalogIndex,
  findServiceByName,
  listNearMatches,
} from '@/domain/catalog/search-catalog';
import { createNameSchema } from '@/domain/records/fields';
import type { ProjectService } from '@/domain/records/project-service';

import { ToolError } from './define-tool';
import { formatNames } from './resolve-project';

export const serviceReferenceSchema = createNameSchema().describe(
  'The service’s name or a common alias, such as "Vercel", "postgres" or "S3".',
);

export async function loadCatalogIndex(executor: SqlExecutor) {
  return createCatalogIndex(await listCatalogServices(executor));
}

export async function resolveCatalogService(
  executor: SqlExecutor,
  name: string,
): Promise<CatalogService> {
  const catalogIndex = await loadCatalogIndex(executor);
  const service = findServiceByName(catalogIndex, name);
  if (service) return service;
  throw new ToolError(
    `The catalog has no service with this name. Near matches: ${formatNames(listNearMatches(catalogIndex, name))}. ` +
      'Use one of them, or call attach_service with customCategory to add a custom service.',
  );
}

/** Prefers a service that the project has, which can share its name with a catalog entry. */
export async function findAttachedService(
  executor: SqlExecutor,
  projectId: string,
  reference: string,
) {
  const services = await listProjectServices(executor, { projectId });
  const catalogIndex = createCatalogIndex(services.map(({ catalogService }) => catalogService));
  const match = findServiceByName(catalogIndex, reference);
  return services.find(({ id, catalogService }) => id === reference || catalogService === match);
}

export async function attachCatalogService(
  executor: SqlExecutor,
  projectId: string,
  { id }: { id: string },
) {
  const [service] = await attachServices(executor, projectId, [id]);
  return requireRecord('projectService', service);
}

/** Attaches the catalog's service if the project does not have it yet. */
export async function findOrAttachService(
  executor: SqlExecutor,
  projectId: string,
  reference: string,
): Promise<ProjectService> {
  return (
    (await findAttachedService(executor, projectId, reference)) ??
    attachCatalogService(executor, projectId, await resolveCatalogService(executor, reference))
  );
}
