// Rows cross between SQLite and JavaScript as JSON. Without a JIT, one native JSON.parse or
// JSON.stringify is many times faster than Drizzle's work for each value.
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { RecordType } from '@/domain/records/record-types';

import type { SqlExecutor } from '../sql-executor';
import { listDataColumns, quoteColumn } from './record-tables';

/** SQL expressions by field name. They come from the schema, never from input. */
export type FieldExpressions = Record<string, string>;

export function buildDataExpressions(type: RecordType): FieldExpressions {
  return Object.fromEntries(
    listDataColumns(type).map((column) => [column.name, buildJsonValue(type, column)]),
  );
}

function buildJsonValue(type: RecordType, column: SQLiteColumn): string {
  const name = quoteColumn(type, column.name);
  if (column.dataType === 'json') return `json(${name})`;
  return column.dataType === 'boolean' ? buildJsonBoolean(name) : name;
}

export function buildJsonBoolean(condition: string): string {
  return `json(iif(${condition}, 'true', 'false'))`;
}

export function buildJsonObject(fields: FieldExpressions): string {
  const pairs = Object.entries(fields).map(([field, expression]) => `'${field}', ${expression}`);
  return `json_object(${pairs.join(', ')})`;
}

/** Runs a query whose single value is a JSON array. */
export async function queryJsonArray<Item>(executor: SqlExecutor, query: SQL): Promise<Item[]> {
  const [row] = await executor.orm.values<[string]>(query);
  return JSON.parse(row?.[0] ?? '[]') as Item[];
}

/** Like Drizzle's `inArray`, with one parameter however many `values` there are. */
export function isAnyOf(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
