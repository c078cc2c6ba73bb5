import { listVariableKeys } from '@/db/queries/variable-keys';
import { listCredentials } from '@/db/repositories/credentials';
import { listEnvGroups } from '@/db/repositories/env-groups';
import { listEnvironments } from '@/db/repositories/environments';
import { listInstances } from '@/db/repositories/instances';
import { listProjectServices } from '@/db/repositories/project-services';
import { listProjects } from '@/db/repositories/projects';
import type { SqlExecutor } from '@/db/sql-executor';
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
      service: findById(services, projectServiceId)?.catalogService ?? null,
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
      projectServiceId: findById(services, variable.projectServiceId)?.id ?? null,
      credentialId: findById(credentials, variable.credentialId)?.id ?? null,
    });
  }

  for (const { id, name, projectId, aiAccess } of credentials.values()) {
    const projectName = findById(projects, projectId)?.name ?? null;
    entries.push({ kind: 'credential', id, name, projectName, aiAccess });
  }
  return entries;
}

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

function findById<Item>(items: Map<string, Item>, id: string | null): Item | undefined {
  return id === null ? undefined : items.get(id);
}
