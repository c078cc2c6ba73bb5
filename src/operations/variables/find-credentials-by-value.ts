import { listCredentialIdsByValueSize } from '@/db/queries/credential-value-lengths';
import { listCredentials } from '@/db/repositories/credentials';
import type { Credential } from '@/domain/records/credential';

import type { OperationContext } from '../operation-context';
import { readCurrentPlaintexts } from './read-plaintexts';

/** Maps each of `values` that is a credential's current value to that credential. */
export async function findCredentialsByValue(
  { database, dependencies }: OperationContext,
  values: readonly string[],
): Promise<Map<string, Credential>> {
  const encoder = new TextEncoder();
  const byteCounts = values.map((value) => encoder.encode(value).length);
  const candidateIds = await listCredentialIdsByValueSize(database, byteCounts);
  const credentialsByValue = new Map<string, Credential>();
  if (candidateIds.length === 0) return credentialsByValue;

  const plaintexts = await readCurrentPlaintexts(database, dependencies, candidateIds);
  const searchedValues = new Set(values);
  for (const credential of await listCredentials(database)) {
    const plaintext = plaintexts.get(credential.id);
    if (plaintext !== undefined && searchedValues.has(plaintext)) {
      credentialsByValue.set(plaintext, credential);
    }
  }
  return credentialsByValue;
}
