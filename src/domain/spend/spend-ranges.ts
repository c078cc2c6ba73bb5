import { addDays, addMonths, type DateRange } from '../dates/calendar-date';

const WINDOW_DAY_COUNT = 30;

/** Today − 30 through today. */
export function getLast30DaysRange(today: string): DateRange {
  return { start: addDays(today, -WINDOW_DAY_COUNT), end: today };
}

export function getThisYearRange(today: string): DateRange {
  return { start: `${today.slice(0, 4)}-01-01`, end: today };
}

/** Today through today + 30. No estimate accrues after its end. */
export function getRenewalRange(today: string): DateRange {
  return { start: today, end: addDays(today, WINDOW_DAY_COUNT) };
}

/** After the same day last month, through today: it holds one monthly usage bill, never two. */
export function getUsageRange(today: string): DateRange {
  return { start: addDays(addMonths(today, -1), 1), end: today };
}

/** Returns the dates on which a payment can replace an estimate dated inside `range`. */
export function getReplacementRange(range: DateRange): DateRange {
  return { start: range.start, end: addMonths(range.end, 12) };
}
