import { z } from 'zod/v4';

import { createCustomService } from '@/db/repositories/custom-services';
import type { SqlExecutor } from '@/db/sql-executor';
import { SERVICE_CATEGORIES, type ServiceCategory } from '@/domain/catalog/catalog';
import { findServiceByName } from '@/domain/catalog/search-catalog';

import { defineTool } from './define-tool';
import { namedRecordSchema, projectReferenceSchema, resolveProject } from './resolve-project';
import {
  attachCatalogService,
  findAttachedService,
  loadCatalogIndex,
  resolveCatalogService,
  serviceReferenceSchema,
} from './resolve-service';

async function findOrCreateCatalogService(
  executor: SqlExecutor,
  name: string,
  category?: ServiceCategory,
) {
  if (category === undefined) return resolveCatalogService(executor, name);
  const service = findServiceByName(await loadCatalogIndex(executor), name);
  return service ?? createCustomService(executor, { name, category });
}

export const attachServiceTool = defineTool({
  name: 'attach_service',
  title: 'Attach a service',
  description:
    'Adds a language, framework, cloud, database or other service to a project’s stack, by name or alias from a catalog of more than 400. An unknown name returns near matches. Attaching the same service again changes nothing.',
  annotations: { readOnlyHint: false, destructiveHint: false, idempotentHint: true },
  inputSchema: z.strictObject({
    project: projectReferenceSchema,
    service: serviceReferenceSchema,
    customCategory: z
      .enum(SERVICE_CATEGORIES)
      .optional()
      .describe(
        'Creates a custom service of this category if the catalog lacks the name. Pass it only when no near match fits.',
      ),
  }),
  outputSchema: z.object({
    project: namedRecordSchema,
    service: namedRecordSchema.extend({ category: z.string(), isCustom: z.boolean() }),
    wasAlreadyAttached: z.boolean(),
  }),
  run: ({ database }, input) =>
    database.transaction(async (transaction) => {
      const project = await resolveProject(transaction, input.project);
      const attachedService = await findAttachedService(transaction, project.id, input.service);
      const { id, catalogService } =
        attachedService ??
        (await attachCatalogService(
          transaction,
          project.id,
          await findOrCreateCatalogService(transaction, input.service, input.customCategory),
        ));
      return {
        project,
        service: { ...catalogService, id },
        wasAlreadyAttached: attachedService !== undefined,
      };
    }),
});
