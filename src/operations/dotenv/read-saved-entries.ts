import { listVariables } from '@/db/repositories/variables';
import type { SavedEntry } from '@/domain/dotenv/plan-import';
import { isLinkedVariable } from '@/domain/variables/linked-variable';

import type { OperationContext } from '../operation-context';
import { readCurrentPlaintexts } from '../variables/read-plaintexts';

export interface ResolvedEntry extends SavedEntry {
  hasMissingCredential: boolean;
}

/** Lists an environment's variables, sorted by key, with linked credentials decrypted. */
export async function readSavedEntries(
  { database, dependencies }: OperationContext,
  environmentId: string,
): Promise<ResolvedEntry[]> {
  const variables = await listVariables(database, { environmentId });
  const credentialIds = variables.flatMap(({ credentialId }) => credentialId ?? []);
  const plaintexts = await readCurrentPlaintexts(database, dependencies, credentialIds);
  return variables.map((variable) => {
    const { key, credentialId, hasMissingCredential } = variable;
    const isEncrypted = isLinkedVariable(variable);
    const plaintext = credentialId === null ? null : (plaintexts.get(credentialId) ?? null);
    return {
      key,
      value: isEncrypted ? plaintext : variable.value,
      isEncrypted,
      hasMissingCredential,
    };
  });
}
