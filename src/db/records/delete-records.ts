import { and, isNull, or, sql, type SQL } from 'drizzle-orm';

import {
  listRequiredParents,
  PARENT_REFERENCES,
  type ParentReference,
} from '@/domain/records/parent-references';
import { RECORD_TYPES, type RecordType } from '@/domain/records/record-types';

import { quarantinedRecords } from '../schema';
import type { SqlExecutor } from '../sql-executor';
import { isAnyOf, queryJsonArray } from './json-sql';
import { countRecords } from './read-records';
import { quoteColumn, quoteTable, RECORD_TABLES } from './record-tables';
import { writeLocalVersions } from './write-records';

type IdsByType = Map<RecordType, string[]>;

export interface DeletionSummary {
  /** The records that the deletion cascades to, by type. Types with none are absent. */
  deletedCounts: Partial<Record<RecordType, number>>;
  /** The records that stay and lose their link, such as a deleted project's credentials. */
  unlinkedCounts: Partial<Record<RecordType, number>>;
}

/** Tombstones the records and all that require them. IDs that are already deleted are ignored. */
export function deleteRecords(executor: SqlExecutor, type: RecordType, ids: readonly string[]) {
  return executor.transaction(async (transaction) => {
    for (const [deletedType, deletedIds] of await collectCascade(transaction, type, ids)) {
      await writeTombstones(transaction, deletedType, deletedIds);
    }
  });
}

/**
 * Tombstones live records whose required parent is a tombstone. A missing parent may still arrive,
 * and a record's quarantined version may have another parent.
 */
export function deleteOrphanedRecords(executor: SqlExecutor): Promise<void> {
  return executor.transaction(async (transaction) => {
    for (const type of RECORD_TYPES) {
      const conditions = listRequiredParents(type).map(({ field, parentType }) =>
        and(
          sql.raw(
            `${quoteColumn(type, field)} in (select "id" from ${quoteTable(parentType)} where "deletedAt" is not null)`,
          ),
          sql`${RECORD_TABLES[type].id} not in (select "id" from ${quarantinedRecords})`,
        ),
      );
      await writeTombstones(
        transaction,
        type,
        await listLiveIds(transaction, type, or(...conditions)),
      );
    }
  });
}

export async function summarizeDeletion(
  executor: SqlExecutor,
  type: RecordType,
  id: string,
): Promise<DeletionSummary> {
  const cascade = await collectCascade(executor, type, [id]);
  const summary: DeletionSummary = { deletedCounts: {}, unlinkedCounts: {} };
  for (const childType of RECORD_TYPES) {
    const deletedIds = cascade.get(childType) ?? [];
    if (childType !== type && deletedIds.length > 0) {
      summary.deletedCounts[childType] = deletedIds.length;
    }
    const isLinked = matchReferences(childType, PARENT_REFERENCES[childType], cascade);
    if (!isLinked) continue;
    const isKept = sql`not ${isAnyOf(RECORD_TABLES[childType].id, deletedIds)}`;
    const unlinkedCount = await countRecords(executor, childType, and(isLinked, isKept));
    if (unlinkedCount > 0) summary.unlinkedCounts[childType] = unlinkedCount;
  }
  return summary;
}

async function collectCascade(
  executor: SqlExecutor,
  rootType: RecordType,
  rootIds: readonly string[],
) {
  const cascade: IdsByType = new Map();
  for (const type of RECORD_TYPES) {
    const where =
      type === rootType
        ? isAnyOf(RECORD_TABLES[type].id, rootIds)
        : matchReferences(type, listRequiredParents(type), cascade);
    const ids = await listLiveIds(executor, type, where);
    if (ids.length > 0) cascade.set(type, ids);
  }
  return cascade;
}

/** Returns undefined when none of `references` can point to one of `parentIds`. */
function matchReferences(
  type: RecordType,
  references: readonly ParentReference[],
  parentIds: IdsByType,
) {
  return or(
    ...references.map(({ field, parentType }) => {
      const ids = parentIds.get(parentType);
      return ids && isAnyOf(sql.raw(quoteColumn(type, field)), ids);
    }),
  );
}

async function listLiveIds(executor: SqlExecutor, type: RecordType, where: SQL | undefined) {
  if (!where) return [];
  const table = RECORD_TABLES[type];
  const query = sql`select json_group_array("id") from ${table} where ${and(isNull(table.deletedAt), where)}`;
  return queryJsonArray<string>(executor, query);
}

async function writeTombstones(transaction: SqlExecutor, type: RecordType, ids: string[]) {
  await writeLocalVersions(
    transaction,
    type,
    ids.map((id) => ({ id, data: null })),
  );
}
