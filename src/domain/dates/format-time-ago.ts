import { toCalendarDate } from './calendar-date';
import { formatRelativeDate } from './format-date';

const MINUTE_MS = 60_000;

/** Returns "just now", "5 min ago", "3 hr ago" or a relative date. Both inputs are instants. */
export function formatTimeAgo(instant: number, now: number): string {
  const minuteCount = Math.floor((now - instant) / MINUTE_MS);
  if (minuteCount < 2) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (minuteCount < 24 * 60) return `${Math.floor(minuteCount / 60)} hr ago`;
  return formatRelativeDate(toCalendarDate(instant), toCalendarDate(now));
}
