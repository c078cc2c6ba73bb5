import { listVariables } from '@/db/repositories/variables';
import type { OperationContext } from '@/operations/operation-context';
import { readCurrentPlaintexts } from '@/operations/variables/read-plaintexts';

/** Maps each key to its plain value, or to `encrypted:` and its credential's plaintext. */
export async function readEnvironmentValues(
  { database, dependencies }: OperationContext,
  environmentId: string,
): Promise<Record<string, string>> {
  const plaintexts = await readCurrentPlaintexts(database, dependencies);
  const variables = await listVariables(database, { environmentId });
  return Object.fromEntries(
    variables.map(({ key, value, credentialId }) => [
      key,
      credentialId === null ? value : `encrypted:${plaintexts.get(credentialId)}`,
    ]),
  );
}
