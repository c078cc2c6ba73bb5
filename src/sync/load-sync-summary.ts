import {
  countQueuedRecords,
  listRejectedRecords,
  type RejectedRecord,
  type RejectionCode,
} from '@/db/repositories/push-queue';
import { countQuarantinedRecords } from '@/db/repositories/quarantine';
import { getSettings } from '@/db/repositories/settings';
import { findSyncState } from '@/db/repositories/sync-state';
import type { SqlExecutor } from '@/db/sql-executor';
import type { RecordType } from '@/domain/records/record-types';

interface Rejection {
  id: string;
  type: RecordType;
  /** Null for a tombstone and for a record that has no name. */
  name: string | null;
  code: RejectionCode;
}

export interface SyncSummary {
  isEnabled: boolean;
  email: string | null;
  lastSyncedAt: number | null;
  queuedCount: number;
  quarantinedCount: number;
  rejections: Rejection[];
}

export async function loadSyncSummary(executor: SqlExecutor): Promise<SyncSummary> {
  const state = await findSyncState(executor);
  return {
    isEnabled: (await getSettings(executor)).syncEnabled,
    email: state?.email ?? null,
    lastSyncedAt: state?.lastSyncedAt ?? null,
    // Without an account every row is pending, and counting them after each save would be wasted.
    queuedCount: state ? await countQueuedRecords(executor) : 0,
    quarantinedCount: await countQuarantinedRecords(executor),
    rejections: (await listRejectedRecords(executor)).map(toRejection),
  };
}

function toRejection({ id, type, code, data }: RejectedRecord): Rejection {
  if (data && 'key' in data) return { id, type, code, name: data.key };
  return { id, type, code, name: data && 'name' in data && data.name !== '' ? data.name : null };
}
