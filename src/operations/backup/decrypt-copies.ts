import { getVersionKey, type BackupSecret, type LiveRecord } from '@/domain/backup/backup-contents';

import {
  decryptCredentialValues,
  type EncryptionDependencies,
} from '../credentials/credential-encryption';

/** Decrypts each of `copies` that this device has the key for. Results are by `getVersionKey`. */
export async function decryptCopies(
  dependencies: EncryptionDependencies,
  copies: readonly LiveRecord<'credentialValue'>[],
): Promise<Map<string, BackupSecret>> {
  const values = copies.map(({ data }) => data);
  const results = await decryptCredentialValues(dependencies, values);
  const secretsByVersionKey = new Map<string, BackupSecret>();
  for (const [index, { credentialId, version }] of values.entries()) {
    const result = results[index];
    if (!result?.ok) continue;
    const secret = { credentialId, version, plaintext: result.plaintext };
    secretsByVersionKey.set(getVersionKey(secret), secret);
  }
  return secretsByVersionKey;
}
