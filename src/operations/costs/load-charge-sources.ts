import { listProjectServices } from '@/db/repositories/project-services';
import { listProjects } from '@/db/repositories/projects';
import type { SqlExecutor } from '@/db/sql-executor';
import { indexById } from '@/domain/index-by-id';
import type { ChargeSource, ChargeSources } from '@/domain/spend/cost-report';

export async function loadChargeSources(executor: SqlExecutor): Promise<ChargeSources> {
  const projects = await listProjects(executor);
  const projectsById = indexById(projects);

  const sources = new Map<string, ChargeSource>();
  for (const { id, projectId, catalogService } of await listProjectServices(executor)) {
    const project = projectsById.get(projectId);
    if (project) sources.set(id, { project, service: catalogService });
  }
  return sources;
}
