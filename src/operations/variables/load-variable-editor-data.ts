import { findEnvGroup, listEnvGroups } from '@/db/repositories/env-groups';
import { findEnvironment, listEnvironments } from '@/db/repositories/environments';
import { findProjectService } from '@/db/repositories/project-services';
import { findVariable } from '@/db/repositories/variables';
import type { SqlExecutor } from '@/db/sql-executor';
import type { EnvGroup } from '@/domain/records/env-group';
import type { Environment } from '@/domain/records/environment';
import type { Variable } from '@/domain/records/variable';

export interface VariableEditorData {
  projectId: string;
  environmentId: string | null;
  variable: Variable | null;
  environments: Environment[];
  groups: EnvGroup[];
}

/** Identifies the variable to edit, or else where a new one starts. */
export interface VariableLocator {
  variableId?: string;
  environmentId?: string;
  envGroupId?: string;
  projectServiceId?: string;
}

export async function loadVariableEditorData(
  executor: SqlExecutor,
  { variableId, environmentId, projectServiceId }: VariableLocator,
): Promise<VariableEditorData | null> {
  const variable = variableId ? await findVariable(executor, variableId) : null;
  const group = variable && (await findEnvGroup(executor, variable.envGroupId));
  const ownerId = group?.environmentId ?? environmentId;
  const environment = ownerId ? await findEnvironment(executor, ownerId) : null;
  const service = projectServiceId ? await findProjectService(executor, projectServiceId) : null;
  const projectId = (environment ?? service)?.projectId;
  if (projectId === undefined || (variableId && !variable)) return null;
  return {
    projectId,
    environmentId: environment?.id ?? null,
    variable,
    environments: await listEnvironments(executor, { projectId }),
    groups: await listEnvGroups(executor, { projectId }),
  };
}
