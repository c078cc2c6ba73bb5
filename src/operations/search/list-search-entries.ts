import { listVariableKeys } from '@/db/queries/variable-keys';
import { listCredentials } from '@/db/repositories/credentials';
import { listEnvGroups } from '@/db/repositories/env-groups';
import { listEnvironments } from '@/db/repositories/environments';
import { listInstances } from '@/db/repositories/instances';
import { listProjectServices } from '@/db/repositories/project-services';
import { listProjects } from '@/db/repositories/projects';
import type { SqlExecutor } from '@/db/sql-executor';
import { indexById } from '@/domain/index-by-id';
import type { SearchEntry } from '@/domain/search/search-entry';

/** Reads the name and the location of every searchable record, and no variable or secret value. */
export async function listSearchEntries(executor: SqlExecutor): Promise<SearchEntry[]> {
  const projects = indexById(await listProjects(executor));
  const services = indexById(await listProjectServices(executor));
  const environments = indexById(await listEnvironments(executor));
  const groups = indexById(await listEnvGroups(executor));
  const credentials = indexById(await listCredentials(executor));
  const entries: SearchEntry[] = [];

  function getProjectName(projectId: string): string {
    return projects.get(projectId)?.name ?? '';
  }

  for (const { id, name, category, logoUri } of projects.values()) {
    entries.push({ kind: 'project', id, name, category, logoUri });
  }

  for (const { id, projectId, catalogService: service } of services.values()) {
    const projectName = getProjectName(projectId);
    entries.push({ kind: 'service', id, name: service.name, projectId, projectName, service });
  }

  for (const { id, name, environmentId, projectServiceId } of await listInstances(executor)) {
    const environment = environments.get(environmentId);
    if (!environment) continue;
    entries.push({
      kind: 'instance',
      id,
      name,
      projectId: environment.projectId,
      projectName: getProjectName(environment.projectId),
      environmentId,
      environmentName: environment.name,
      service: services.get(projectServiceId)?.catalogService ?? null,
    });
  }

  for (const variable of await listVariableKeys(executor)) {
    const group = groups.get(variable.envGroupId);
    const environment = group && environments.get(group.environmentId);
    if (!environment) continue;
    entries.push({
      kind: 'variable',
      id: variable.id,
      name: variable.key,
      projectId: environment.projectId,
      projectName: getProjectName(environment.projectId),
      environmentId: environment.id,
      environmentName: environment.name,
      groupName: group.name,
      projectServiceId: services.get(variable.projectServiceId)?.id ?? null,
      credentialId: credentials.get(variable.credentialId)?.id ?? null,
    });
  }

  for (const { id, name, projectId, tags, aiAccess } of credentials.values()) {
    const projectName = projects.get(projectId)?.name ?? null;
    entries.push({ kind: 'credential', id, name, projectName, tags, aiAccess });
  }
  return entries;
}
