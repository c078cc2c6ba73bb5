import type { DateRange } from '../dates/calendar-date';
import { UserFacingError } from '../errors';
import type { Money } from '../money/money';
import type { BillFormatId } from './bill-formats';

/** `amountMinor` is negative when credits exceed charges. */
export interface MonthlyTotal extends Money {
  month: string;
  /** The first and last day of `month` that the file covers. */
  coverage: DateRange;
}

export interface Bill {
  formatId: BillFormatId;
  /** Sorted by month, then currency. */
  totals: MonthlyTotal[];
  /** The number of rows that were summed. */
  rowCount: number;
  /** Dated rows without an amount, in a format that has no idle rows. */
  blankRowNumbers: number[];
  /** The currency given to amounts for which the file names none, or only "$" or "¥". */
  assumedCurrency: string | null;
}

export interface BillOptions {
  /** The currency of amounts for which the file names none. */
  defaultCurrency: string;
  locale: string;
}

export class BillError extends UserFacingError {
  override name = 'BillError';
}

/** `rowNumber` starts at 1 and counts titles and empty rows, as a spreadsheet does. */
export function createRowError(rowNumber: number, cause: string): BillError {
  return new BillError(`Row ${rowNumber}: ${cause}`);
}

export function createAmountError(rowNumber: number, amountText: string): BillError {
  return createCellError(rowNumber, amountText, 'isn’t an amount. Use a number like 19.99.');
}

/** Excel's default CSV uses the system's code page, whose € and £ decode to U+FFFD. */
export function createCellError(rowNumber: number, text: string, problem: string): BillError {
  const cause = text.includes('\ufffd')
    ? 'has a character that isn’t UTF-8. Save the file as “CSV UTF-8” and try again.'
    : problem;
  return createRowError(rowNumber, `${quoteCell(text)} ${cause}`);
}

const MAX_QUOTED_LENGTH = 40;

export function quoteCell(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}
