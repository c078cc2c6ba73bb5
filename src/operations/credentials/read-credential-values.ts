import { listCredentialValues } from '@/db/repositories/credential-values';
import type { SqlExecutor } from '@/db/sql-executor';
import {
  groupCredentialVersions,
  type CredentialVersion,
} from '@/domain/credentials/credential-versions';
import { UserFacingError } from '@/domain/errors';

import {
  decryptCredentialValues,
  type DecryptionResult,
  type EncryptionDependencies,
} from './credential-encryption';

export const DECRYPTION_FAILURE_MESSAGES = {
  'key-unavailable': 'Cannot decrypt — key unavailable on this device',
  corrupt: 'Cannot decrypt — the stored value is damaged',
};

/** Decrypts whichever copy of the version this device has the key for. */
export async function decryptCredentialVersion(
  dependencies: EncryptionDependencies,
  { copies }: CredentialVersion,
): Promise<DecryptionResult> {
  return (await decryptCredentialValues(dependencies, copies)).reduce(pickBetterResult);
}

/** Throws a `UserFacingError` when `version` cannot be decrypted. */
export async function requirePlaintext(
  dependencies: EncryptionDependencies,
  version: CredentialVersion,
): Promise<string> {
  const result = await decryptCredentialVersion(dependencies, version);
  if (!result.ok) throw new UserFacingError(DECRYPTION_FAILURE_MESSAGES[result.reason]);
  return result.plaintext;
}

/**
 * Decrypts the current value of each of `credentialIds`, or of every credential. A credential
 * whose value has not synced yet has no entry.
 */
export async function readCurrentValues(
  { database, dependencies }: { database: SqlExecutor; dependencies: EncryptionDependencies },
  credentialIds?: readonly string[],
): Promise<Map<string, DecryptionResult>> {
  const versions = groupCredentialVersions(await listCredentialValues(database, credentialIds));
  const copies = [...versions.values()].flatMap(([current]) => current?.copies ?? []);
  const results = await decryptCredentialValues(dependencies, copies);

  const resultsByCredentialId = new Map<string, DecryptionResult>();
  for (const [index, { credentialId }] of copies.entries()) {
    const result = results[index];
    if (!result) continue;
    const earlierResult = resultsByCredentialId.get(credentialId) ?? result;
    resultsByCredentialId.set(credentialId, pickBetterResult(earlierResult, result));
  }
  return resultsByCredentialId;
}

/** Prefers a plaintext, and then a missing key, which may still arrive. */
function pickBetterResult(first: DecryptionResult, second: DecryptionResult): DecryptionResult {
  if (first.ok) return first;
  return second.ok || first.reason === 'corrupt' ? second : first;
}
