/** Formats in the device's current time zone, which a cached formatter would not follow. */
export function formatInstant(instant: number, locale: string): string {
  return new Date(instant).toLocaleString(locale, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}
