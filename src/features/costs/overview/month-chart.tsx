import { useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatDate, type DateStyle } from '@/domain/dates/format-date';
import { getCurrencyExponent } from '@/domain/money/currencies';
import { formatMoney, formatWholeMoney } from '@/domain/money/format-money';
import type { ChargeGroup } from '@/domain/spend/group-charges';
import { useDependencies } from '@/platform/dependencies-context';
import { IconButton, opacities, playSelectionHaptic, spacing, Text, useColors } from '@/ui';

import { computeTickMinor } from './chart-scale';
import { MonthBars, PLOT_HEIGHT } from './month-bars';

const MONTHS_PER_PAGE = 12;
const LABEL_WIDTH = 30;

interface MonthChartProps {
  months: readonly ChargeGroup[];
  currency: string;
  selectedMonth: string | null;
  onSelectMonth: (month: string | null) => void;
}

/** Shows 12 months at a time, starting with the latest. */
export function MonthChart({ months, currency, selectedMonth, onSelectMonth }: MonthChartProps) {
  const { locale } = useDependencies().localization;
  const { fontScale } = useWindowDimensions();
  const colors = useColors();
  const [plotWidth, setPlotWidth] = useState(0);
  const [requestedPageIndex, setPageIndex] = useState(0);

  const lastPageIndex = Math.ceil(months.length / MONTHS_PER_PAGE) - 1;
  const pageIndex = Math.min(requestedPageIndex, lastPageIndex);
  const pageEnd = Math.max(MONTHS_PER_PAGE, months.length - pageIndex * MONTHS_PER_PAGE);
  const visibleMonths = months.slice(pageEnd - MONTHS_PER_PAGE, pageEnd);
  const maxTotalMinor = Math.max(...visibleMonths.map(({ totalMinor }) => totalMinor));
  const tickMinor = computeTickMinor(maxTotalMinor, getCurrencyExponent(currency));
  const labelInterval = Math.ceil(
    (LABEL_WIDTH * fontScale * visibleMonths.length) / (plotWidth || 1),
  );
  const formatMonth = (month: ChargeGroup | undefined, style: DateStyle) =>
    month && formatDate(`${month.key}-01`, locale, style);

  function describeMonth(month: ChargeGroup): string {
    const total = formatMoney(month.totalMinor, currency, locale);
    const estimated = formatMoney(month.estimatedMinor, currency, locale);
    return `${formatMonth(month, 'monthYear')}: ${total}, of which ${estimated} estimated`;
  }

  function toggleMonth(month: string) {
    playSelectionHaptic();
    onSelectMonth(month === selectedMonth ? null : month);
  }

  return (
    <View>
      <View style={styles.chart}>
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
        >
          <View aria-hidden style={StyleSheet.absoluteFill}>
            {plotWidth > 0 && (
              <MonthBars
                months={visibleMonths}
                maxMinor={tickMinor * 2}
                width={plotWidth}
                selectedMonth={selectedMonth}
              />
            )}
          </View>
          {visibleMonths.map((month, index) => (
            <Pressable
              key={month.key}
              role="checkbox"
              aria-label={describeMonth(month)}
              aria-checked={month.key === selectedMonth}
              onPress={() => toggleMonth(month.key)}
              style={({ pressed }) => [
                styles.slot,
                pressed && { backgroundColor: colors.fill, opacity: opacities.disabled },
              ]}
            >
              <View style={styles.monthLabel}>
                <Text
                  variant="caption"
                  color={month.key === selectedMonth ? 'text' : 'secondaryText'}
                  isCentered
                  numberOfLines={1}
                >
                  {(visibleMonths.length - 1 - index) % labelInterval === 0 &&
                    formatMonth(month, 'month')}
                </Text>
              </View>
            </Pressable>
          ))}
        </View>
        <View aria-hidden style={styles.axis}>
          {[tickMinor * 2, tickMinor].map((amountMinor) => (
            <View key={amountMinor} style={styles.tick}>
              <Text variant="caption" color="secondaryText" isTabular>
                {formatWholeMoney(amountMinor, currency, locale)}
              </Text>
            </View>
          ))}
        </View>
      </View>
      {lastPageIndex > 0 && (
        <View style={styles.pager}>
          <IconButton
            label="Earlier months"
            icon="chevronLeft"
            isDisabled={pageIndex === lastPageIndex}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
          <Text variant="footnote" color="secondaryText" isCentered style={styles.pageLabel}>
            {formatMonth(visibleMonths[0], 'shortMonthYear')} –{' '}
            {formatMonth(visibleMonths.at(-1), 'shortMonthYear')}
          </Text>
          <IconButton
            label="Later months"
            icon="chevronRight"
            isDisabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.md },
  plot: { flex: 1, flexDirection: 'row' },
  slot: { flex: 1, paddingTop: PLOT_HEIGHT + spacing.xs },
  // A label may be wider than its slot; its neighbors are then left blank.
  monthLabel: { marginHorizontal: -spacing.xl, pointerEvents: 'none' },
  // Each tick is centered on its gridline.
  axis: { marginTop: -PLOT_HEIGHT / 4 },
  tick: { height: PLOT_HEIGHT / 2, justifyContent: 'center' },
  pager: { flexDirection: 'row', alignItems: 'center', marginBottom: -spacing.sm },
  pageLabel: { flex: 1 },
});
