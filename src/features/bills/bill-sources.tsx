import { BILL_FORMAT_LABELS, type BillFormatId } from '@/domain/cost-import/bill-formats';
import { MAX_BILL_MEGABYTES } from '@/operations/bills/read-bill';
import { Hero, IconTile, Row, Section, sizes } from '@/ui';

import { BillFormatLogo } from './bill-format-logo';

const SOURCES: readonly { formatId: BillFormatId; hint: string }[] = [
  { formatId: 'aws', hint: 'A daily or monthly report' },
  { formatId: 'google-cloud', hint: 'The cost table, under Billing' },
  { formatId: 'digitalocean', hint: 'An invoice as CSV' },
  { formatId: 'openai', hint: 'The cost export, under Usage' },
  { formatId: 'github', hint: 'A usage report, under Billing' },
  { formatId: 'focus', hint: 'The open format, from any provider' },
  { formatId: 'spreadsheet', hint: 'Date, Amount and optional Currency' },
];

export function BillSources() {
  return (
    <>
      <Hero
        leading={<IconTile icon="receipt" color="teal" size={sizes.heroLogo} />}
        title="What you really paid"
        subtitle="Monthly totals from a billing CSV"
      />
      <Section
        footer={`Up to ${MAX_BILL_MEGABYTES} MB. The file is read on this device, and you see the totals before anything is saved.`}
      >
        {SOURCES.map(({ formatId, hint }) => (
          <Row
            key={formatId}
            title={BILL_FORMAT_LABELS[formatId]}
            subtitle={hint}
            leading={<BillFormatLogo formatId={formatId} />}
          />
        ))}
      </Section>
    </>
  );
}
