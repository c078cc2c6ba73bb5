import { countVariablesByCredential } from '@/db/queries/variable-counts';
import { addCredentialValues } from '@/db/repositories/credential-values';
import { insertCredentials } from '@/db/repositories/credentials';
import type { SqlExecutor } from '@/db/sql-executor';
import { parseInput } from '@/domain/errors';
import type { Environment } from '@/domain/records/environment';
import { tagsSchema } from '@/domain/records/fields';
import { variableValueSchema } from '@/domain/records/variable';

import {
  encryptCredentialValues,
  type EncryptionDependencies,
} from '../credentials/credential-encryption';
import { readCurrentPlaintexts } from './read-plaintexts';

export interface SecretWrite {
  key: string;
  plaintext: string;
  projectServiceId: string | null;
  /** The credential that the variable uses now, if any. */
  credentialId: string | null;
  /** When that credential may take the new value. Otherwise a new credential holds it. */
  rotation: 'always' | 'if-unshared' | 'never';
}

/** Encrypts each plaintext into a credential, and returns the credential's ID for each write. */
export async function storeSecrets(
  transaction: SqlExecutor,
  dependencies: EncryptionDependencies,
  environment: Environment,
  writes: readonly SecretWrite[],
): Promise<Map<SecretWrite, string>> {
  const linkedIds = writes.flatMap(({ credentialId }) => credentialId ?? []);
  const currentPlaintexts = await readCurrentPlaintexts(transaction, dependencies, linkedIds);
  const variableCounts = await countVariablesByCredential(transaction, linkedIds);

  const credentialIds = new Map<SecretWrite, string>();
  const changes: { write: SecretWrite; credentialId: string; plaintext: string }[] = [];
  for (const write of writes) {
    const plaintext = parseInput(variableValueSchema, write.plaintext);
    const linkedId = write.credentialId;
    if (linkedId !== null && currentPlaintexts.get(linkedId) === plaintext) {
      credentialIds.set(write, linkedId);
      continue;
    }
    const isRotation = linkedId !== null && allowsRotation(write, variableCounts.get(linkedId));
    const credentialId = isRotation ? linkedId : transaction.createUuid();
    credentialIds.set(write, credentialId);
    changes.push({ write, credentialId, plaintext });
  }
  if (changes.length === 0) return credentialIds;

  const encryptedValues = await encryptCredentialValues(dependencies, changes);
  const writesByNewId = new Map(
    changes
      .filter(({ write, credentialId }) => credentialId !== write.credentialId)
      .map(({ write, credentialId }) => [credentialId, write]),
  );
  await insertCredentials(
    transaction,
    encryptedValues.flatMap(({ credentialId: id, ...encryptedValue }) => {
      const write = writesByNewId.get(id);
      return write ? { id, encryptedValue, ...describeCredential(write, environment) } : [];
    }),
  );
  const rotatedValues = encryptedValues.filter((value) => !writesByNewId.has(value.credentialId));
  await addCredentialValues(transaction, rotatedValues);
  return credentialIds;
}

function allowsRotation({ rotation }: SecretWrite, variableCount = 0): boolean {
  return rotation === 'always' || (rotation === 'if-unshared' && variableCount <= 1);
}

/** The tag, omitted when too long, tells apart one key's credentials in different environments. */
function describeCredential({ key, projectServiceId }: SecretWrite, environment: Environment) {
  return {
    name: key,
    projectId: environment.projectId,
    projectServiceId,
    tags: tagsSchema.safeParse([environment.name.toLowerCase()]).data,
  };
}
