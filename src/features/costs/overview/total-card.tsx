import { StyleSheet, View } from 'react-native';

import type { DateRange } from '@/domain/dates/calendar-date';
import { formatDateRange } from '@/domain/dates/format-date';
import { formatMoney } from '@/domain/money/format-money';
import type { CostReport } from '@/domain/spend/cost-report';
import { createEmptyGroup } from '@/domain/spend/group-charges';
import { useDependencies } from '@/platform/dependencies-context';
import {
  Button,
  Card,
  Dot,
  Row,
  Section,
  spacing,
  Text,
  useColors,
  useIsLargeText,
  type ColorName,
} from '@/ui';

import { selectAmountVariant } from '../select-amount-variant';
import type { CostSelection } from './cost-selection';
import { MonthChart } from './month-chart';

interface TotalCardProps {
  report: CostReport;
  /** The dates that the totals cover: the selected month, or else the whole range. */
  range: DateRange;
  month: string | null;
  /** The currency of the chart, whose total is the headline. */
  currency: string;
  onChange: (changes: Partial<CostSelection>) => void;
}

function LegendItem({ color, text }: { color: ColorName; text: string }) {
  const colors = useColors();
  return (
    <View style={styles.legendItem}>
      <Dot color={colors[color]} />
      <Text variant="footnote" color="secondaryText" isTabular style={styles.legendText}>
        {text}
      </Text>
    </View>
  );
}

export function TotalCard({ report, range, month, currency, onChange }: TotalCardProps) {
  const { locale } = useDependencies().localization;
  const isLargeText = useIsLargeText();
  const total = report.totals.find(({ key }) => key === currency) ?? createEmptyGroup(currency);
  const otherTotals = report.totals.filter(({ key }) => key !== currency);
  const formatAmount = (amountMinor: number, code = currency) =>
    formatMoney(amountMinor, code, locale);
  const totalText = formatAmount(total.totalMinor);

  return (
    <>
      <Card isPadded>
        <View style={styles.summary}>
          <Text variant="footnote" color="secondaryText">
            {formatDateRange(range, locale)}
          </Text>
          <Text
            aria-label={`Total: ${totalText}`}
            variant={selectAmountVariant(totalText, isLargeText, 'largeTitle')}
            isTabular
          >
            {totalText}
          </Text>
          <View style={styles.legend}>
            <LegendItem color="accent" text={`${formatAmount(total.paidMinor)} paid`} />
            <LegendItem
              color="accentMuted"
              text={`${formatAmount(total.estimatedMinor)} estimated`}
            />
          </View>
        </View>
        {report.currency === null ? (
          <Text variant="callout" color="secondaryText">
            No charges in this range. Choose another range or filter.
          </Text>
        ) : (
          <MonthChart
            months={report.months}
            currency={currency}
            selectedMonth={month}
            onSelectMonth={(nextMonth) => onChange({ month: nextMonth })}
          />
        )}
        {month !== null && (
          <Button
            label="Show all months"
            variant="tonal"
            isCompact
            onPress={() => onChange({ month: null })}
          />
        )}
      </Card>
      {otherTotals.length > 0 && (
        <Section
          footer={`The chart and breakdown show ${currency}. Tap another currency to switch.`}
        >
          {otherTotals.map(({ key, totalMinor, paidMinor, estimatedMinor }) => (
            <Row
              key={key}
              title={`Total in ${key}`}
              subtitle={`${formatAmount(paidMinor, key)} paid · ${formatAmount(estimatedMinor, key)} estimated`}
              value={formatAmount(totalMinor, key)}
              onPress={() => onChange({ chartCurrency: key })}
            />
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xxs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  legendText: { flexShrink: 1 },
  legendItem: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
  },
});
