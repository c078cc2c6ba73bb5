import currencyNames from './currency-names.json';

export interface Currency {
  /** The ISO 4217 code. */
  code: string;
  name: string;
}

// Intl rounds several currencies (HUF, IDR, IQD) differently from ISO 4217 and between OS
// versions, so the exponent of a stored amount cannot come from it.
const ZERO_DECIMAL_CURRENCIES = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);
const THREE_DECIMAL_CURRENCIES = new Set('BHD IQD JOD KWD LYD OMR TND'.split(' '));

export const MAX_AMOUNT_MINOR = 10 ** 13;

export function listCurrencies(): Currency[] {
  return Object.entries(currencyNames).map(([code, name]) => ({ code, name }));
}

export function isCurrencyCode(text: string): boolean {
  return Object.hasOwn(currencyNames, text);
}

/** Returns the ISO 4217 exponent: JPY 0, USD 2, KWD 3. */
export function getCurrencyExponent(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.has(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.has(currency) ? 3 : 2;
}
