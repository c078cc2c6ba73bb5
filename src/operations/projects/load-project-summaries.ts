import { listProjectServices } from '@/db/repositories/project-services';
import { listProjects } from '@/db/repositories/projects';
import type { SqlExecutor } from '@/db/sql-executor';
import { groupBy } from '@/domain/group-by';
import type { TotalsByCurrency } from '@/domain/money/money';
import type { Project } from '@/domain/records/project';
import type { ProjectService } from '@/domain/records/project-service';

import { loadMonthlySpendByProject } from '../costs/load-monthly-spend';

export interface ProjectSummary {
  project: Project;
  services: ProjectService[];
  monthlyTotals: TotalsByCurrency;
}

export async function loadProjectSummaries(
  executor: SqlExecutor,
  today: string,
): Promise<ProjectSummary[]> {
  const projects = await listProjects(executor);
  const services = groupBy(await listProjectServices(executor), ({ projectId }) => projectId);
  const monthlyTotals = await loadMonthlySpendByProject(executor, today);
  return projects.map((project) => ({
    project,
    services: services.get(project.id) ?? [],
    monthlyTotals: monthlyTotals.get(project.id) ?? {},
  }));
}
