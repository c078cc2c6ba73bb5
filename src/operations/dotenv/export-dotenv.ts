import { requireRecord } from '@/db/records/read-records';
import { findEnvironment } from '@/db/repositories/environments';
import { findProject } from '@/db/repositories/projects';
import type { DotenvEntry } from '@/domain/dotenv/dotenv-entry';
import type { DotenvTarget } from '@/domain/dotenv/dotenv-target';
import { formatDotenv, listTargetDependentKeys } from '@/domain/dotenv/format-dotenv';
import { normalizeText } from '@/domain/search/normalize-text';
import { groupByKey } from '@/domain/variables/group-by-key';

import type { OperationContext } from '../operation-context';
import { saveExportTarget } from './export-target';
import { readSavedEntries, type ResolvedEntry } from './read-saved-entries';

export type ExportProblems = Record<
  'missingCredentialKeys' | 'undecryptableKeys' | 'conflictingKeys',
  string[]
>;

/** No result holds a value. Only `shared` wrote a file. */
export type ExportResult =
  | { status: 'shared' }
  | ({ status: 'blocked' } & ExportProblems)
  | { status: 'needs-target'; dependentKeys: string[] }
  | { status: 'unsupported'; dependentKeys: string[]; unsupportedKeys: string[] };

/**
 * Shares the whole environment as a `.env` file, or nothing. `target` applies only when a value
 * depends on it, and is then remembered for the project. The caller passes the credentials lock.
 */
export async function exportDotenv(
  context: OperationContext,
  { environmentId, target }: { environmentId: string; target: DotenvTarget | null },
): Promise<ExportResult> {
  const { database, dependencies } = context;
  const environment = requireRecord('environment', await findEnvironment(database, environmentId));
  const project = requireRecord('project', await findProject(database, environment.projectId));
  const { entries, problems } = collectEntries(await readSavedEntries(context, environmentId));
  if (Object.values(problems).some((keys) => keys.length > 0)) {
    return { status: 'blocked', ...problems };
  }

  const dependentKeys = listTargetDependentKeys(entries);
  const appliedTarget = dependentKeys.length > 0 ? target : 'standard';
  if (appliedTarget === null) return { status: 'needs-target', dependentKeys };
  const { text, unsupportedKeys } = formatDotenv(entries, appliedTarget);
  if (unsupportedKeys.length > 0) return { status: 'unsupported', dependentKeys, unsupportedKeys };

  if (dependentKeys.length > 0) {
    await saveExportTarget(dependencies.preferences, project.id, appliedTarget);
  }
  await dependencies.fileSharing.shareFile({
    name: getFileName(project.name, environment.name),
    bytes: new TextEncoder().encode(text),
  });
  return { status: 'shared' };
}

function collectEntries(savedEntries: readonly ResolvedEntry[]) {
  const entries: DotenvEntry[] = [];
  const problems: ExportProblems = {
    missingCredentialKeys: [],
    undecryptableKeys: [],
    conflictingKeys: [],
  };
  for (const [key, definitions] of groupByKey(savedEntries)) {
    const values = new Set(definitions.map(({ value }) => value));
    const [value] = values;
    if (definitions.some(({ hasMissingCredential }) => hasMissingCredential)) {
      problems.missingCredentialKeys.push(key);
    } else if (values.has(null)) {
      problems.undecryptableKeys.push(key);
    } else if (values.size > 1) {
      problems.conflictingKeys.push(key);
    } else if (typeof value === 'string') {
      entries.push({ key, value });
    }
  }
  return { entries, problems };
}

/** Has no leading dot, because the Files app and Finder hide such a file. */
function getFileName(projectName: string, environmentName: string): string {
  const words = normalizeText(`${projectName} ${environmentName}`).match(/[a-z0-9]+/g);
  return `${words?.join('-') ?? 'variables'}.env`;
}
