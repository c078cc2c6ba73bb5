import { formatCount, joinWithAnd } from '../format-count';
import { RECORD_LABELS, type RecordType } from './record-types';

/** Returns "1 plan and 2 payments" for those of `types` that have a count, or an empty string. */
export function formatRecordCounts(
  counts: Partial<Record<RecordType, number>>,
  types: readonly RecordType[],
): string {
  return joinWithAnd(
    types.flatMap((type) => (counts[type] ? formatCount(counts[type], RECORD_LABELS[type]) : [])),
  );
}
