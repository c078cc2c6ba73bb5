import { requireRecord } from '@/db/records/read-records';
import { findEnvironment } from '@/db/repositories/environments';
import { listVariables } from '@/db/repositories/variables';
import type { ParsedDotenv } from '@/domain/dotenv/parse-dotenv';
import type { ImportEntry, SavedEntry } from '@/domain/dotenv/plan-import';
import { UserFacingError } from '@/domain/errors';
import type { Credential } from '@/domain/records/credential';
import type { Variable } from '@/domain/records/variable';
import { convertToVariableKey } from '@/domain/variables/convert-key';
import { groupByKey } from '@/domain/variables/group-by-key';
import { isLinkedVariable } from '@/domain/variables/linked-variable';

import type { OperationContext } from '../operation-context';
import { resolveGroupId } from '../variables/default-group';
import { findCredentialsByValue } from '../variables/find-credentials-by-value';
import {
  writeVariables,
  type VariableContent,
  type VariableWrite,
} from '../variables/write-variables';
import { readSavedEntries } from './read-saved-entries';

export interface ImportSource {
  parsed: ParsedDotenv;
  /** The environment's variables whose keys the file also has. */
  savedEntries: SavedEntry[];
  credentialsByValue: Map<string, Credential>;
  /** A preview would compare with a credential's value, so it must pass the credentials lock. */
  involvesCredentials: boolean;
}

export interface ImportedVariable extends Pick<
  ImportEntry,
  'key' | 'value' | 'status' | 'isSecret'
> {
  /** An existing credential with this value, to link instead of creating one. */
  credentialId?: string;
  /** Applies to a new key. A changed key keeps its service. */
  projectServiceId?: string;
}

export interface ImportDotenvInput {
  environmentId: string;
  /** Where new keys go; null selects the default group. A changed key stays in its group. */
  envGroupId: string | null;
  variables: readonly ImportedVariable[];
}

/** Reads what `planImport` compares the file with. Writes nothing. */
export async function loadImportSource(
  context: OperationContext,
  environmentId: string,
  parsed: ParsedDotenv,
): Promise<ImportSource> {
  const keys = new Set(parsed.entries.map(({ key }) => convertToVariableKey(key)));
  const allSavedEntries = await readSavedEntries(context, environmentId);
  const savedEntries = allSavedEntries.filter(({ key }) => keys.has(key));
  // The lookup decrypts credentials, and a line that replaces a secret is never offered a link.
  const encryptedKeys = new Set(
    savedEntries.filter((entry) => entry.isEncrypted).map(({ key }) => key),
  );
  const values = parsed.entries
    .filter(({ key }) => !encryptedKeys.has(key))
    .map(({ value }) => value);
  const credentialsByValue = await findCredentialsByValue(context, values);
  const involvesCredentials = credentialsByValue.size > 0 || encryptedKeys.size > 0;
  return { parsed, savedEntries, credentialsByValue, involvesCredentials };
}

/** Saves all of `variables` or none. Past the free credential limit, throws `FreeTierLimitError`. */
export function importDotenv(
  { database, dependencies }: OperationContext,
  { environmentId, envGroupId, variables }: ImportDotenvInput,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const environment = requireRecord(
      'environment',
      await findEnvironment(transaction, environmentId),
    );
    const savedByKey = groupByKey(await listVariables(transaction, { environmentId }));
    const addedVariable = variables.find(
      ({ key, status }) => status === 'new' && savedByKey.has(key),
    );
    if (addedVariable) {
      throw new UserFacingError(
        `${addedVariable.key} was added after this preview. Start over to see what would change.`,
      );
    }

    const writes: VariableWrite[] = [];
    const newVariables: ImportedVariable[] = [];
    for (const variable of variables) {
      const [replacedVariable] = savedByKey.get(variable.key) ?? [];
      if (replacedVariable) writes.push(createReplacement(variable, replacedVariable));
      else newVariables.push(variable);
    }
    if (newVariables.length > 0) {
      const groupId = await resolveGroupId(transaction, environmentId, envGroupId);
      for (const variable of newVariables) {
        const { key, projectServiceId = null } = variable;
        writes.push({ envGroupId: groupId, key, projectServiceId, content: getContent(variable) });
      }
    }
    await writeVariables(transaction, dependencies, environment, writes);
  });
}

function createReplacement(variable: ImportedVariable, replacedVariable: Variable): VariableWrite {
  const { envGroupId, key, projectServiceId } = replacedVariable;
  const isSecret = variable.isSecret || isLinkedVariable(replacedVariable);
  const content = getContent({ ...variable, isSecret });
  return { envGroupId, key, projectServiceId, content, replacedVariable };
}

function getContent({ value, isSecret, credentialId }: ImportedVariable): VariableContent {
  if (credentialId !== undefined) return { kind: 'link', credentialId };
  return isSecret ? { kind: 'secret', value, rotation: 'if-unshared' } : { kind: 'plain', value };
}
