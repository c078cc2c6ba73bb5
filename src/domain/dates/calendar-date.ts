/**
 * A calendar date is a `YYYY-MM-DD` string with no time zone, so `<` and `>` order dates.
 * A month is a `YYYY-MM` string.
 */

export const MIN_CALENDAR_DATE = '1900-01-01';
export const MAX_CALENDAR_DATE = '2999-12-31';

const MS_PER_DAY = 86_400_000;
const DAYS_PER_MONTH = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

/** Both ends are inclusive. */
export interface DateRange {
  start: string;
  end: string;
}

/** `month` and `day` start at 1. */
export interface DateParts {
  year: number;
  month: number;
  day: number;
}

export function splitDate(date: string): DateParts {
  return { year: +date.slice(0, 4), month: +date.slice(5, 7), day: +date.slice(8, 10) };
}

function joinDate(year: number, month: number, day: number): string {
  return `${year}${month < 10 ? '-0' : '-'}${month}${day < 10 ? '-0' : '-'}${day}`;
}

function countDaysInMonth(year: number, month: number): number {
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  return month === 2 && isLeapYear ? 29 : (DAYS_PER_MONTH[month - 1] ?? 0);
}

export function isCalendarDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  if (text < MIN_CALENDAR_DATE || text > MAX_CALENDAR_DATE) return false;
  const { year, month, day } = splitDate(text);
  return day >= 1 && day <= countDaysInMonth(year, month);
}

/** Returns the date that the device's calendar shows at `instant`. */
export function toCalendarDate(instant: Date | number): string {
  const localDate = new Date(instant);
  return joinDate(localDate.getFullYear(), localDate.getMonth() + 1, localDate.getDate());
}

/** Returns `hour` o'clock on `date` in the device's time zone. Noon exists on every DST day. */
export function toLocalDate(date: string, hour = 12): Date {
  const { year, month, day } = splitDate(date);
  return new Date(year, month - 1, day, hour);
}

/** Returns midnight UTC on `date`: a scale for arithmetic on which every day has 24 hours. */
export function toUtcMidnight(date: string): number {
  const { year, month, day } = splitDate(date);
  return Date.UTC(year, month - 1, day);
}

export function addDays(date: string, dayCount: number): string {
  const result = new Date(toUtcMidnight(date) + dayCount * MS_PER_DAY);
  return joinDate(result.getUTCFullYear(), result.getUTCMonth() + 1, result.getUTCDate());
}

/** Clamps to the last day of a shorter month: 2027-01-31 plus one month is 2027-02-28. */
export function addMonths(date: string, monthCount: number): string {
  return addMonthsToParts(splitDate(date), monthCount);
}

/** `addMonths` for loops that start from one date many times. */
export function addMonthsToParts(parts: DateParts, monthCount: number): string {
  const monthIndex = parts.year * 12 + parts.month - 1 + monthCount;
  const month = (monthIndex % 12) + 1;
  const year = (monthIndex - month + 1) / 12;
  const day = parts.day <= 28 ? parts.day : Math.min(parts.day, countDaysInMonth(year, month));
  return joinDate(year, month, day);
}

/** The result is negative when `end` is before `start`. */
export function countDaysBetween(start: string, end: string): number {
  return (toUtcMidnight(end) - toUtcMidnight(start)) / MS_PER_DAY;
}

/** Counts month boundaries and ignores the days: January 31 to February 1 is 1. */
export function countMonthsBetween(start: DateParts, end: DateParts): number {
  return (end.year - start.year) * 12 + end.month - start.month;
}

export function getEarlierDate(first: string, second: string): string {
  return first < second ? first : second;
}

export function getLaterDate(first: string, second: string): string {
  return first > second ? first : second;
}

export function isInRange(date: string, range: DateRange): boolean {
  return date >= range.start && date <= range.end;
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

/** Returns the part of `range` that lies in `month`. */
export function clampToMonth(range: DateRange, month: string): DateRange {
  const firstDay = `${month}-01`;
  const lastDay = addDays(addMonths(firstDay, 1), -1);
  return { start: getLaterDate(range.start, firstDay), end: getEarlierDate(range.end, lastDay) };
}

/** Lists every month that `range` touches, in order. */
export function listMonths(range: DateRange): string[] {
  const length = countMonthsBetween(splitDate(range.start), splitDate(range.end)) + 1;
  return Array.from({ length }, (_, index) => getMonth(addMonths(range.start, index)));
}
