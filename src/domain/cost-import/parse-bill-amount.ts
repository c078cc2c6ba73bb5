import Big from 'big.js';

export type DecimalSeparator = 'point' | 'comma';

/** The value under each decimal separator; null where that separator gives no valid number. */
export interface AmountReadings extends Record<DecimalSeparator, Big | null> {
  /** The currency symbol or code beside the number, or an empty string. */
  symbol: string;
}

/** Adding numbers of very different magnitudes takes memory in proportion to the difference. */
const MAX_EXPONENT = 60;
const MAX_TEXT_LENGTH = 100;

/** Text before the number, the number, and text after it. */
const AMOUNT_PATTERN = /^([^\d.,]*)([.,]?\d[\d.,\s'’]*(?:e[+-]?\d+)?)(\D*)$/i;
/** Digits are ungrouped, or in groups of three (1,234,567), or in Indian groups (12,34,567). */
const NUMBER_PATTERNS = {
  point: /^(\d*|[1-9]\d{0,2}([,\s'’])(?:\d{2,3}\2)*\d{3})(?:\.(\d*))?(e[+-]?\d+)?$/i,
  comma: /^(\d*|[1-9]\d{0,2}([.\s'’])(?:\d{2,3}\2)*\d{3})(?:,(\d*))?(e[+-]?\d+)?$/i,
};
/** Most providers write this form, which has one reading: it excludes 12 and 1.234. */
const POINT_DECIMAL_PATTERN = /^-?(0\.\d+|\d+\.(\d\d?|\d{4,}))$/;

/** Reads 3.11, $3.11, -3,11 €, (1,234.50) or 9.4086E-05 without rounding. */
export function parseBillAmount(text: string): AmountReadings | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  if (POINT_DECIMAL_PATTERN.test(text)) return { point: new Big(text), comma: null, symbol: '' };

  const match = AMOUNT_PATTERN.exec(text.normalize('NFKC'));
  if (!match) return null;
  const [, prefix = '', digits = '', suffix = ''] = match;
  const affixes = prefix + suffix;
  const signs = affixes.replace(/[^-−–+()]/g, '');
  if (!/^([-−–+]|\(\))?$/.test(signs)) return null;

  const sign = signs === '' || signs === '+' ? '' : '-';
  const point = parseNumber(sign, digits.trim(), 'point');
  // Without either separator, both readings are the same object.
  const comma = /[.,]/.test(digits) ? parseNumber(sign, digits.trim(), 'comma') : point;
  const symbol = affixes.replace(/[-−–+()\s']/g, '');
  return point || comma ? { point, comma, symbol } : null;
}

function parseNumber(sign: string, digits: string, separator: DecimalSeparator): Big | null {
  const match = NUMBER_PATTERNS[separator].exec(digits);
  if (!match) return null;
  const [, integer = '', , fraction = '', exponent = ''] = match;
  const value = new Big(`${sign}0${integer.replace(/\D/g, '')}.${fraction}0${exponent}`);
  return Math.abs(value.e) > MAX_EXPONENT ? null : value;
}
