import { getLaterDate } from '../dates/calendar-date';
import { createAmountSum, createAmountSummer, type AmountSum } from './amount-sums';
import { BillError, createRowError, quoteCell, type Bill, type BillOptions } from './bill';
import { createPeriodIndex } from './charge-periods';
import type { BillLayout } from './find-bill-layout';
import { sumByMonth, type PeriodAmounts } from './monthly-totals';
import type { BillRow } from './read-bill-row';
import { resolveCurrency, type ResolvedCurrency } from './resolve-currency';

/** Accumulates a file's rows. It keeps one sum per period and currency, not the rows. */
export function createBillBuilder(layout: BillLayout, { defaultCurrency, locale }: BillOptions) {
  const periodIndex = createPeriodIndex(layout.format);
  const amountSummer = createAmountSummer(layout, locale);
  const currenciesByKey = new Map<string, ResolvedCurrency>();
  const blankRowNumbers: number[] = [];
  const undatedSums = new Map<string, AmountSum>();
  let firstUndatedRow: BillRow | undefined;
  let rowCount = 0;

  function addRow(row: BillRow): void {
    // Google Cloud can leave taxes and adjustments undated.
    const isUndatedCharge = row.startText === '' && layout.format.id === 'google-cloud';
    const sums = isUndatedCharge
      ? undatedSums
      : periodIndex.findOrCreatePeriod(row)?.sumsByCurrency;
    if (!row.amount) {
      if (!layout.format.hasIdleRows) blankRowNumbers.push(row.rowNumber);
      return;
    }
    if (!sums) throw createDateError(row);
    if (isUndatedCharge) firstUndatedRow ??= row;

    const currency = getCurrency(row);
    const sum = sums.get(currency) ?? createAmountSum();
    sums.set(currency, sum);
    amountSummer.addAmount(sum, row.amount, row);
    rowCount += 1;
  }

  function getCurrency(row: BillRow): string {
    const key = `${row.currencyText}|${row.amount?.symbol}`;
    const resolved = currenciesByKey.get(key) ?? resolveCurrency(row, layout, defaultCurrency);
    currenciesByKey.set(key, resolved);
    return resolved.currency;
  }

  function listAmounts(sums: Map<string, AmountSum>): PeriodAmounts['amounts'] {
    return [...sums].map(([currency, sum]) => ({ currency, value: amountSummer.getValue(sum) }));
  }

  /** Undated charges belong to the invoice's month. An earlier month holds only late usage. */
  function listUndatedPeriods(datedPeriods: readonly PeriodAmounts[]): PeriodAmounts[] {
    if (!firstUndatedRow) return [];
    if (datedPeriods.length === 0) throw createDateError(firstUndatedRow);
    const date = datedPeriods.map(({ coverage }) => coverage.start).reduce(getLaterDate);
    return [{ coverage: { start: date, end: date }, amounts: listAmounts(undatedSums) }];
  }

  function buildBill(): Bill {
    if (rowCount === 0) throw new BillError('This file has no charges. Try another date range.');
    const periods = periodIndex.listPeriods().map((period) => ({
      coverage: periodIndex.getCoverage(period),
      amounts: listAmounts(period.sumsByCurrency),
    }));
    return {
      formatId: layout.format.id,
      totals: sumByMonth([...periods, ...listUndatedPeriods(periods)], layout.format.id),
      rowCount,
      blankRowNumbers,
      assumedCurrency:
        [...currenciesByKey.values()].find(({ isAssumed }) => isAssumed)?.currency ?? null,
    };
  }

  return { addRow, buildBill };
}

function createDateError({ rowNumber, startText }: BillRow): BillError {
  return createRowError(
    rowNumber,
    startText === ''
      ? 'the amount has no date. Add one, or remove the row if it is a total.'
      : `${quoteCell(startText)} isn’t a date. Write dates as YYYY-MM-DD.`,
  );
}
