import { memoize } from '../memoize';
import { countDaysBetween, toUtcMidnight, type DateRange } from './calendar-date';

const OPTIONS_BY_STYLE = {
  /** Jan 11, 2027 */
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Jan 11 */
  monthDay: { month: 'short', day: 'numeric' },
  /** January 2027 */
  monthYear: { year: 'numeric', month: 'long' },
  /** Jan 2027 */
  shortMonthYear: { year: 'numeric', month: 'short' },
  /** Jan */
  month: { month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof OPTIONS_BY_STYLE;

// A cached formatter keeps its time zone when the device's changes, so it is fixed to UTC.
const getDateFormat = memoize(
  (locale: string, style: DateStyle) =>
    new Intl.DateTimeFormat(locale, {
      ...OPTIONS_BY_STYLE[style],
      calendar: 'gregory',
      timeZone: 'UTC',
    }),
);

export function formatDate(date: string, locale: string, style: DateStyle = 'date'): string {
  return getDateFormat(locale, style).format(toUtcMidnight(date));
}

/** Omits the year when it is the year of `today`. */
export function formatShortDate(date: string, today: string, locale: string): string {
  return formatDate(date, locale, date.slice(0, 4) === today.slice(0, 4) ? 'monthDay' : 'date');
}

export function formatDateRange(range: DateRange, locale: string): string {
  if (range.start === range.end) return formatDate(range.end, locale);
  return `${formatShortDate(range.start, range.end, locale)} – ${formatDate(range.end, locale)}`;
}

/** Returns "today", "tomorrow", "yesterday", "in 3 days" or "3 days ago". */
export function formatRelativeDate(date: string, today: string): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  if (dayCount === -1) return 'yesterday';
  return dayCount > 0 ? `in ${dayCount} days` : `${-dayCount} days ago`;
}
