import { toCalendarDate } from '@/domain/dates/calendar-date';
import { formatRelativeDate } from '@/domain/dates/format-date';

const MINUTE_MS = 60_000;

/** Returns "4:05" for 245 seconds. */
export function formatCountdown(remainingMs: number): string {
  const secondCount = Math.ceil(remainingMs / 1000);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

export function formatLastSeen(lastSeenAt: number, now: number): string {
  const minuteCount = Math.floor((now - lastSeenAt) / MINUTE_MS);
  // The server records a client's activity once a minute.
  if (minuteCount < 2) return 'Last seen just now';
  if (minuteCount < 60) return `Last seen ${minuteCount} min ago`;
  if (minuteCount < 24 * 60) return `Last seen ${Math.floor(minuteCount / 60)} hr ago`;
  return `Last seen ${formatRelativeDate(toCalendarDate(lastSeenAt), toCalendarDate(now))}`;
}
