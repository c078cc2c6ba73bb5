import {
  addDays,
  clampToMonth,
  getLaterDate,
  getMonth,
  MAX_CALENDAR_DATE,
  type DateRange,
} from '../dates/calendar-date';
import type { AmountSum } from './amount-sums';
import { createRowError, quoteCell } from './bill';
import type { BillFormat } from './bill-formats';
import {
  convertToUtc,
  parseBillDate,
  splitTimestamp,
  type DateOrder,
  type DateReadings,
} from './parse-bill-date';
import type { BillRow } from './read-bill-row';

/** The rows that share a start and an end date. */
export interface ChargePeriod {
  firstRow: BillRow;
  start: DateReadings;
  end: DateReadings | null;
  isEndExclusive: boolean;
  sumsByCurrency: Map<string, AmountSum>;
}

/** Groups rows by their dates, and infers the file's date order from those that have one reading. */
export function createPeriodIndex(format: BillFormat) {
  const periodsByKey = new Map<string, ChargePeriod>();
  const seenOrders = new Set<DateOrder>();

  function readTimestamp(text: string) {
    return splitTimestamp(format.hasUtcInstants ? convertToUtc(text) : text);
  }

  function readDate(dateText: string): DateReadings | null {
    const readings = parseBillDate(dateText);
    if (readings?.dayFirst === null) seenOrders.add('monthFirst');
    if (readings?.monthFirst === null) seenOrders.add('dayFirst');
    return readings;
  }

  /** Returns null when `row.startText` is not a date. */
  function findOrCreatePeriod(row: BillRow): ChargePeriod | null {
    const startText = readTimestamp(row.startText).dateText;
    const { dateText: endText, isMidnight } = readTimestamp(row.endText);
    const key = `${startText}|${endText}|${isMidnight}`;
    const knownPeriod = periodsByKey.get(key);
    if (knownPeriod) return knownPeriod;

    const start = readDate(startText);
    if (!start) return null;
    const period: ChargePeriod = {
      firstRow: row,
      start,
      end: readDate(endText),
      isEndExclusive: isMidnight && format.hasUtcInstants === true,
      sumsByCurrency: new Map(),
    };
    periodsByKey.set(key, period);
    return period;
  }

  function resolveDate({ dayFirst, monthFirst }: DateReadings): string | null {
    if (dayFirst === null || monthFirst === null || dayFirst === monthFirst) {
      return dayFirst ?? monthFirst;
    }
    if (seenOrders.size !== 1) return null;
    return seenOrders.has('dayFirst') ? dayFirst : monthFirst;
  }

  /** Returns the days that `period` covers in the month in which it starts. Call it last. */
  function getCoverage(period: ChargePeriod): DateRange {
    const start = resolveDate(period.start);
    if (start === null) {
      throw createRowError(
        period.firstRow.rowNumber,
        `${quoteCell(period.firstRow.startText)} is ambiguous: the day or the month could come first. Write dates as YYYY-MM-DD.`,
      );
    }
    const end = period.start.isWholeMonth
      ? MAX_CALENDAR_DATE
      : period.end && resolveDate(period.end);
    if (end === null) return { start, end: start };
    const lastDay = period.isEndExclusive ? addDays(end, -1) : end;
    return clampToMonth({ start, end: getLaterDate(start, lastDay) }, getMonth(start));
  }

  return { findOrCreatePeriod, getCoverage, listPeriods: () => [...periodsByKey.values()] };
}
