import type { SqlExecutor } from '@/db/sql-executor';

import type { EncryptionDependencies } from '../credentials/credential-encryption';
import { readCurrentValues } from '../credentials/read-credential-values';

/**
 * Maps credential IDs to their current plaintext; without `credentialIds`, all credentials.
 * A credential that this device cannot decrypt is absent.
 */
export async function readCurrentPlaintexts(
  database: SqlExecutor,
  dependencies: EncryptionDependencies,
  credentialIds?: readonly string[],
): Promise<Map<string, string>> {
  const plaintexts = new Map<string, string>();
  if (credentialIds?.length === 0) return plaintexts;
  for (const [id, result] of await readCurrentValues({ database, dependencies }, credentialIds)) {
    if (result.ok) plaintexts.set(id, result.plaintext);
  }
  return plaintexts;
}
