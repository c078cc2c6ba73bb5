import { formatTimeAgo } from './format-time-ago';

test.each([
  [-1, 'just now'],
  [1, 'just now'],
  [59, '59 min ago'],
  [150, '2 hr ago'],
  [1440, 'yesterday'],
  [4320, '3 days ago'],
])('formats an instant %d minutes ago as "%s"', (minuteCount, expected) => {
  const now = new Date(2027, 0, 11, 12).getTime();
  expect(formatTimeAgo(now - minuteCount * 60_000, now)).toBe(expected);
});
