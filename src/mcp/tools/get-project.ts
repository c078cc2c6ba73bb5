import { z } from 'zod/v4';

import { listEnvGroups } from '@/db/repositories/env-groups';
import { listEnvironments } from '@/db/repositories/environments';
import { listPlans } from '@/db/repositories/plans';
import { listProjectServices } from '@/db/repositories/project-services';
import { listVariables } from '@/db/repositories/variables';
import type { SqlExecutor } from '@/db/sql-executor';
import { toCalendarDate } from '@/domain/dates/calendar-date';
import type { Project } from '@/domain/records/project';
import { getPlanAmount } from '@/domain/spend/plan-prices';

import { defineTool, READ_ONLY } from './define-tool';
import { describeMoney, moneySchema } from './money-schemas';
import { projectResultSchema } from './project-schemas';
import { namedRecordSchema, projectReferenceSchema, resolveProject } from './resolve-project';

const planSchema = namedRecordSchema.extend({
  ...moneySchema.shape,
  period: z.string(),
  startDate: z.string(),
  endDate: z.string().nullable(),
});

export const projectDetailsSchema = z.object({
  project: projectResultSchema,
  services: z.array(namedRecordSchema.extend({ category: z.string(), plans: z.array(planSchema) })),
  environments: z.array(
    z.object({
      name: z.string(),
      groups: z.array(z.object({ name: z.string(), variableKeys: z.array(z.string()) })),
    }),
  ),
});

async function loadServices(executor: SqlExecutor, projectId: string) {
  const today = toCalendarDate(executor.clock.now());
  const plans = await listPlans(executor, { projectId });
  return (await listProjectServices(executor, { projectId })).map(({ id, catalogService }) => ({
    ...catalogService,
    id,
    plans: plans
      .filter(({ projectServiceId }) => projectServiceId === id)
      .map((plan) => ({
        ...plan,
        ...describeMoney({ ...plan, amountMinor: getPlanAmount(plan, today) }),
      })),
  }));
}

async function loadEnvironments(executor: SqlExecutor, projectId: string) {
  const groups = await listEnvGroups(executor, { projectId });
  const variables = await listVariables(executor, { projectId });
  return (await listEnvironments(executor, { projectId })).map((environment) => ({
    name: environment.name,
    groups: groups
      .filter(({ environmentId }) => environmentId === environment.id)
      .map(({ id, name }) => ({
        name,
        variableKeys: variables.filter(({ envGroupId }) => envGroupId === id).map(({ key }) => key),
      })),
  }));
}

export async function loadProjectDetails(executor: SqlExecutor, project: Project) {
  return {
    project,
    services: await loadServices(executor, project.id),
    environments: await loadEnvironments(executor, project.id),
  };
}

export const getProjectTool = defineTool({
  name: 'get_project',
  title: 'Get a project',
  description:
    'Returns one project with its services, their plans at today’s price, and its environments with their groups and variable names. Never returns a variable’s value.',
  annotations: READ_ONLY,
  inputSchema: z.strictObject({ project: projectReferenceSchema }),
  outputSchema: projectDetailsSchema,
  run: ({ database }, { project }) =>
    database.read(async (executor) =>
      loadProjectDetails(executor, await resolveProject(executor, project)),
    ),
});
