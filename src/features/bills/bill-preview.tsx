import { useState } from 'react';

import { useDatabase } from '@/db/database-context';
import type { Bill } from '@/domain/cost-import/bill';
import { isRowSelected } from '@/domain/cost-import/preview-import';
import { UserFacingError } from '@/domain/errors';
import { formatCount } from '@/domain/format-count';
import { listCurrencyOptions } from '@/features/costs/forms/currency-options';
import { useToday } from '@/features/costs/use-today';
import { ProjectServiceField } from '@/features/services/project-service-field';
import { importBill } from '@/operations/bills/import-bill';
import {
  Banner,
  Button,
  EditorSheet,
  GroupedList,
  PickerRow,
  Section,
  showToast,
  type SaveResult,
} from '@/ui';

import { BlankRowsNotice, OtherCurrencyNotice } from './bill-notices';
import { BillSummary } from './bill-summary';
import { MonthRow } from './month-row';
import { PlanQuestion } from './plan-question';
import { useImportPreview } from './use-import-preview';

interface BillPreviewProps {
  bill: Bill;
  fileName: string;
  /** Limits the choice of service. */
  projectId: string | undefined;
  projectServiceId: string | null;
  onChangeService: (projectServiceId: string | null) => void;
  onChangeCurrency: (currency: string) => void;
  onStartOver: () => void;
}

export function BillPreview(props: BillPreviewProps) {
  const { bill, projectServiceId } = props;
  const database = useDatabase();
  const today = useToday();
  const preview = useImportPreview(bill, projectServiceId, today);
  const { query, plan, rows, selectedRows, selection, hasService, isAnswered } = preview;
  const [isSubmitted, setIsSubmitted] = useState(false);

  async function saveBill(): Promise<SaveResult> {
    setIsSubmitted(true);
    if (projectServiceId === null || !hasService || !isAnswered) return 'keep-open';
    if (selectedRows.length === 0) throw new UserFacingError('No month is selected to import.');
    const planId = plan?.id ?? null;
    const monthCount = await importBill(database, { bill, projectServiceId, planId, selection });
    showToast(`Imported ${formatCount(monthCount, 'month')}.`);
  }

  const header = (
    <>
      <BillSummary bill={bill} fileName={props.fileName} selectedRows={selectedRows} />
      <BlankRowsNotice rowNumbers={bill.blankRowNumbers} />
      <Section
        footer={
          bill.assumedCurrency
            ? 'The file doesn’t say which currency it’s in, so check this one.'
            : undefined
        }
      >
        <ProjectServiceField
          value={projectServiceId}
          projectId={props.projectId}
          error={
            isSubmitted && !hasService ? 'Choose the service that this bill is for.' : undefined
          }
          onChange={(id) => {
            setIsSubmitted(false);
            props.onChangeService(id);
          }}
        />
        {bill.assumedCurrency && (
          <PickerRow
            label="Currency"
            options={listCurrencyOptions([bill.assumedCurrency])}
            value={bill.assumedCurrency}
            onChange={props.onChangeCurrency}
          />
        )}
      </Section>
      {query.status === 'error' && (
        <Banner
          tone="error"
          message="This service’s costs couldn’t be loaded."
          action={{ label: 'Retry', onPress: query.retry }}
        />
      )}
      {preview.plans.length > 0 && (
        <PlanQuestion
          plans={preview.plans}
          plan={plan}
          isAnswered={isAnswered}
          error={isSubmitted && !isAnswered ? 'Choose an answer.' : undefined}
          today={today}
          onAnswer={preview.answerPlanQuestion}
        />
      )}
      <OtherCurrencyNotice plans={preview.target.plans} totals={bill.totals} today={today} />
    </>
  );

  return (
    <EditorSheet
      title="Review bill"
      saveLabel="Import"
      hasList
      hasUnsavedChanges
      isSaveDisabled={query.status !== 'success'}
      onSave={saveBill}
    >
      <GroupedList
        header={header}
        sections={[
          {
            key: 'months',
            title: 'Months',
            items: rows,
            footer: 'Importing a month again updates it. It is never counted twice.',
          },
        ]}
        getKey={({ total }) => `${total.month} ${total.currency}`}
        renderItem={(row) => (
          <MonthRow
            row={row}
            today={today}
            isSelected={isRowSelected(row, selection)}
            onToggle={hasService ? () => preview.toggleRow(row) : undefined}
          />
        )}
        footer={<Button label="Choose another file" variant="plain" onPress={props.onStartOver} />}
      />
    </EditorSheet>
  );
}
