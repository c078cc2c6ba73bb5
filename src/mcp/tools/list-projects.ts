import { z } from 'zod/v4';

import { listProjectServices } from '@/db/repositories/project-services';
import { listProjects } from '@/db/repositories/projects';
import { toCalendarDate } from '@/domain/dates/calendar-date';
import { groupBy } from '@/domain/group-by';
import { loadMonthlySpendByProject } from '@/operations/costs/load-monthly-spend';

import { defineTool, READ_ONLY } from './define-tool';
import { describeTotals, moneySchema } from './money-schemas';
import { projectResultSchema } from './project-schemas';

export const listProjectsTool = defineTool({
  name: 'list_projects',
  title: 'List projects',
  description:
    'Lists every project with its ID, description, service names and monthly spend per currency.',
  annotations: READ_ONLY,
  inputSchema: z.strictObject({}),
  outputSchema: z.object({
    projects: z.array(
      projectResultSchema
        .omit({ links: true })
        .extend({ services: z.array(z.string()), monthlySpend: z.array(moneySchema) }),
    ),
  }),
  run: ({ database }) =>
    database.read(async (executor) => {
      const spendByProjectId = await loadMonthlySpendByProject(
        executor,
        toCalendarDate(executor.clock.now()),
      );
      const servicesByProjectId = groupBy(
        await listProjectServices(executor),
        ({ projectId }) => projectId,
      );
      const projects = (await listProjects(executor)).map((project) => ({
        ...project,
        services: (servicesByProjectId.get(project.id) ?? []).map(
          ({ catalogService }) => catalogService.name,
        ),
        monthlySpend: describeTotals(spendByProjectId.get(project.id) ?? {}),
      }));
      return { projects };
    }),
});
