import { createEnvGroup } from '@/db/repositories/env-groups';
import { createEnvironment } from '@/db/repositories/environments';
import { attachServices } from '@/db/repositories/project-services';
import { insertProject } from '@/db/repositories/projects';
import type { SqlExecutor } from '@/db/sql-executor';

/** Saves a project with one service, one environment and one group, and returns their IDs. */
export async function createTestStack(executor: SqlExecutor, name = 'Acme') {
  const { id: projectId } = await insertProject(executor, { name });
  const [service] = await attachServices(executor, projectId, ['vercel']);
  if (!service) throw new Error('attachServices returned no service for "vercel"');
  const { id: environmentId } = await createEnvironment(executor, {
    projectId,
    name: 'production',
  });
  const { id: envGroupId } = await createEnvGroup(executor, { environmentId, name: 'general' });
  return { projectId, projectServiceId: service.id, environmentId, envGroupId };
}
