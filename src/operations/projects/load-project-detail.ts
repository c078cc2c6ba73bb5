import { countVariablesByService } from '@/db/queries/variable-counts';
import { listProjectServices } from '@/db/repositories/project-services';
import { findProject } from '@/db/repositories/projects';
import type { SqlExecutor } from '@/db/sql-executor';
import { groupBy } from '@/domain/group-by';
import type { TotalsByCurrency } from '@/domain/money/money';
import type { Plan } from '@/domain/records/plan';
import type { Project } from '@/domain/records/project';
import type { ProjectService } from '@/domain/records/project-service';
import { isPlanActive } from '@/domain/spend/occurrences';

import { loadProjectSpend } from '../costs/load-project-spend';

export interface ServiceSummary {
  service: ProjectService;
  activePlans: Plan[];
  variableCount: number;
  monthlyTotals: TotalsByCurrency;
}

export interface ProjectDetail {
  project: Project;
  /** Services that cost money come first. */
  services: ServiceSummary[];
  monthlyTotals: TotalsByCurrency;
  nextRenewalDate: string | null;
}

function hasSpend({ monthlyTotals }: ServiceSummary): boolean {
  return Object.values(monthlyTotals).some((amountMinor) => amountMinor > 0);
}

export async function loadProjectDetail(
  executor: SqlExecutor,
  projectId: string,
  today: string,
): Promise<ProjectDetail | null> {
  const project = await findProject(executor, projectId);
  if (project === null) return null;

  const spend = await loadProjectSpend(executor, projectId, today);
  const activePlans = groupBy(
    spend.plans.filter((plan) => isPlanActive(plan, today)),
    ({ projectServiceId }) => projectServiceId,
  );
  const projectServices = await listProjectServices(executor, { projectId });
  const variableCounts = await countVariablesByService(
    executor,
    projectServices.map(({ id }) => id),
  );
  const services = projectServices.map((service) => ({
    service,
    activePlans: activePlans.get(service.id) ?? [],
    variableCount: variableCounts.get(service.id) ?? 0,
    monthlyTotals: spend.monthlyTotalsByServiceId.get(service.id) ?? {},
  }));
  return {
    project,
    services: [...services.filter(hasSpend), ...services.filter((service) => !hasSpend(service))],
    monthlyTotals: spend.monthlySpend.totalsByCurrency,
    nextRenewalDate: spend.nextRenewal?.date ?? null,
  };
}
