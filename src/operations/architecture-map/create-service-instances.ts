import { listEnvironments } from '@/db/repositories/environments';
import { createInstances, listInstances } from '@/db/repositories/instances';
import { listProjectServices } from '@/db/repositories/project-services';
import { NotFoundError } from '@/domain/errors';

import type { OperationContext } from '../operation-context';

/** Adds an instance to the project's first environment for each service that has none yet. */
export function createServiceInstances(
  { database }: OperationContext,
  projectId: string,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const [environment] = await listEnvironments(transaction, { projectId });
    if (!environment) throw new NotFoundError('environment');

    const services = await listProjectServices(transaction, { projectId });
    const instances = await listInstances(transaction, { projectId });
    const mappedServiceIds = new Set(instances.map(({ projectServiceId }) => projectServiceId));
    const inputs = services
      .filter(({ id }) => !mappedServiceIds.has(id))
      .map(({ id, catalogService }) => ({
        environmentId: environment.id,
        projectServiceId: id,
        name: catalogService.name,
      }));
    await createInstances(transaction, inputs);
  });
}
