import { formatCountdown, formatLastSeen } from './format-time';

test.each([
  [300_000, '5:00'],
  [245_000, '4:05'],
  [1, '0:01'],
])('formats %d remaining milliseconds as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test.each([
  [-1, 'Last seen just now'],
  [1, 'Last seen just now'],
  [59, 'Last seen 59 min ago'],
  [150, 'Last seen 2 hr ago'],
  [1440, 'Last seen yesterday'],
  [4320, 'Last seen 3 days ago'],
])('formats activity %d minutes ago as "%s"', (minuteCount, expected) => {
  const now = new Date(2027, 0, 11, 12).getTime();
  expect(formatLastSeen(now - minuteCount * 60_000, now)).toBe(expected);
});
