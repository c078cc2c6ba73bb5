import { listEnvGroups } from '@/db/repositories/env-groups';
import { findEnvironment, listEnvironments } from '@/db/repositories/environments';
import { findProjectService, listProjectServices } from '@/db/repositories/project-services';
import { findProject } from '@/db/repositories/projects';
import { listVariables } from '@/db/repositories/variables';
import type { SqlExecutor } from '@/db/sql-executor';
import type { EnvGroup } from '@/domain/records/env-group';
import type { Environment } from '@/domain/records/environment';
import type { Project } from '@/domain/records/project';
import type { ProjectService } from '@/domain/records/project-service';
import type { Variable } from '@/domain/records/variable';
import { listConflictingKeys } from '@/domain/variables/find-conflicts';

export interface EnvironmentContents extends Environment {
  groups: EnvGroup[];
  /** Sorted by key. */
  variables: Variable[];
}

export interface EnvironmentSummary extends Pick<Environment, 'id' | 'name'> {
  variableCount: number;
  /** Keys that another environment of the project has and this one lacks. */
  missingKeyCount: number;
  conflictCount: number;
}

export interface EnvironmentDetail {
  project: Project;
  environment: EnvironmentContents;
  services: ProjectService[];
  /** The project has another environment to compare with. */
  hasSiblings: boolean;
}

async function listEnvironmentContents(
  executor: SqlExecutor,
  filter: { projectId: string; projectServiceId?: string },
): Promise<EnvironmentContents[]> {
  const allGroups = await listEnvGroups(executor, filter);
  const allVariables = await listVariables(executor, filter);
  return (await listEnvironments(executor, filter)).map((environment) => {
    const groups = allGroups.filter(({ environmentId }) => environmentId === environment.id);
    const groupIds = new Set(groups.map(({ id }) => id));
    const variables = allVariables.filter(({ envGroupId }) => groupIds.has(envGroupId));
    return { ...environment, groups, variables };
  });
}

/** Returns null when the project does not exist. */
export async function loadProjectEnvironments(executor: SqlExecutor, projectId: string) {
  const project = await findProject(executor, projectId);
  return project && listEnvironmentContents(executor, { projectId });
}

/** The project's environments, each with only the variables of the service. */
export async function listServiceEnvironments(executor: SqlExecutor, projectServiceId: string) {
  const service = await findProjectService(executor, projectServiceId);
  if (!service) return [];
  return listEnvironmentContents(executor, { projectId: service.projectId, projectServiceId });
}

export async function listEnvironmentSummaries(
  executor: SqlExecutor,
  projectId: string,
): Promise<EnvironmentSummary[]> {
  const environments = await listEnvironmentContents(executor, { projectId });
  const projectKeyCount = countKeys(environments.flatMap(({ variables }) => variables));
  return environments.map(({ id, name, variables }) => ({
    id,
    name,
    variableCount: variables.length,
    missingKeyCount: projectKeyCount - countKeys(variables),
    conflictCount: listConflictingKeys(variables).length,
  }));
}

export async function loadEnvironmentDetail(
  executor: SqlExecutor,
  environmentId: string,
): Promise<EnvironmentDetail | null> {
  const environment = await findEnvironment(executor, environmentId);
  const project = environment && (await findProject(executor, environment.projectId));
  if (!environment || !project) return null;
  const groups = await listEnvGroups(executor, { environmentId });
  const variables = await listVariables(executor, { environmentId });
  return {
    project,
    environment: { ...environment, groups, variables },
    services: await listProjectServices(executor, { projectId: project.id }),
    hasSiblings: (await listEnvironments(executor, { projectId: project.id })).length > 1,
  };
}

function countKeys(variables: readonly Variable[]): number {
  return new Set(variables.map(({ key }) => key)).size;
}
