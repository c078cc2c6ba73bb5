import { createAmountError, createRowError, quoteCell } from './bill';
import type { BillLayout } from './find-bill-layout';
import { parseBillAmount, type AmountReadings } from './parse-bill-amount';

/** FOCUS writes NULL, and a spreadsheet's accounting format writes zero as a dash. */
const EMPTY_PATTERN = /^(null|[$€£]?\s*[-–—]\s*[$€£]?)$/i;
const SUMMARY_PATTERN = /\b(sub)?totals?\b|^\s*(sum|rounding error):?\s*$/i;
const TOTAL_LABEL_PATTERN = /^\s*(sub|grand )?total:?\s*$/i;

export interface BillRow {
  rowNumber: number;
  startText: string;
  endText: string;
  currencyText: string;
  amountText: string;
  /** Null for an empty cell, such as an idle day's. */
  amount: AmountReadings | null;
}

/** Returns null for a row that is no charge: an empty row, a remark, a header or a total. */
export function readBillRow(
  cells: readonly string[],
  rowNumber: number,
  layout: BillLayout,
): BillRow | null {
  const startText = readCell(cells, layout.dateIndex);
  const amountText = readCell(cells, layout.amountIndex);
  const hasDate = /\d/.test(startText) && !SUMMARY_PATTERN.test(startText);
  // A spreadsheet's error, such as #REF!, stands for a number.
  const hasNumber = /[\d#]/.test(amountText);
  if (!hasDate && (!hasNumber || isSummaryRow(cells, layout))) return null;

  if (hasExtraCells(cells, layout)) {
    throw createRowError(
      rowNumber,
      `it has more cells than the header. Put quotation marks around any value that contains ${quoteCell(layout.delimiter)}.`,
    );
  }
  if (layout.format.id === 'spreadsheet' && cells.some((cell) => TOTAL_LABEL_PATTERN.test(cell))) {
    throw createRowError(rowNumber, 'a total with a date could count twice. Remove the row.');
  }

  const amount = amountText === '' ? null : parseBillAmount(amountText);
  if (amountText !== '' && !amount) throw createAmountError(rowNumber, amountText);
  return {
    rowNumber,
    startText,
    endText: readCell(cells, layout.endIndex),
    currencyText: readCell(cells, layout.currencyIndex),
    amountText,
    amount,
  };
}

function readCell(cells: readonly string[], index: number): string {
  const text = index === -1 ? '' : (cells[index]?.trim() ?? '');
  return EMPTY_PATTERN.test(text) ? '' : text;
}

function isSummaryRow(cells: readonly string[], layout: BillLayout): boolean {
  const rowType = readCell(cells, layout.rowTypeIndex);
  return (rowType ? [rowType] : cells).some((cell) => SUMMARY_PATTERN.test(cell));
}

/** Empty trailing cells are accepted, unless an unquoted 12,50 may have pushed them there. */
function hasExtraCells(cells: readonly string[], layout: BillLayout): boolean {
  const { header, amountIndex, delimiter } = layout;
  if (cells.length <= header.length) return false;
  const amountWithNextCell = cells.slice(amountIndex, amountIndex + 2).join(delimiter);
  return (
    cells.slice(header.length).some((cell) => cell.trim() !== '') ||
    /^[^.]*\d,\d[\d.]*$/.test(amountWithNextCell)
  );
}
