import { addPendingLogos } from '@/db/repositories/pending-logos';
import { listQueuedRecords, markPushed, markRejected } from '@/db/repositories/push-queue';
import type { VersionedRecord } from '@/domain/records/versioned-record';

import { hasStatus } from './api-error';
import { uploadPendingLogos } from './sync-logos';
import { commitUnlessAborted, type AuthorizedRun } from './sync-run';
import { toWireRecord } from './wire-records';

const MAX_BATCH_RECORD_COUNT = 500;
/** In UTF-16 code units. At 3 bytes each, a batch is still below the server's 4 MiB. */
const MAX_BATCH_LENGTH = 1_000_000;

/** Pushes batches until the queue is empty. */
export async function pushRecords(run: AuthorizedRun, generation: number): Promise<void> {
  for (;;) {
    const queuedRecords = await run.database.read((executor) =>
      listQueuedRecords(executor, MAX_BATCH_RECORD_COUNT),
    );
    if (queuedRecords.length === 0) return;
    const batch = takeBatch(queuedRecords);
    await uploadReferencedLogos(run, batch, generation);
    await pushBatch(run, batch, generation);
  }
}

function takeBatch(records: VersionedRecord[]): VersionedRecord[] {
  let length = 0;
  return records.filter((record, index) => {
    length += JSON.stringify(record).length;
    return index === 0 || length <= MAX_BATCH_LENGTH;
  });
}

async function uploadReferencedLogos(
  run: AuthorizedRun,
  batch: VersionedRecord[],
  generation: number,
) {
  const logoUris = batch.flatMap(({ data }) =>
    data && 'logoUri' in data ? (data.logoUri ?? []) : [],
  );
  if (logoUris.length === 0) return;
  await commitUnlessAborted(run, (transaction) => addPendingLogos(transaction, logoUris));
  await uploadPendingLogos(run, generation);
}

async function pushBatch(run: AuthorizedRun, batch: VersionedRecord[], generation: number) {
  try {
    await run.api.pushRecords(run, { generation, records: batch.map(toWireRecord) });
  } catch (error) {
    if (!hasStatus(error, 422)) throw error;
    // The server stored nothing. The rest of the batch stays queued for the next request.
    const rejected = (error.problem?.invalidRecords ?? []).flatMap(
      ({ index }) => batch[index] ?? [],
    );
    if (rejected.length === 0) throw error;
    const code = error.problem?.code === 'quota_exceeded' ? 'quota_exceeded' : 'invalid_records';
    return commitUnlessAborted(run, (transaction) => markRejected(transaction, rejected, code));
  }
  await commitUnlessAborted(run, (transaction) => markPushed(transaction, batch));
}
