import { StyleSheet, View } from 'react-native';

import type { Bill } from '@/domain/cost-import/bill';
import { BILL_FORMAT_LABELS } from '@/domain/cost-import/bill-formats';
import type { ImportRow } from '@/domain/cost-import/preview-import';
import { formatCount } from '@/domain/format-count';
import { formatTotals } from '@/domain/money/format-money';
import { sumByCurrency } from '@/domain/money/money';
import { selectAmountVariant } from '@/features/costs/select-amount-variant';
import { useDependencies } from '@/platform/dependencies-context';
import { Card, spacing, Text, useIsLargeText } from '@/ui';

import { BillFormatLogo } from './bill-format-logo';

interface BillSummaryProps {
  bill: Bill;
  fileName: string;
  selectedRows: readonly ImportRow[];
}

export function BillSummary({ bill, fileName, selectedRows }: BillSummaryProps) {
  const { locale } = useDependencies().localization;
  const isLargeText = useIsLargeText();
  const totals = selectedRows.map(({ total }) => total);
  const totalText = formatTotals(sumByCurrency(totals), locale) || 'Nothing selected';
  const monthCount = new Set(totals.map(({ month }) => month)).size;

  return (
    <Card isPadded>
      <View style={styles.source}>
        <BillFormatLogo formatId={bill.formatId} />
        <View style={styles.names}>
          <Text variant="headline">{BILL_FORMAT_LABELS[bill.formatId]}</Text>
          <Text variant="footnote" color="secondaryText" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </Text>
        </View>
      </View>
      <View>
        <Text variant={selectAmountVariant(totalText, isLargeText, 'largeTitle')} isTabular>
          {totalText}
        </Text>
        <Text variant="footnote" color="secondaryText">
          {formatCount(monthCount, 'month')} to import · {formatCount(bill.rowCount, 'row')} read
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  source: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1, gap: spacing.xxs },
});
