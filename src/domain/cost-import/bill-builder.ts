import { createAmountSum, createAmountSummer } from './amount-sums';
import { BillError, createRowError, quoteCell, type Bill, type BillOptions } from './bill';
import { createPeriodIndex, type ChargePeriod } from './charge-periods';
import type { BillLayout } from './find-bill-layout';
import { sumByMonth } from './monthly-totals';
import type { BillRow } from './read-bill-row';
import { resolveCurrency, type ResolvedCurrency } from './resolve-currency';

/** Accumulates a file's rows. It keeps one sum per period and currency, not the rows. */
export function createBillBuilder(layout: BillLayout, { defaultCurrency, locale }: BillOptions) {
  const periodIndex = createPeriodIndex(layout.format);
  const amountSummer = createAmountSummer(layout, locale);
  const currenciesByKey = new Map<string, ResolvedCurrency>();
  const blankRowNumbers: number[] = [];
  let previousPeriod: ChargePeriod | null = null;
  let rowCount = 0;

  function addRow(row: BillRow): void {
    // Google Cloud can leave taxes and adjustments undated, below the usage that they apply to.
    const isUndatedCharge = row.startText === '' && layout.format.id === 'google-cloud';
    const period = isUndatedCharge ? previousPeriod : periodIndex.findOrCreatePeriod(row);
    if (!row.amount) {
      if (!layout.format.hasIdleRows) blankRowNumbers.push(row.rowNumber);
      return;
    }
    if (!period) {
      throw createRowError(
        row.rowNumber,
        row.startText === ''
          ? 'the amount has no date. Add one, or remove the row if it is a total.'
          : `${quoteCell(row.startText)} isn’t a date. Write dates as YYYY-MM-DD.`,
      );
    }

    const currency = getCurrency(row);
    const sum = period.sumsByCurrency.get(currency) ?? createAmountSum();
    period.sumsByCurrency.set(currency, sum);
    amountSummer.addAmount(sum, row.amount, row);
    previousPeriod = period;
    rowCount += 1;
  }

  function getCurrency(row: BillRow): string {
    const key = `${row.currencyText}|${row.amount?.symbol}`;
    const resolved = currenciesByKey.get(key) ?? resolveCurrency(row, layout, defaultCurrency);
    currenciesByKey.set(key, resolved);
    return resolved.currency;
  }

  function buildBill(): Bill {
    if (rowCount === 0) throw new BillError('This file has no charges. Try another date range.');
    const periods = periodIndex.listPeriods().map((period) => ({
      coverage: periodIndex.getCoverage(period),
      amounts: [...period.sumsByCurrency].map(([currency, sum]) => ({
        currency,
        value: amountSummer.getValue(sum),
      })),
    }));
    return {
      formatId: layout.format.id,
      totals: sumByMonth(periods, layout.format.id),
      rowCount,
      blankRowNumbers,
      assumedCurrency:
        [...currenciesByKey.values()].find(({ isAssumed }) => isAssumed)?.currency ?? null,
    };
  }

  return { addRow, buildBill };
}
