import { getCurrencyExponent, MAX_AMOUNT_MINOR } from './currencies';
import { getCurrencySymbol, getDecimalSeparator } from './format-money';

/** `reason` is shown to the user. */
export type ParsedAmount = { ok: true; amountMinor: number } | { ok: false; reason: string };

const MAX_DECIMAL_COUNT = 2;
/** Digits alone, groups of three (1,234,567), or Indian groups (12,34,567). */
const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}([., '’])(\d{3}\2|\d{2}\2)*\d{3})$/;
/** The digit zero of the Arabic, Persian, Devanagari and Bengali keypads. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];

/** Reads an amount as people type it: "20", "7,49", "1,234.56", "1 234,56", "$20.00". */
export function parseAmount(text: string, currency: string, locale: string): ParsedAmount {
  const amountText = removeCurrencySymbol(normalizeAmountText(text), currency, locale);
  if (amountText === '') return createRejection('Enter an amount.');
  if (/^[-−–(]/.test(amountText)) return createRejection('The amount can’t be negative.');
  if (/[$€£¥₹₩]|[A-Z]{3}/.test(amountText))
    return createRejection(`Enter a number in ${currency}.`);

  const { integer, fraction } = splitAtDecimalSeparator(amountText, locale);
  if (!INTEGER_PATTERN.test(integer) || !/^\d*$/.test(fraction) || integer + fraction === '') {
    return createRejection(`Enter a number, like 19${getDecimalSeparator(locale)}99.`);
  }

  const exponent = getCurrencyExponent(currency);
  // Trailing zeros are accepted as far as a receipt prints them: 1200.00 JPY, 1.250 KWD.
  const isPadded = fraction.length <= Math.max(exponent, MAX_DECIMAL_COUNT);
  const decimals = isPadded ? fraction.replace(/0+$/, '') : fraction;
  if (exponent === 0 && decimals !== '')
    return createRejection(`${currency} amounts have no decimals.`);
  if (decimals.length > MAX_DECIMAL_COUNT) return createRejection('Use at most 2 decimals.');

  const amountMinor = Number(integer.replace(/\D/g, '') + decimals.padEnd(exponent, '0'));
  return amountMinor > MAX_AMOUNT_MINOR
    ? createRejection('That amount is too large.')
    : { ok: true, amountMinor };
}

function createRejection(reason: string): ParsedAmount {
  return { ok: false, reason };
}

/** Converts full-width forms, no-break spaces and other scripts' digits to ASCII. */
function normalizeAmountText(text: string): string {
  return Array.from(text.normalize('NFKC'), normalizeCharacter).join('').trim().toUpperCase();
}

function normalizeCharacter(character: string): string {
  if (character === '\u066b') return '.';
  if (character === '\u066c') return ' ';
  if (character === '\u200e' || character === '\u200f') return '';
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Lists the ways to write `currency`, longest first: "USD", "US$", "$". */
function listCurrencySymbols(currency: string, locale: string): string[] {
  return [
    currency,
    getCurrencySymbol(currency, locale),
    getCurrencySymbol(currency, 'en-CA'),
    getCurrencySymbol(currency, 'en-US'),
    getCurrencySymbol(currency, 'en-US', 'narrowSymbol'),
  ]
    .map(normalizeAmountText)
    .sort((first, second) => second.length - first.length);
}

/** Removes only a symbol of `currency`, so "€20" is never stored as 20 dollars. */
function removeCurrencySymbol(text: string, currency: string, locale: string): string {
  if (/^[\d., ]*$/.test(text)) return text;
  for (const symbol of listCurrencySymbols(currency, locale)) {
    if (text.startsWith(symbol)) return text.slice(symbol.length).trim();
    if (text.endsWith(symbol)) return text.slice(0, -symbol.length).trim();
  }
  return text;
}

/** The last point or comma is the decimal separator unless it groups thousands. */
function splitAtDecimalSeparator(text: string, locale: string) {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const separator = text.charAt(index);
  const integer = text.slice(0, index);
  const fraction = text.slice(index + 1);

  const isRepeated = integer.includes(separator);
  const groupsThousands =
    separator !== getDecimalSeparator(locale) && /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);
  return index === -1 || isRepeated || groupsThousands
    ? { integer: text, fraction: '' }
    : { integer, fraction };
}
