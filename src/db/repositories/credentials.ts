import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Credential, CredentialInput } from '@/domain/records/credential';
import type { EncryptedValue } from '@/domain/records/credential-value';

import { deleteRecords } from '../records/delete-records';
import { listRecords, matchIfDefined } from '../records/read-records';
import { createRecords, updateRecord } from '../records/write-records';
import { credentials } from '../schema';
import type { SqlExecutor } from '../sql-executor';
import { addCredentialValues } from './credential-values';
import { assertWithinFreeTier } from './free-tier';

export interface CredentialFilter {
  projectId?: string;
  projectServiceId?: string;
}

/** The caller chooses `id`, because it is the additional data of the encryption. */
export interface NewCredential extends CredentialInput {
  id: string;
  encryptedValue: EncryptedValue;
}

// A new value moves the Updated date without writing the credential's row, which would make a
// rotation compete with a rename on another device.
const COMPUTED_FIELDS = {
  updatedAt: `max("credentials"."updatedAt", coalesce((
    select max("version") from "credentialValues" where "credentialId" = "credentials"."id"), 0))`,
};

export function listCredentials(
  executor: SqlExecutor,
  filter: CredentialFilter = {},
): Promise<Credential[]> {
  return queryCredentials(
    executor,
    and(
      matchIfDefined(credentials.projectId, filter.projectId),
      matchIfDefined(credentials.projectServiceId, filter.projectServiceId),
    ),
  );
}

export async function findCredential(
  executor: SqlExecutor,
  id: string,
): Promise<Credential | null> {
  const [credential] = await queryCredentials(executor, eq(credentials.id, id));
  return credential ?? null;
}

/** Saves each credential with its first value. */
export function insertCredentials(
  executor: SqlExecutor,
  inputs: readonly NewCredential[],
): Promise<Credential[]> {
  return executor.transaction(async (transaction) => {
    await assertWithinFreeTier(transaction, 'credentials', inputs.length);
    const createdAt = transaction.clock.now();
    const records = await createRecords(
      transaction,
      'credential',
      inputs.map((input) => ({ ...input, createdAt })),
    );
    await addCredentialValues(
      transaction,
      inputs.map(({ id, encryptedValue }) => ({ credentialId: id, ...encryptedValue })),
    );
    return records;
  });
}

/** Never touches the credential's values. */
export async function updateCredentialFields(
  executor: SqlExecutor,
  id: string,
  changes: Partial<CredentialInput>,
): Promise<void> {
  await updateRecord(executor, 'credential', id, changes);
}

/** Deletes its values. Variables that use it stay, with `hasMissingCredential`. */
export function deleteCredential(executor: SqlExecutor, id: string): Promise<void> {
  return deleteRecords(executor, 'credential', [id]);
}

function queryCredentials(executor: SqlExecutor, where: SQL | undefined): Promise<Credential[]> {
  return listRecords(executor, 'credential', {
    where,
    orderBy: sql`${credentials.name} collate nocase`,
    computedFields: COMPUTED_FIELDS,
  });
}
