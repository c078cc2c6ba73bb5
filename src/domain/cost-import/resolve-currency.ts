import { isCurrencyCode } from '../money/currencies';
import { getCurrencySymbol } from '../money/format-money';
import { createAmountError, createCellError, createRowError } from './bill';
import type { BillLayout } from './find-bill-layout';
import type { BillRow } from './read-bill-row';

const CURRENCIES_BY_SYMBOL = new Map(
  Object.entries({
    $: 'USD',
    US$: 'USD',
    CA$: 'CAD',
    A$: 'AUD',
    R$: 'BRL',
    '€': 'EUR',
    '£': 'GBP',
    '¥': 'JPY',
    '₹': 'INR',
    '₩': 'KRW',
  }),
);

export interface ResolvedCurrency {
  currency: string;
  /** True when the file names no currency, or only a symbol that several currencies share. */
  isAssumed: boolean;
}

/** Takes the currency from the row's cell, else the header, else the amount, else the default. */
export function resolveCurrency(
  row: BillRow,
  { format, amountUnit, preambleCurrency, headerRowNumber }: BillLayout,
  defaultCurrency: string,
): ResolvedCurrency {
  const symbol = row.amount?.symbol ?? '';
  const declaredText = row.currencyText || preambleCurrency || amountUnit;
  const text = declaredText || symbol;
  if (text === '' && !format.currency && format.id !== 'spreadsheet') {
    throw createRowError(row.rowNumber, 'the amount has no currency.');
  }

  const fallbackCurrency = format.currency ?? defaultCurrency;
  const currency = declaredText ? findCurrency(declaredText, fallbackCurrency) : fallbackCurrency;
  if (!currency) {
    const rowNumber = row.currencyText ? row.rowNumber : headerRowNumber;
    throw createCellError(rowNumber, text, 'isn’t a currency. Use a code like USD.');
  }
  const symbolCurrency = symbol ? findCurrency(symbol, currency) : currency;
  if (!symbolCurrency) throw createAmountError(row.rowNumber, row.amountText);
  if (declaredText && symbolCurrency !== currency) {
    throw createRowError(row.rowNumber, `the amount is in both ${currency} and ${symbolCurrency}.`);
  }
  return { currency: symbolCurrency, isAssumed: !format.currency && ['', '$', '¥'].includes(text) };
}

/** A shared symbol means `likelyCurrency` where it can: "$" is the Canadian dollar beside CAD. */
function findCurrency(text: string, likelyCurrency: string): string | undefined {
  const code = text.normalize('NFKC').toUpperCase();
  if (isCurrencyCode(code)) return code;
  const isLikelySymbol = (['symbol', 'narrowSymbol'] as const).some(
    (display) => getCurrencySymbol(likelyCurrency, 'en-US', display).toUpperCase() === code,
  );
  return isLikelySymbol ? likelyCurrency : CURRENCIES_BY_SYMBOL.get(code);
}
