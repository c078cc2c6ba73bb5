import Big from 'big.js';

import { getDecimalSeparator } from '../money/format-money';
import { createRowError, quoteCell } from './bill';
import type { BillLayout } from './find-bill-layout';
import type { AmountReadings, DecimalSeparator } from './parse-bill-amount';
import type { BillRow } from './read-bill-row';

const ZERO = new Big(0);

/** Amounts such as 1,234 are summed under both separators until the whole file has been read. */
export interface AmountSum extends Record<DecimalSeparator, Big> {
  unambiguous: Big;
}

export function createAmountSum(): AmountSum {
  return { unambiguous: ZERO, point: ZERO, comma: ZERO };
}

/** Sums amounts, and infers the file's decimal separator from those that have one reading. */
export function createAmountSummer(layout: BillLayout, locale: string) {
  const seenSeparators = new Set<DecimalSeparator>();
  let firstAmbiguousRow: BillRow | undefined;

  function addAmount(sum: AmountSum, { point, comma }: AmountReadings, row: BillRow): void {
    if (point && comma && point !== comma) {
      firstAmbiguousRow ??= row;
      sum.point = sum.point.plus(point);
      sum.comma = sum.comma.plus(comma);
      return;
    }
    if (point !== comma) seenSeparators.add(point ? 'point' : 'comma');
    sum.unambiguous = sum.unambiguous.plus(point ?? comma ?? ZERO);
  }

  /** Call it after the last `addAmount`. Throws when the file does not determine the separator. */
  function getValue(sum: AmountSum): Big {
    if (!firstAmbiguousRow) return sum.unambiguous;
    const [separator = inferFromDelimiter(layout, locale)] = seenSeparators;
    if (separator && seenSeparators.size < 2) return sum.unambiguous.plus(sum[separator]);
    throw createRowError(
      firstAmbiguousRow.rowNumber,
      `${quoteCell(firstAmbiguousRow.amountText)} is ambiguous: it could have decimals or thousands. Write amounts like 1234.00.`,
    );
  }

  return { addAmount, getValue };
}

/** Spreadsheets save with semicolons where the comma is decimal. Providers write points. */
function inferFromDelimiter({ delimiter, format }: BillLayout, locale: string) {
  const isCommaLocale = getDecimalSeparator(locale) === ',';
  if (delimiter === ',' && (format.id !== 'spreadsheet' || !isCommaLocale)) return 'point';
  return delimiter === ';' && isCommaLocale ? 'comma' : undefined;
}
