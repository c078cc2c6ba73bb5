import { summarizeDeletion } from '@/db/records/delete-records';
import type { SqlExecutor } from '@/db/sql-executor';
import { formatRecordCounts } from '@/domain/records/format-record-counts';
import type { RecordType } from '@/domain/records/record-types';

/** Groups and connections are omitted, since their variables and instances imply them. */
const NAMED_TYPES: RecordType[] = [
  'projectService',
  'environment',
  'variable',
  'instance',
  'plan',
  'payment',
  'credential',
];

/** Tells the user which records a deletion cascades to, and which it only unlinks. */
export async function describeDeletion(
  executor: SqlExecutor,
  type: 'project' | 'projectService',
  id: string,
): Promise<string> {
  const { deletedCounts, unlinkedCounts } = await summarizeDeletion(executor, type, id);
  const deleted = formatRecordCounts(deletedCounts, NAMED_TYPES);
  const unlinked = formatRecordCounts(unlinkedCounts, NAMED_TYPES);
  return [
    deleted && `This also deletes ${deleted}.`,
    unlinked && `${unlinked} will be kept and unlinked.`,
    'You can’t undo this.',
  ]
    .filter(Boolean)
    .join(' ');
}
