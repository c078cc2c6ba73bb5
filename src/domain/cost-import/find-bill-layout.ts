import { BillError, createRowError, quoteCell } from './bill';
import { BILL_FORMATS, type BillFormat } from './bill-formats';
import { parseCsvRows } from './read-csv-chunks';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 65_536;
const HEADER_SEARCH_ROW_COUNT = 100;
/** "Total costs($)" and "Amount [EUR]" end in a unit. */
const UNIT_PATTERN = /[([]([^()[\]]*)[)\]]\s*$/;

/** Where a file keeps its values. The index of an absent column is -1. */
export interface BillLayout {
  format: BillFormat;
  delimiter: string;
  header: string[];
  headerRowNumber: number;
  dateIndex: number;
  endIndex: number;
  amountIndex: number;
  currencyIndex: number;
  rowTypeIndex: number;
  /** The unit in the amount column's name, or an empty string. */
  amountUnit: string;
  /** The value of a "Currency" row above the header, or an empty string. */
  preambleCurrency: string;
}

/** Finds the delimiter and the row that give the header of a known format. */
export function findBillLayout(text: string): BillLayout {
  const leadingText = text.slice(0, HEADER_SEARCH_LENGTH);
  if (leadingText.trim() === '') throw new BillError('This file is empty.');

  const leadingLines = leadingText.split(/\r\n?|\n/, HEADER_SEARCH_ROW_COUNT).join('\n');
  for (const delimiter of DELIMITERS) {
    const rows = parseCsvRows(leadingLines, delimiter).data;
    for (const [rowIndex, header] of rows.entries()) {
      const columns = matchHeader(header, rowIndex + 1);
      if (!columns) continue;
      const preambleCurrency = findPreambleCurrency(rows.slice(0, rowIndex));
      return { ...columns, delimiter, header, headerRowNumber: rowIndex + 1, preambleCurrency };
    }
  }
  if (leadingText.includes('\0')) {
    throw new BillError('This isn’t a UTF-8 CSV file. Save it as “CSV UTF-8” and try again.');
  }
  throw new BillError(
    'No date and amount columns were found. Use a provider’s billing CSV, or name your columns “Date” and “Amount”.',
  );
}

function matchHeader(header: string[], rowNumber: number) {
  if (header.length < 2) return null;
  const names = header.map(normalizeColumnName);

  for (const format of BILL_FORMATS) {
    const { headerPattern } = format;
    if (headerPattern && !header.some((cell) => headerPattern.test(cell))) continue;
    const amountIndex = findColumn(names, format.amountColumns);
    if (amountIndex === -1) continue;
    const dateIndex = format.dateColumns
      ? findColumn(names, format.dateColumns)
      : header.findIndex((cell) => cell.trim() !== '' && !UNIT_PATTERN.test(cell));
    if (dateIndex === -1 || dateIndex === amountIndex) continue;

    for (const index of [dateIndex, amountIndex]) {
      if (names.lastIndexOf(names[index] ?? '') === index) continue;
      const name = quoteCell(header[index]?.replace(UNIT_PATTERN, '').trim() ?? '');
      throw createRowError(rowNumber, `two columns are named ${name}. Rename or remove one.`);
    }
    return {
      format,
      dateIndex,
      amountIndex,
      endIndex: findColumn(names, format.endColumns),
      currencyIndex: findColumn(names, format.currencyColumns),
      rowTypeIndex: findColumn(names, format.rowTypeColumns),
      amountUnit: UNIT_PATTERN.exec(header[amountIndex] ?? '')?.[1]?.trim() ?? '',
    };
  }
  return null;
}

function normalizeColumnName(cell: string): string {
  return cell
    .replace(UNIT_PATTERN, '')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
}

function findColumn(names: readonly string[], candidates: readonly string[] = []): number {
  return candidates.map((name) => names.indexOf(name)).find((index) => index !== -1) ?? -1;
}

function findPreambleCurrency(rows: readonly string[][]): string {
  const row = rows.find(([label = '']) => normalizeColumnName(label) === 'currency');
  return row?.[1]?.trim() ?? '';
}
