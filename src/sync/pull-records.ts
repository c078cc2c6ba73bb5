import { z } from 'zod/v4';

import { deleteOrphanedRecords } from '@/db/records/delete-records';
import { mergeRecords } from '@/db/records/merge-records';
import {
  deleteQuarantinedRecords,
  listQuarantinedRecords,
  quarantineRecord,
} from '@/db/repositories/quarantine';
import { updateSyncState, type SyncState } from '@/db/repositories/sync-state';
import type { SqlExecutor } from '@/db/sql-executor';
import type { VersionedRecord } from '@/domain/records/versioned-record';

import { commitUnlessAborted, type AuthorizedRun } from './sync-run';
import { parseWireRecord } from './wire-records';

/** Small enough that one page blocks the JavaScript thread for well under 50 ms. */
const PULL_PAGE_SIZE = 250;

const identifiedRecordSchema = z.object({ id: z.string() });

/** Pulls until the server has no more, and resolves to the account's generation. */
export async function pullRecords(run: AuthorizedRun, state: SyncState): Promise<number> {
  let query = { since: state.cursor, generation: state.generation ?? undefined };
  for (;;) {
    const page = await run.api.pullRecords(run, { ...query, limit: PULL_PAGE_SIZE });
    const { cursor, generation } = page;
    await commitUnlessAborted(
      run,
      async (transaction) => {
        await applyPulledRecords(transaction, page.records);
        await updateSyncState(transaction, { cursor, generation });
      },
      { postponesCompaction: true },
    );
    if (!page.hasMore) {
      await commitUnlessAborted(run, deleteOrphanedRecords);
      return generation;
    }
    query = { since: cursor, generation };
  }
}

/** Applies the quarantined records that an update of the app has made readable. */
export async function retryQuarantinedRecords(transaction: SqlExecutor): Promise<void> {
  const rows = await listQuarantinedRecords(transaction);
  const records = rows.flatMap(({ payload }) => parseWireRecord(JSON.parse(payload)) ?? []);
  await mergeReadableRecords(transaction, records);
}

async function applyPulledRecords(transaction: SqlExecutor, inputs: readonly unknown[]) {
  const records: VersionedRecord[] = [];
  for (const input of inputs) {
    const record = parseWireRecord(input);
    if (record) {
      records.push(record);
    } else {
      const id = identifiedRecordSchema.safeParse(input).data?.id ?? transaction.createUuid();
      await quarantineRecord(transaction, { id, payload: JSON.stringify(input) });
    }
  }
  await mergeReadableRecords(transaction, records);
}

async function mergeReadableRecords(transaction: SqlExecutor, records: VersionedRecord[]) {
  await mergeRecords(transaction, records, { isPending: false });
  await deleteQuarantinedRecords(
    transaction,
    records.map(({ id }) => id),
  );
}
