import { sql } from 'drizzle-orm';

import type { Variable } from '@/domain/records/variable';

import { buildJsonObject, queryJsonArray } from '../records/json-sql';
import { isVisible } from '../records/read-records';
import { quoteColumn } from '../records/record-tables';
import { variables } from '../schema';
import type { SqlExecutor } from '../sql-executor';

const FIELDS = ['id', 'key', 'envGroupId', 'projectServiceId', 'credentialId'] as const;

/** `projectServiceId` and `credentialId` are as stored, so their records may be deleted. */
export type VariableKey = Pick<Variable, (typeof FIELDS)[number]>;

/** Lists every variable, oldest first, without reading its value. */
export function listVariableKeys(executor: SqlExecutor): Promise<VariableKey[]> {
  const columns = Object.fromEntries(
    FIELDS.map((field) => [field, quoteColumn('variable', field)]),
  );
  const record = sql.raw(buildJsonObject(columns));
  return queryJsonArray(
    executor,
    sql`select json_group_array(${record} order by rowid) from ${variables} where ${isVisible('variable')}`,
  );
}
