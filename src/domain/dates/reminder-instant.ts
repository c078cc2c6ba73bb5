import { toLocalDate } from './calendar-date';

const REMINDER_HOUR = 9;

/** Returns the delivery time, in epoch milliseconds, of a reminder that is due on `date`. */
export function getReminderInstant(date: string): number {
  return toLocalDate(date, REMINDER_HOUR).getTime();
}
