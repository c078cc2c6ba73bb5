import { listCredentialValues } from '@/db/repositories/credential-values';
import type { SqlExecutor } from '@/db/sql-executor';

import {
  decryptCredentialValues,
  type EncryptionDependencies,
} from '../credentials/credential-encryption';

/**
 * Maps credential IDs to their current plaintext; without `credentialIds`, all credentials.
 * A credential whose current version has no copy that this device can decrypt is absent.
 */
export async function readCurrentPlaintexts(
  executor: SqlExecutor,
  dependencies: EncryptionDependencies,
  credentialIds?: readonly string[],
): Promise<Map<string, string>> {
  if (credentialIds?.length === 0) return new Map();
  const currentVersions = new Map<string, number>();
  const valuesNewestFirst = await listCredentialValues(executor, credentialIds);
  const currentCopies = valuesNewestFirst.filter(({ credentialId, version }) => {
    if (!currentVersions.has(credentialId)) currentVersions.set(credentialId, version);
    return currentVersions.get(credentialId) === version;
  });

  const results = await decryptCredentialValues(dependencies, currentCopies);
  const plaintexts = new Map<string, string>();
  currentCopies.forEach(({ credentialId }, index) => {
    const result = results[index];
    if (result?.ok) plaintexts.set(credentialId, result.plaintext);
  });
  return plaintexts;
}
