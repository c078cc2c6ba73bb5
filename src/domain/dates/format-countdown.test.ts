import { formatCountdown } from './format-countdown';

test.each([
  [300_000, '5:00'],
  [245_000, '4:05'],
  [1, '0:01'],
])('formats %d remaining milliseconds as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});
