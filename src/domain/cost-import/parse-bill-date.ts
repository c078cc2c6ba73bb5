import { isCalendarDate } from '../dates/calendar-date';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The date under each order; null where that order gives no valid date. */
export interface DateReadings extends Record<DateOrder, string | null> {
  /** True for text without a day, which reads as the first of its month. */
  isWholeMonth: boolean;
}

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const TIME_PATTERN = /(?:t|,?\s+)(\d{1,2}:\d\d(?::\d\d)?).*$/i;
const NONZERO_OFFSET_PATTERN = /[+-](?!00:?00)\d\d:?\d\d$/;
const OFFSET_TIMESTAMP_PATTERN = /^(\d{4}-\d\d-\d\d)[T ]([\d:.]+) ?([+-]\d\d):?(\d\d)$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/;

/** Rewrites an ISO 8601 timestamp that has a nonzero offset in UTC. Other text is unchanged. */
export function convertToUtc(text: string): string {
  if (!NONZERO_OFFSET_PATTERN.test(text)) return text;
  const [, date, time, hours, minutes] = OFFSET_TIMESTAMP_PATTERN.exec(text) ?? [];
  const instant = Date.parse(`${date}T${time}${hours}:${minutes}`);
  return Number.isNaN(instant) ? text : new Date(instant).toISOString();
}

/** Splits off the time of day. The date stays as written, whatever its time zone. */
export function splitTimestamp(text: string): { dateText: string; isMidnight: boolean } {
  const match = TIME_PATTERN.exec(text);
  if (!match) return { dateText: text, isMidnight: true };
  const isMidnight = /^[0:]+$/.test(match[1] ?? '') || /\b12:00(:00)?\s*am/i.test(text);
  return { dateText: text.slice(0, match.index), isMidnight };
}

/** Reads 2027-01-05, 20270105, 05.01.2027, 1/5/27, 5 Jan 2027, Jan 5, 2027, or a month. */
export function parseBillDate(dateText: string): DateReadings | null {
  const text = dateText
    .toLowerCase()
    .replace(/^'/, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const parts = text.split(/[\s,./-]+/).filter((part) => part !== '');
  const [first = '', second = '', third = ''] = parts;
  const isYearFirst = /^\d{4}$/.test(first);

  if (parts.length === 2) {
    const date = isYearFirst ? buildDate(first, second, '1') : buildDate(second, first, '1');
    return createReadings(date, date, true);
  }
  if (parts.length !== 3) return null;
  if (isYearFirst) return createReadings(buildDate(first, second, third));

  // 27-01-05 may also start with its year.
  if (/^\d\d-\d\d-\d\d$/.test(text)) return null;
  const year = third.length === 2 ? `20${third}` : third;
  const dayFirst = buildDate(year, second, first);
  const monthFirst = buildDate(year, first, second);
  // A month's name determines the order, and dates with points are written day first.
  const isOrderFixed = /[a-z.]/.test(text);
  return isOrderFixed
    ? createReadings(dayFirst ?? monthFirst)
    : createReadings(dayFirst, monthFirst);
}

function createReadings(dayFirst: string | null, monthFirst = dayFirst, isWholeMonth = false) {
  return dayFirst === null && monthFirst === null ? null : { dayFirst, monthFirst, isWholeMonth };
}

function buildDate(year: string, month: string, day: string): string | null {
  const monthNumber =
    month.length < 3 ? month : String(MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 1);
  const date = `${year}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : null;
}
