import { listUsedCurrencies } from '@/db/queries/costs';
import { listProjects } from '@/db/repositories/projects';
import type { SqlExecutor } from '@/db/sql-executor';
import type { DateRange } from '@/domain/dates/calendar-date';
import type { Project } from '@/domain/records/project';

import { loadSpend, type LoadedSpend } from './load-spend';

/** Null means All. */
export interface CostFilter {
  range: DateRange;
  projectId: string | null;
  currency: string | null;
}

export interface CostOverview extends LoadedSpend {
  /** The filter that the figures reflect: a project or currency that no longer exists is null. */
  filter: CostFilter;
  projects: Project[];
  /** The most recently used first. Empty when there are no plans and no payments. */
  currencies: string[];
}

export async function loadCostOverview(
  executor: SqlExecutor,
  { range, ...requested }: CostFilter,
  today: string,
): Promise<CostOverview> {
  const projects = await listProjects(executor);
  const currencies = await listUsedCurrencies(executor);
  const projectId = projects.find(({ id }) => id === requested.projectId)?.id;
  const currency = currencies.find((code) => code === requested.currency);

  return {
    ...(await loadSpend(executor, { range, today, projectId, currency })),
    filter: { range, projectId: projectId ?? null, currency: currency ?? null },
    projects,
    currencies,
  };
}
