import { formatDecimalAmount, formatMoney, formatTotals, getCurrencySymbol } from './format-money';

test.each([
  [1200, 'JPY', 'en-US', '¥1,200'],
  [123456789, 'USD', 'en-US', '$1,234,567.89'],
  [749, 'EUR', 'de-DE', '7,49\u00a0€'],
  [1250, 'KWD', 'en-US', 'KWD\u00a01.250'],
])('formats %d minor units of %s in %s as %s', (amountMinor, currency, locale, expected) => {
  expect(formatMoney(amountMinor, currency, locale)).toBe(expected);
});

test.each([
  [5, 'USD', '0.05'],
  [1200, 'JPY', '1200'],
  [1250, 'KWD', '1.250'],
])('writes %d minor units of %s as the decimal %s', (amountMinor, currency, expected) => {
  expect(formatDecimalAmount(amountMinor, currency)).toBe(expected);
});

test('formats one total per currency', () => {
  expect(formatTotals({ USD: 2000, EUR: 499 }, 'en-US')).toBe('€4.99 + $20.00');
});

test('leaves the digit out of a currency symbol in a locale with its own digits', () => {
  expect(getCurrencySymbol('EUR', 'bn-BD')).toBe('€');
});
