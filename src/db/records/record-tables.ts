import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { RECORD_SCHEMAS, type RecordType } from '@/domain/records/record-types';

import * as schema from '../schema';

export const RECORD_TABLES = {
  project: schema.projects,
  catalogService: schema.catalogServices,
  projectService: schema.projectServices,
  environment: schema.environments,
  envGroup: schema.envGroups,
  credential: schema.credentials,
  credentialValue: schema.credentialValues,
  variable: schema.variables,
  instance: schema.instances,
  connection: schema.connections,
  plan: schema.plans,
  payment: schema.payments,
} satisfies Record<RecordType, unknown>;

/** The columns that hold a record's content, as opposed to its sync metadata. */
export function listDataColumns(type: RecordType): SQLiteColumn[] {
  const columns: SQLiteColumn[] = Object.values(getTableColumns(RECORD_TABLES[type]));
  return columns.filter(({ name }) => name in RECORD_SCHEMAS[type].shape);
}

export function quoteTable(type: RecordType): string {
  return `"${getTableName(RECORD_TABLES[type])}"`;
}

export function quoteColumn(type: RecordType, columnName: string): string {
  return `${quoteTable(type)}."${columnName}"`;
}
