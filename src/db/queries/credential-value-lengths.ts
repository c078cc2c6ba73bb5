import { sql } from 'drizzle-orm';

import { queryJsonArray } from '../records/json-sql';
import { isVisible } from '../records/read-records';
import { credentialValues } from '../schema';
import type { SqlExecutor } from '../sql-executor';

/**
 * Lists the credentials with a version whose base64 ciphertext has the length that one of
 * `byteCounts` gives. GCM adds no padding, so no other credential can hold such a plaintext.
 */
export function listCredentialIdsByValueSize(
  executor: SqlExecutor,
  byteCounts: readonly number[],
): Promise<string[]> {
  const base64Lengths = JSON.stringify(byteCounts.map((byteCount) => 4 * Math.ceil(byteCount / 3)));
  const { credentialId, cipherText } = credentialValues;
  return queryJsonArray(
    executor,
    sql`select json_group_array(distinct ${credentialId}) from ${credentialValues}
      where ${isVisible('credentialValue')}
      and length(${cipherText}) in (select value from json_each(${base64Lengths}))`,
  );
}
