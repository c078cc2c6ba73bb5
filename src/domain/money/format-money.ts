import { memoize } from '../memoize';
import { getCurrencyExponent } from './currencies';
import { listTotals, type TotalsByCurrency } from './money';

const getCurrencyFormat = memoize((currency: string, locale: string) => {
  const exponent = getCurrencyExponent(currency);
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: exponent,
    maximumFractionDigits: exponent,
  });
});

const getWholeCurrencyFormat = memoize(
  (currency: string, locale: string, currencyDisplay: 'symbol' | 'narrowSymbol') =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      currencyDisplay,
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    }),
);

/** `narrowSymbol` is "$" for every dollar; `symbol` tells them apart, as in "CA$". */
export function getCurrencySymbol(
  currency: string,
  locale: string,
  display: 'symbol' | 'narrowSymbol' = 'symbol',
): string {
  // Hermes on iOS ignores `numberingSystem`, so the zero can be a digit of any script.
  return getWholeCurrencyFormat(currency, locale, display)
    .format(0)
    .replace(/\p{Nd}/u, '')
    .trim();
}

export const getDecimalSeparator = memoize((locale: string) =>
  new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.',
);

export function formatMoney(amountMinor: number, currency: string, locale: string): string {
  const amount = amountMinor / 10 ** getCurrencyExponent(currency);
  return getCurrencyFormat(currency, locale).format(amount);
}

/** Rounds to whole major units, for a chart's axis. */
export function formatWholeMoney(amountMinor: number, currency: string, locale: string): string {
  const amount = amountMinor / 10 ** getCurrencyExponent(currency);
  return getWholeCurrencyFormat(currency, locale, 'symbol').format(amount);
}

/** Returns "€4.99 + $20.00", or an empty string when there are no totals. */
export function formatTotals(totals: TotalsByCurrency, locale: string, separator = ' + '): string {
  return listTotals(totals)
    .map(({ amountMinor, currency }) => formatMoney(amountMinor, currency, locale))
    .join(separator);
}

/** Returns the exact amount with a decimal point and no grouping, such as "1234.50". */
export function formatDecimalAmount(amountMinor: number, currency: string): string {
  const exponent = getCurrencyExponent(currency);
  if (exponent === 0) return String(amountMinor);
  const sign = amountMinor < 0 ? '-' : '';
  const digits = String(Math.abs(amountMinor)).padStart(exponent + 1, '0');
  return `${sign}${digits.slice(0, -exponent)}.${digits.slice(-exponent)}`;
}

/** Returns the text with which an amount field starts. */
export function formatAmountInput(amountMinor: number, currency: string, locale: string): string {
  return formatDecimalAmount(amountMinor, currency).replace('.', getDecimalSeparator(locale));
}
