import { listCredentialValues } from '@/db/repositories/credential-values';
import {
  findCredential,
  listCredentials,
  type CredentialFilter,
} from '@/db/repositories/credentials';
import { listEnvGroups } from '@/db/repositories/env-groups';
import { listEnvironments } from '@/db/repositories/environments';
import { listProjectServices } from '@/db/repositories/project-services';
import { listProjects } from '@/db/repositories/projects';
import { listVariables } from '@/db/repositories/variables';
import type { SqlExecutor } from '@/db/sql-executor';
import type { CatalogService } from '@/domain/catalog/catalog';
import {
  groupCredentialVersions,
  type CredentialVersion,
} from '@/domain/credentials/credential-versions';
import { indexById } from '@/domain/index-by-id';
import type { Credential } from '@/domain/records/credential';

export interface CredentialSummary extends Credential {
  projectName: string | null;
  catalogService: CatalogService | null;
}

/** A variable that is linked to a credential. */
export interface CredentialUsage {
  variableId: string;
  key: string;
  environmentId: string;
  environmentName: string;
  groupName: string;
  projectName: string | null;
}

export interface CredentialDetail {
  credential: CredentialSummary;
  /** Newest first. Empty until the first value has synced. */
  versions: CredentialVersion[];
  usages: CredentialUsage[];
}

export async function listCredentialSummaries(
  executor: SqlExecutor,
  filter?: CredentialFilter,
): Promise<CredentialSummary[]> {
  const summarizeCredential = await loadSummarizer(executor);
  return (await listCredentials(executor, filter)).map(summarizeCredential);
}

export async function loadCredentialDetail(
  executor: SqlExecutor,
  credentialId: string,
): Promise<CredentialDetail | null> {
  const credential = await findCredential(executor, credentialId);
  if (!credential) return null;
  const summarizeCredential = await loadSummarizer(executor);
  const values = await listCredentialValues(executor, [credentialId]);
  return {
    credential: summarizeCredential(credential),
    versions: groupCredentialVersions(values).get(credentialId) ?? [],
    usages: await listCredentialUsages(executor, credentialId),
  };
}

async function loadSummarizer(executor: SqlExecutor) {
  const projects = indexById(await listProjects(executor));
  const services = indexById(await listProjectServices(executor));
  return (credential: Credential): CredentialSummary => {
    const service = services.get(credential.projectServiceId);
    return {
      ...credential,
      projectName: projects.get(service?.projectId ?? credential.projectId)?.name ?? null,
      catalogService: service?.catalogService ?? null,
    };
  };
}

async function listCredentialUsages(
  executor: SqlExecutor,
  credentialId: string,
): Promise<CredentialUsage[]> {
  const variables = await listVariables(executor, { credentialId });
  if (variables.length === 0) return [];
  const groups = indexById(await listEnvGroups(executor));
  const environments = indexById(await listEnvironments(executor));
  const projects = indexById(await listProjects(executor));
  return variables.flatMap(({ id, key, envGroupId }) => {
    const group = groups.get(envGroupId);
    const environment = group && environments.get(group.environmentId);
    if (!environment) return [];
    return {
      variableId: id,
      key,
      environmentId: environment.id,
      environmentName: environment.name,
      groupName: group.name,
      projectName: projects.get(environment.projectId)?.name ?? null,
    };
  });
}
