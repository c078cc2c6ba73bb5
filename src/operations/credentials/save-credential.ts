import { z } from 'zod/v4';

import { requireRecord } from '@/db/records/read-records';
import { addCredentialValues } from '@/db/repositories/credential-values';
import { insertCredentials, updateCredentialFields } from '@/db/repositories/credentials';
import type { CredentialVersion } from '@/domain/credentials/credential-versions';
import { secretValueSchema } from '@/domain/credentials/secret-value';
import { parseInput } from '@/domain/errors';
import type { Credential, CredentialInput } from '@/domain/records/credential';
import type { EncryptedCredentialValue } from '@/domain/records/credential-value';

import type { OperationContext } from '../operation-context';
import { encryptCredentialValue } from './credential-encryption';
import { readCurrentValues, requirePlaintext } from './read-credential-values';

export type CredentialWithValue = CredentialInput & { value: string };

const valueFieldSchema = z.object({ value: secretValueSchema });

export async function createCredential(
  context: OperationContext,
  { value, ...fields }: CredentialWithValue,
): Promise<Credential> {
  const id = context.dependencies.cryptography.createUuid();
  const encryptedValue = await encryptValidValue(context, id, value);
  const [credential] = await insertCredentials(context.database, [
    { ...fields, id, encryptedValue },
  ]);
  return requireRecord('credential', credential);
}

/**
 * Saves the given fields. A `value` that differs from the current one becomes a new version, and
 * without `value` the keychain is not read. No stored ciphertext is ever overwritten.
 */
export async function updateCredential(
  context: OperationContext,
  id: string,
  { value, ...fields }: Partial<CredentialWithValue>,
): Promise<void> {
  const isNewValue = value !== undefined && !(await isCurrentValue(context, id, value));
  const encryptedValue = isNewValue ? await encryptValidValue(context, id, value) : null;
  await context.database.transaction(async (transaction) => {
    await updateCredentialFields(transaction, id, fields);
    if (encryptedValue) await addCredentialValues(transaction, [encryptedValue]);
  });
}

/** Saves the plaintext of a previous version as the current value. */
export async function restoreCredentialVersion(
  context: OperationContext,
  id: string,
  version: CredentialVersion,
): Promise<void> {
  const value = await requirePlaintext(context.dependencies, version);
  await updateCredential(context, id, { value });
}

async function isCurrentValue(context: OperationContext, id: string, value: string) {
  const current = (await readCurrentValues(context, [id])).get(id);
  return current?.ok === true && current.plaintext === value;
}

function encryptValidValue(
  { dependencies }: OperationContext,
  credentialId: string,
  value: string,
): Promise<EncryptedCredentialValue> {
  const plaintext = parseInput(valueFieldSchema, { value }).value;
  return encryptCredentialValue(dependencies, { credentialId, plaintext });
}
