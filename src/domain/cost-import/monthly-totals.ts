import Big from 'big.js';

import { compareStrings } from '../compare-strings';
import {
  clampToMonth,
  getEarlierDate,
  getLaterDate,
  getMonth,
  MAX_CALENDAR_DATE,
  type DateRange,
} from '../dates/calendar-date';
import { groupBy } from '../group-by';
import { getCurrencyExponent, MAX_AMOUNT_MINOR } from '../money/currencies';
import { BillError, type MonthlyTotal } from './bill';
import type { BillFormatId } from './bill-formats';

export interface PeriodAmounts {
  /** Lies inside one month. */
  coverage: DateRange;
  amounts: { currency: string; value: Big }[];
}

/** Sums `periods` by month and currency, and rounds each sum once. */
export function sumByMonth(periods: readonly PeriodAmounts[], formatId: BillFormatId) {
  const sortedPeriods = [...periods].sort((first, second) =>
    compareStrings(first.coverage.start, second.coverage.start),
  );
  const periodsByMonth = groupBy(sortedPeriods, ({ coverage }) => getMonth(coverage.start));
  const hasMonthlyRows = formatId === 'aws' && isMonthlyReport(sortedPeriods);

  return [...periodsByMonth].flatMap(([month, monthPeriods]): MonthlyTotal[] => {
    const range = monthPeriods.map(({ coverage }) => coverage).reduce(joinRanges);
    const coverage = hasMonthlyRows
      ? clampToMonth({ ...range, end: MAX_CALENDAR_DATE }, month)
      : range;

    const sums = new Map<string, Big>();
    for (const { currency, value } of monthPeriods.flatMap(({ amounts }) => amounts)) {
      sums.set(currency, value.plus(sums.get(currency) ?? 0));
    }
    return [...sums]
      .sort(([first], [second]) => compareStrings(first, second))
      .map(([currency, sum]) => ({
        month,
        currency,
        amountMinor: roundToMinor(sum, currency, month),
        coverage,
      }));
  });
}

/** Cost Explorer dates a month by its first day, or by the report's start in the first month. */
function isMonthlyReport(sortedPeriods: readonly PeriodAmounts[]): boolean {
  const laterPeriods = sortedPeriods.length > 1 ? sortedPeriods.slice(1) : sortedPeriods;
  return laterPeriods.every(({ coverage }) => coverage.start.endsWith('-01'));
}

function joinRanges(first: DateRange, second: DateRange): DateRange {
  return {
    start: getEarlierDate(first.start, second.start),
    end: getLaterDate(first.end, second.end),
  };
}

function roundToMinor(sum: Big, currency: string, month: string): number {
  const amountMinor = sum.times(10 ** getCurrencyExponent(currency)).round(0, Big.roundHalfUp);
  if (amountMinor.abs().gt(MAX_AMOUNT_MINOR)) {
    throw new BillError(`The ${currency} total for ${month} is too large. Check its amounts.`);
  }
  // A tiny credit rounds to -0.
  return amountMinor.eq(0) ? 0 : amountMinor.toNumber();
}
