import { eq, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { NotFoundError } from '@/domain/errors';
import { listRequiredParents, PARENT_REFERENCES } from '@/domain/records/parent-references';
import { RECORD_LABELS, type RecordType, type SavedRecord } from '@/domain/records/record-types';

import type { SqlExecutor } from '../sql-executor';
import {
  buildDataExpressions,
  buildJsonObject,
  queryJsonArray,
  type FieldExpressions,
} from './json-sql';
import { quoteColumn, quoteTable, RECORD_TABLES } from './record-tables';

export interface RecordQuery {
  where?: SQL;
  /** Ties, and all records by default, are in the order in which this device first saw them. */
  orderBy?: SQL;
  computedFields?: FieldExpressions;
}

function buildVisibilityCondition(type: RecordType): string {
  const parentConditions = listRequiredParents(type).map(({ field, parentType }) =>
    buildParentCondition(quoteColumn(type, field), parentType),
  );
  return [`${quoteColumn(type, 'deletedAt')} is null`, ...parentConditions].join(' and ');
}

/**
 * True when `column` holds the ID of a visible record of `parentType`. Nearly every row passes, so
 * the unary + keeps SQLite from choosing this column's index over that of the query's own filter.
 */
export function buildParentCondition(column: string, parentType: RecordType): string {
  return `+${column} in (select "id" from ${quoteTable(parentType)} where ${buildVisibilityCondition(parentType)})`;
}

/** The condition for a row that is live and has all its required parents. Every read needs it. */
export function isVisible(type: RecordType): SQL {
  return sql.raw(buildVisibilityCondition(type));
}

/** An `eq` for an optional filter: no condition when `value` is undefined. */
export function matchIfDefined(column: SQLiteColumn, value: string | undefined): SQL | undefined {
  return value === undefined ? undefined : eq(column, value);
}

/** Matches rows whose `column` references a `parentType` row that meets `condition`, if given. */
export function matchParent(
  column: SQLiteColumn,
  parentType: RecordType,
  condition: SQL | undefined,
): SQL | undefined {
  return (
    condition &&
    sql`${column} in (select "id" from ${RECORD_TABLES[parentType]} where ${condition})`
  );
}

function buildVisibleFields(type: RecordType): FieldExpressions {
  const fields = buildDataExpressions(type);
  for (const { field, parentType, isRequired } of PARENT_REFERENCES[type]) {
    const column = quoteColumn(type, field);
    if (!isRequired)
      fields[field] = `iif(${buildParentCondition(column, parentType)}, ${column}, null)`;
  }
  return { id: quoteColumn(type, 'id'), updatedAt: quoteColumn(type, 'updatedAt'), ...fields };
}

function buildVisibleSource(type: RecordType, where: SQL = sql`true`): SQL {
  return sql`from ${RECORD_TABLES[type]} where ${isVisible(type)} and (${where})`;
}

/** Lists visible records, with each missing optional parent as null. */
export function listRecords<Type extends RecordType, Computed = unknown>(
  executor: SqlExecutor,
  type: Type,
  { where, orderBy, computedFields }: RecordQuery = {},
): Promise<(SavedRecord<Type> & Computed)[]> {
  const record = sql.raw(buildJsonObject({ ...buildVisibleFields(type), ...computedFields }));
  const order = orderBy ? sql`${orderBy}, rowid` : sql`rowid`;
  // Sorting in a subquery sorts rows, which is faster than sorting their JSON in the aggregate.
  const rows = sql`select * ${buildVisibleSource(type, where)} order by ${order}`;
  return queryJsonArray(
    executor,
    sql`select json_group_array(${record}) from (${rows}) as ${RECORD_TABLES[type]}`,
  );
}

export function listRecordIds(executor: SqlExecutor, type: RecordType, where?: SQL) {
  const query = sql`select json_group_array("id") ${buildVisibleSource(type, where)}`;
  return queryJsonArray<string>(executor, query);
}

export async function countRecords(executor: SqlExecutor, type: RecordType, where?: SQL) {
  const query = sql`select count(*) ${buildVisibleSource(type, where)}`;
  const [row] = await executor.orm.values<[number]>(query);
  return row?.[0] ?? 0;
}

export async function findRecord<Type extends RecordType>(
  executor: SqlExecutor,
  type: Type,
  id: string,
): Promise<SavedRecord<Type> | null> {
  const [record] = await listRecords(executor, type, { where: eq(RECORD_TABLES[type].id, id) });
  return record ?? null;
}

/** Returns `record`, or throws a `NotFoundError` when it is missing. */
export function requireRecord<Found>(type: RecordType, record: Found | null | undefined): Found {
  if (record === null || record === undefined) throw new NotFoundError(RECORD_LABELS[type]);
  return record;
}
