import { listConnections } from '@/db/repositories/connections';
import { listEnvironments } from '@/db/repositories/environments';
import { listInstances } from '@/db/repositories/instances';
import { listProjectServices } from '@/db/repositories/project-services';
import { findProject } from '@/db/repositories/projects';
import type { SqlExecutor } from '@/db/sql-executor';
import type { ArchitectureMap } from '@/domain/architecture-map/architecture-map';
import type { ProjectService } from '@/domain/records/project-service';

export type ProjectMap = ArchitectureMap & { projectId: string; services: ProjectService[] };

/** Returns null when the project does not exist. */
export async function loadProjectMap(
  executor: SqlExecutor,
  projectId: string,
): Promise<ProjectMap | null> {
  if (!(await findProject(executor, projectId))) return null;

  const services = await listProjectServices(executor, { projectId });
  const instances = await listInstances(executor, { projectId });
  return {
    projectId,
    services,
    environments: await listEnvironments(executor, { projectId }),
    connections: await listConnections(executor, { projectId }),
    instances: instances.map((instance) => ({
      ...instance,
      service: services.find(({ id }) => id === instance.projectServiceId)?.catalogService ?? null,
    })),
  };
}
