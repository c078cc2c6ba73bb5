import type { RestoreCounts } from '@/operations/backup/restore-backup';
import { Row, Section } from '@/ui';

const TITLES_BY_COUNT: Record<keyof RestoreCounts, string> = {
  addedCount: 'New to this device',
  updatedCount: 'Newer in the backup',
  undeletedCount: 'Deleted here, brought back',
  reencryptedCount: 'Secrets encrypted for this device',
  keptCount: 'Already here, kept as is',
};

export function hasChanges(counts: RestoreCounts): boolean {
  const { addedCount, updatedCount, undeletedCount, reencryptedCount } = counts;
  return addedCount + updatedCount + undeletedCount + reencryptedCount > 0;
}

interface ChangesSectionProps {
  title: string;
  counts: RestoreCounts;
  footer?: string;
}

export function ChangesSection({ title, counts, footer }: ChangesSectionProps) {
  const countNames = Object.keys(TITLES_BY_COUNT) as (keyof RestoreCounts)[];
  return (
    <Section title={title} footer={footer}>
      {countNames
        .filter((name) => counts[name] > 0)
        .map((name) => (
          <Row key={name} title={TITLES_BY_COUNT[name]} value={String(counts[name])} />
        ))}
    </Section>
  );
}
