import { eq, sql } from 'drizzle-orm';

import { listBuiltInServices, type CatalogService } from '@/domain/catalog/catalog';
import { ValidationError } from '@/domain/errors';
import type { CustomService, CustomServiceInput } from '@/domain/records/catalog-service';

import { deleteRecords } from '../records/delete-records';
import { countRecords, listRecords } from '../records/read-records';
import { createRecord, updateRecord } from '../records/write-records';
import { catalogServices, projectServices } from '../schema';
import type { SqlExecutor } from '../sql-executor';

export function listCustomServices(executor: SqlExecutor): Promise<CustomService[]> {
  const orderBy = sql`${catalogServices.name} collate nocase`;
  return listRecords(executor, 'catalogService', { orderBy });
}

/** Lists the custom services, followed by the built-in ones. */
export async function listCatalogServices(executor: SqlExecutor): Promise<CatalogService[]> {
  return [...(await listCustomServices(executor)), ...listBuiltInServices()];
}

export function createCustomService(
  executor: SqlExecutor,
  input: CustomServiceInput,
): Promise<CustomService> {
  return createRecord(executor, 'catalogService', input);
}

export async function updateCustomService(
  executor: SqlExecutor,
  id: string,
  changes: Partial<CustomServiceInput>,
): Promise<CustomService> {
  return (await updateRecord(executor, 'catalogService', id, changes)).current;
}

/** Refuses while a project uses the service. */
export function deleteCustomService(executor: SqlExecutor, id: string): Promise<void> {
  return executor.transaction(async (transaction) => {
    const where = eq(projectServices.catalogServiceId, id);
    if ((await countRecords(transaction, 'projectService', where)) > 0) {
      throw new ValidationError('id', 'Remove this service from its projects first.');
    }
    await deleteRecords(transaction, 'catalogService', [id]);
  });
}
