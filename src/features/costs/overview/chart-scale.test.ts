import { computeTickMinor } from './chart-scale';

test.each([
  [0, 2, 100],
  [250, 2, 200],
  [16_800, 2, 10_000],
  [20_001, 2, 15_000],
  [1200, 0, 600],
])('a maximum of %d with exponent %d has a tick of %d', (maxAmountMinor, exponent, expected) => {
  expect(computeTickMinor(maxAmountMinor, exponent)).toBe(expected);
});
