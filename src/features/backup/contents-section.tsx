import type { RecordCounts } from '@/domain/backup/backup-contents';
import { formatCount } from '@/domain/format-count';
import { RECORD_LABELS, type RecordType } from '@/domain/records/record-types';
import { Row, Section, type IconName, type TileColor } from '@/ui';

interface ContentRow {
  icon: IconName;
  color: TileColor;
  /** The row's title counts `type`, and its subtitle counts `detailTypes`. */
  type: RecordType;
  detailTypes: RecordType[];
}

const CONTENT_ROWS: ContentRow[] = [
  { icon: 'layers', color: 'indigo', type: 'project', detailTypes: ['projectService', 'instance'] },
  { icon: 'code', color: 'blue', type: 'variable', detailTypes: ['environment'] },
  { icon: 'key', color: 'amber', type: 'credential', detailTypes: [] },
  { icon: 'chart', color: 'green', type: 'payment', detailTypes: ['plan'] },
];

interface ContentsSectionProps {
  recordCounts: RecordCounts;
  footer?: string;
}

export function ContentsSection({ recordCounts, footer }: ContentsSectionProps) {
  const formatType = (type: RecordType) =>
    formatCount(recordCounts[type] ?? 0, RECORD_LABELS[type]);
  return (
    <Section title="In this backup" footer={footer}>
      {CONTENT_ROWS.map(({ icon, color, type, detailTypes }) => (
        <Row
          key={type}
          icon={icon}
          iconColor={color}
          title={formatType(type)}
          subtitle={detailTypes
            .filter((detailType) => recordCounts[detailType])
            .map(formatType)
            .join(' · ')}
        />
      ))}
    </Section>
  );
}
