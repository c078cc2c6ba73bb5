import { getLastCoveredDay, type ImportRow } from '@/domain/cost-import/preview-import';
import { formatDate } from '@/domain/dates/format-date';
import { useCostFormatters } from '@/features/costs/use-cost-formatters';
import { useDependencies } from '@/platform/dependencies-context';
import { Row, SystemIcon, Text } from '@/ui';

type CostFormatters = ReturnType<typeof useCostFormatters>;

interface MonthRowProps {
  row: ImportRow;
  today: string;
  isSelected: boolean;
  /** Undefined until a service is chosen. */
  onToggle: (() => void) | undefined;
}

export function MonthRow({ row, today, isSelected, onToggle }: MonthRowProps) {
  const { locale } = useDependencies().localization;
  const formatters = useCostFormatters(today);
  const { total, conflict } = row;
  const title = formatDate(total.coverage.start, locale, 'monthYear');
  const amount = formatters.formatAmount(total);

  if (total.amountMinor < 0) {
    return (
      <Row
        title={title}
        titleColor="secondaryText"
        subtitle="Skipped: credits exceed charges"
        trailing={onToggle && <SystemIcon name="remove" color="outline" />}
        value={amount}
      />
    );
  }

  const formatDay = (date: string) => formatDate(date, locale, 'monthDay');
  const days = new Set([total.coverage.start, getLastCoveredDay(total, today)]);
  const effects = isSelected ? listEffects(row, formatters) : [];
  return (
    <Row
      title={title}
      subtitle={
        <>
          <Text variant="footnote" color="secondaryText">
            {[[...days].map(formatDay).join(' – '), ...effects].join('\n')}
          </Text>
          {conflict && (
            <Text variant="footnote" color="warning">
              {describeConflict(conflict, formatters)}
            </Text>
          )}
        </>
      }
      value={amount}
      valueColor={isSelected ? 'text' : 'secondaryText'}
      isSelected={onToggle && isSelected}
      onPress={onToggle}
    />
  );
}

function listEffects(row: ImportRow, { formatAmount, formatDay }: CostFormatters): string[] {
  const { payment, savedPayment, estimate } = row;
  const effects: string[] = [];
  if (savedPayment) {
    const isSameAmount = savedPayment.amountMinor === payment.amountMinor;
    effects.push(
      isSameAmount ? 'Already imported' : `Replaces the saved ${formatAmount(savedPayment)}`,
    );
  }
  if (estimate) effects.push(`Pays the ${formatDay(estimate.date)} estimate`);
  return effects;
}

function describeConflict(
  { type, payment }: NonNullable<ImportRow['conflict']>,
  { formatAmount, formatDay }: CostFormatters,
): string {
  switch (type) {
    case 'lowerTotal':
      return `Less than the ${formatAmount(payment)} you imported before`;
    case 'reassigned':
      return 'You moved the earlier import to another service or currency';
    case 'alreadyPaid':
      return `You already logged ${formatAmount(payment)} on ${formatDay(payment.paidOn)}`;
  }
}
