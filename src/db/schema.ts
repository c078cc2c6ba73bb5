// Export only tables here, each under its SQL name: the database enumerates this module.
// Synced tables have no foreign keys or unique indexes, because records arrive in any order.
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { PlanPeriod, PriceChange } from '@/domain/records/plan';
import type { ProjectLink } from '@/domain/records/project';
import type { RecordType } from '@/domain/records/record-types';

const syncColumns = {
  id: text().primaryKey(),
  updatedAt: integer().notNull(),
  deviceId: text().notNull(),
  deletedAt: integer(),
  /** True until the server has this version of the row. */
  isPending: integer({ mode: 'boolean' }).notNull(),
};

function createIndexes(tableName: string, ...columns: SQLiteColumn[]) {
  return [
    index(`${tableName}_pending`)
      .on(sql`id`)
      .where(sql`isPending = 1`),
    ...columns.map((column) => index(`${tableName}_${column.name}`).on(column)),
  ];
}

export const projects = sqliteTable(
  'projects',
  {
    ...syncColumns,
    name: text().notNull(),
    description: text().notNull(),
    category: text().notNull(),
    tags: text({ mode: 'json' }).$type<string[]>().notNull(),
    logoUri: text(),
    links: text({ mode: 'json' }).$type<ProjectLink[]>().notNull(),
    templateId: text(),
    createdAt: integer().notNull(),
  },
  () => createIndexes('projects'),
);

export const catalogServices = sqliteTable(
  'catalogServices',
  {
    ...syncColumns,
    name: text().notNull(),
    category: text().notNull(),
    iconKey: text(),
    isCustom: integer({ mode: 'boolean' }).notNull(),
  },
  () => createIndexes('catalogServices'),
);

export const projectServices = sqliteTable(
  'projectServices',
  {
    ...syncColumns,
    projectId: text().notNull(),
    catalogServiceId: text().notNull(),
    notes: text().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => createIndexes('projectServices', table.projectId),
);

export const environments = sqliteTable(
  'environments',
  {
    ...syncColumns,
    projectId: text().notNull(),
    name: text().notNull(),
    order: integer().notNull(),
  },
  (table) => createIndexes('environments', table.projectId),
);

export const envGroups = sqliteTable(
  'envGroups',
  {
    ...syncColumns,
    environmentId: text().notNull(),
    name: text().notNull(),
    order: integer().notNull(),
  },
  (table) => createIndexes('envGroups', table.environmentId),
);

export const variables = sqliteTable(
  'variables',
  {
    ...syncColumns,
    envGroupId: text().notNull(),
    projectServiceId: text(),
    key: text().notNull(),
    value: text().notNull(),
    credentialId: text(),
  },
  (table) => createIndexes('variables', table.envGroupId, table.credentialId),
);

export const instances = sqliteTable(
  'instances',
  {
    ...syncColumns,
    environmentId: text().notNull(),
    projectServiceId: text(),
    name: text().notNull(),
    host: text(),
    region: text(),
  },
  (table) => createIndexes('instances', table.environmentId),
);

export const connections = sqliteTable(
  'connections',
  {
    ...syncColumns,
    fromInstanceId: text().notNull(),
    toInstanceId: text().notNull(),
    label: text(),
  },
  () => createIndexes('connections'),
);

export const credentials = sqliteTable(
  'credentials',
  {
    ...syncColumns,
    projectId: text(),
    projectServiceId: text(),
    name: text().notNull(),
    tags: text({ mode: 'json' }).$type<string[]>().notNull(),
    expiresAt: text(),
    remindDaysBefore: integer().notNull(),
    aiAccess: integer({ mode: 'boolean' }).notNull(),
    createdAt: integer().notNull(),
  },
  () => createIndexes('credentials'),
);

export const credentialValues = sqliteTable(
  'credentialValues',
  {
    ...syncColumns,
    credentialId: text().notNull(),
    version: integer().notNull(),
    keyId: text().notNull(),
    cipherText: text().notNull(),
    iv: text().notNull(),
    authTag: text().notNull(),
  },
  (table) => createIndexes('credentialValues', table.credentialId),
);

export const plans = sqliteTable(
  'plans',
  {
    ...syncColumns,
    projectServiceId: text().notNull(),
    name: text().notNull(),
    amountMinor: integer().notNull(),
    currency: text().notNull(),
    period: text().$type<PlanPeriod>().notNull(),
    startDate: text().notNull(),
    endDate: text(),
    priceChanges: text({ mode: 'json' }).$type<PriceChange[]>().notNull(),
    remindDaysBefore: integer(),
  },
  (table) => createIndexes('plans', table.projectServiceId),
);

export const payments = sqliteTable(
  'payments',
  {
    ...syncColumns,
    planId: text(),
    projectServiceId: text().notNull(),
    amountMinor: integer().notNull(),
    currency: text().notNull(),
    paidOn: text().notNull(),
    kind: text().notNull(),
    note: text().notNull(),
  },
  (table) => [
    ...createIndexes('payments', table.projectServiceId, table.planId, table.paidOn),
    index('payments_currency_updatedAt').on(table.currency, table.updatedAt),
  ],
);

/** At most one row, with `id` 1. No row means the defaults. */
export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  lockCredentials: integer({ mode: 'boolean' }).notNull(),
  aiCredentialAccessGlobal: integer({ mode: 'boolean' }).notNull(),
  syncEnabled: integer({ mode: 'boolean' }).notNull(),
  mcpEnabled: integer({ mode: 'boolean' }).notNull(),
  mcpPort: integer().notNull(),
  entitlement: text({ enum: ['free', 'pro'] }).notNull(),
});

export const mcpClients = sqliteTable('mcpClients', {
  id: text().primaryKey(),
  label: text().notNull(),
  tokenHash: text().notNull().unique(),
  pairedAt: integer().notNull(),
  lastSeenAt: integer().notNull(),
  revoked: integer({ mode: 'boolean' }).notNull(),
});

export const pairingTokens = sqliteTable('pairingTokens', {
  tokenHash: text().primaryKey(),
  expiresAt: integer().notNull(),
  used: integer({ mode: 'boolean' }).notNull(),
});

/** At most one row, with `id` 1: the account that this database syncs with. It survives sign-out. */
export const syncState = sqliteTable('syncState', {
  id: integer().primaryKey(),
  accountId: text().notNull(),
  email: text().notNull(),
  cursor: integer().notNull(),
  generation: integer(),
  lastSyncedAt: integer(),
});

/** Record versions that the server refused. An edit makes a new version, which is pushed again. */
export const rejectedRecords = sqliteTable('rejectedRecords', {
  id: text().primaryKey(),
  type: text().$type<RecordType>().notNull(),
  updatedAt: integer().notNull(),
  code: text({ enum: ['invalid_records', 'quota_exceeded'] }).notNull(),
});

/** Logos that a pushed project references and that the server may not have yet. */
export const pendingLogos = sqliteTable('pendingLogos', { logoUri: text().primaryKey() });

/** Pulled records that this version of the app cannot read. `payload` is the record's JSON. */
export const quarantinedRecords = sqliteTable('quarantinedRecords', {
  id: text().primaryKey(),
  payload: text().notNull(),
});
