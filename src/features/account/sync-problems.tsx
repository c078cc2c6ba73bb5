import { formatCount } from '@/domain/format-count';
import { RECORD_LABELS } from '@/domain/records/record-types';
import type { SyncSummary } from '@/sync/load-sync-summary';
import { Banner, Row, Section } from '@/ui';

const MAX_LISTED_COUNT = 10;

const REJECTION_REASONS = {
  invalid_records: 'The server didn’t accept this',
  quota_exceeded: 'Your account has no room for this',
};

export function SyncProblems({
  summary: { quarantinedCount, rejections },
}: {
  summary: SyncSummary;
}) {
  const unlistedCount = rejections.length - MAX_LISTED_COUNT;
  return (
    <>
      {quarantinedCount > 0 && (
        <Banner
          title="Update Stacktally"
          message={`This version can’t read ${formatCount(quarantinedCount, 'item')} from another device. Nothing is lost; an update brings everything in.`}
        />
      )}
      {rejections.length > 0 && (
        <Section
          title="Didn’t sync"
          footer="These are safe on this device. Editing one, or Sync now, sends it again."
        >
          {rejections.slice(0, MAX_LISTED_COUNT).map(({ id, type, name, code }) => (
            <Row
              key={id}
              title={name ?? 'Unnamed'}
              subtitle={`${REJECTION_REASONS[code]} ${RECORD_LABELS[type]}`}
            />
          ))}
          {unlistedCount > 0 && (
            <Row title={`And ${unlistedCount} more`} titleColor="secondaryText" />
          )}
        </Section>
      )}
    </>
  );
}
