import { and, eq, sql } from 'drizzle-orm';

import { ValidationError } from '@/domain/errors';
import type { CredentialValue, EncryptedCredentialValue } from '@/domain/records/credential-value';
import { getNextTimestamp } from '@/domain/records/versioned-record';

import { deleteRecords } from '../records/delete-records';
import { isAnyOf } from '../records/json-sql';
import { listRecordIds, listRecords } from '../records/read-records';
import { createRecords } from '../records/write-records';
import { credentialValues } from '../schema';
import type { SqlExecutor } from '../sql-executor';

/** Lists every copy of every version, newest first. Without `credentialIds`, of all credentials. */
export function listCredentialValues(
  executor: SqlExecutor,
  credentialIds?: readonly string[],
): Promise<CredentialValue[]> {
  return listRecords(executor, 'credentialValue', {
    where: credentialIds && isAnyOf(credentialValues.credentialId, credentialIds),
    orderBy: sql`${credentialValues.version} desc, ${credentialValues.id}`,
  });
}

/** Adds each value as its credential's current version. */
export function addCredentialValues(
  executor: SqlExecutor,
  values: readonly EncryptedCredentialValue[],
): Promise<CredentialValue[]> {
  return executor.transaction(async (transaction) => {
    const credentialIds = values.map(({ credentialId }) => credentialId);
    const latestVersions = await readLatestVersions(transaction, credentialIds);
    const now = transaction.clock.now();
    const inputs = values.map(({ credentialId, keyId, cipherText, iv, authTag }) => {
      const version = getNextTimestamp(now, latestVersions.get(credentialId));
      latestVersions.set(credentialId, version);
      return { credentialId, version, keyId, cipherText, iv, authTag };
    });
    return createRecords(transaction, 'credentialValue', inputs);
  });
}

/** Deletes every copy of a previous version. Refuses the current one. */
export function deleteCredentialVersion(
  executor: SqlExecutor,
  credentialId: string,
  version: number,
): Promise<void> {
  return executor.transaction(async (transaction) => {
    const latestVersions = await readLatestVersions(transaction, [credentialId]);
    if (latestVersions.get(credentialId) === version) {
      throw new ValidationError('version', 'The current value cannot be deleted.');
    }
    const where = and(
      eq(credentialValues.credentialId, credentialId),
      eq(credentialValues.version, version),
    );
    const ids = await listRecordIds(transaction, 'credentialValue', where);
    await deleteRecords(transaction, 'credentialValue', ids);
  });
}

async function readLatestVersions(executor: SqlExecutor, credentialIds: readonly string[]) {
  const { credentialId, version } = credentialValues;
  const rows = await executor.orm.values<[string, number]>(sql`
    select ${credentialId}, max(${version}) from ${credentialValues}
    where ${isAnyOf(credentialId, credentialIds)} group by ${credentialId}`);
  return new Map(rows);
}
