// Rows exactly as stored, tombstones included. Nothing here validates or applies the free tier.
import { and, isNull, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { indexById } from '@/domain/index-by-id';
import type { RecordVersion, VersionedRecord } from '@/domain/records/versioned-record';
import type { RecordType } from '@/domain/records/record-types';

import type { SqlExecutor } from '../sql-executor';
import { buildDataExpressions, buildJsonObject, isAnyOf, queryJsonArray } from './json-sql';
import { listDataColumns, RECORD_TABLES } from './record-tables';

const VERSION_FIELDS = { id: '"id"', updatedAt: '"updatedAt"', deviceId: '"deviceId"' };

/** Compaction rewrites the whole file, so only the deletion of a possible secret requests it. */
const SECRET_BEARING_TYPES: ReadonlySet<RecordType> = new Set(['variable', 'credentialValue']);

export function listStoredRecords<Type extends RecordType>(
  executor: SqlExecutor,
  type: Type,
  where: SQL = sql`true`,
): Promise<VersionedRecord<Type>[]> {
  const data = `iif("deletedAt" is null, ${buildJsonObject(buildDataExpressions(type))}, null)`;
  const record = buildJsonObject({ type: `'${type}'`, ...VERSION_FIELDS, data: `json(${data})` });
  return queryJsonArray(
    executor,
    sql`select json_group_array(${sql.raw(record)}) from ${RECORD_TABLES[type]} where ${where}`,
  );
}

/** Returns the stored version of each of `ids` that has a row, by ID. */
export async function readStoredVersions(
  executor: SqlExecutor,
  type: RecordType,
  ids: readonly string[],
): Promise<Map<string | null, RecordVersion>> {
  const table = RECORD_TABLES[type];
  const version = sql.raw(buildJsonObject(VERSION_FIELDS));
  const versions = await queryJsonArray<RecordVersion>(
    executor,
    sql`select json_group_array(${version}) from ${table} where ${isAnyOf(table.id, ids)}`,
  );
  return indexById(versions);
}

/** Inserts or replaces rows in one statement. A tombstone's content columns are left blank. */
export async function writeStoredRecords<Type extends RecordType>(
  executor: SqlExecutor,
  type: Type,
  records: readonly VersionedRecord<Type>[],
  { isPending }: { isPending: boolean },
): Promise<void> {
  if (records.length === 0) return;
  if (SECRET_BEARING_TYPES.has(type) && (await deletesLiveRow(executor, type, records))) {
    executor.requestCompaction();
  }
  const expressions = {
    id: "value ->> 'id'",
    updatedAt: "value ->> 'updatedAt'",
    deviceId: "value ->> 'deviceId'",
    deletedAt: "iif(value ->> 'data' is null, value ->> 'updatedAt', null)",
    isPending: isPending ? '1' : '0',
    ...Object.fromEntries(
      listDataColumns(type).map((column) => [
        column.name,
        `coalesce(value ->> '$.data.${column.name}', ${getBlankLiteral(column)})`,
      ]),
    ),
  };
  const columns = Object.keys(expressions).map((name) => `"${name}"`);
  const assignments = columns.slice(1).map((column) => `${column} = excluded.${column}`);
  // Without a where clause, SQLite would parse "on conflict" as the start of a join constraint.
  await executor.orm.run(sql`
    insert into ${RECORD_TABLES[type]} (${sql.raw(columns.join(', '))})
    select ${sql.raw(Object.values(expressions).join(', '))}
    from json_each(${JSON.stringify(records)}) where true
    on conflict ("id") do update set ${sql.raw(assignments.join(', '))}`);
}

async function deletesLiveRow(
  executor: SqlExecutor,
  type: RecordType,
  records: readonly VersionedRecord[],
) {
  const deletedIds = records.filter(({ data }) => data === null).map(({ id }) => id);
  if (deletedIds.length === 0) return false;
  const table = RECORD_TABLES[type];
  return (
    (await executor.orm.$count(
      table,
      and(isAnyOf(table.id, deletedIds), isNull(table.deletedAt)),
    )) > 0
  );
}

function getBlankLiteral(column: SQLiteColumn): string {
  if (!column.notNull) return 'null';
  if (column.dataType === 'json') return "'[]'";
  return column.dataType === 'string' ? "''" : '0';
}
