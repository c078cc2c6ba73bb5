import { summarizeDeletion } from '@/db/records/delete-records';
import type { SqlExecutor } from '@/db/sql-executor';
import { formatCount, joinWithAnd } from '@/domain/format-count';
import { RECORD_LABELS, type RecordType } from '@/domain/records/record-types';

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

function formatCounts(counts: Partial<Record<RecordType, number>>): string {
  return joinWithAnd(
    NAMED_TYPES.flatMap((type) =>
      counts[type] ? formatCount(counts[type], RECORD_LABELS[type]) : [],
    ),
  );
}

/** Tells the user what a deletion takes with it, and what it only unlinks. */
export async function describeDeletion(
  executor: SqlExecutor,
  type: 'project' | 'projectService',
  id: string,
): Promise<string> {
  const { deletedCounts, unlinkedCounts } = await summarizeDeletion(executor, type, id);
  const deleted = formatCounts(deletedCounts);
  const unlinked = formatCounts(unlinkedCounts);
  return [
    deleted && `This also deletes ${deleted}.`,
    unlinked && `${unlinked} will be kept and unlinked.`,
    'You can’t undo this.',
  ]
    .filter(Boolean)
    .join(' ');
}
