import { hex } from '@scure/base';

import { ValidationError } from '../errors';

export const RECOVERY_CODE_BYTE_COUNT = 16;
const DIGIT_COUNT = RECOVERY_CODE_BYTE_COUNT * 2;

/** White space, the hyphen, and the dashes and zero-width characters that text editors insert. */
const SEPARATORS = /[\s\-\u00ad\u200b-\u2015\u2212]/g;

/** Returns upper-case hexadecimal digits in groups of four, joined by hyphens. */
export function formatRecoveryCode(bytes: Uint8Array): string {
  return hex
    .encode(bytes)
    .toUpperCase()
    .replace(/.{4}(?!$)/g, '$&-');
}

/** Ignores case and separators, and reads O as 0 and I or L as 1. Throws a `ValidationError`. */
export function parseRecoveryCode(text: string): Uint8Array {
  const digits = text.replace(SEPARATORS, '').replace(/o/gi, '0').replace(/[il]/gi, '1');
  if (digits === '') throw new ValidationError('recoveryCode', 'Enter the recovery code.');
  if (/[^0-9a-f]/i.test(digits)) {
    throw new ValidationError(
      'recoveryCode',
      'A recovery code has only digits and the letters A to F.',
    );
  }
  if (digits.length !== DIGIT_COUNT) {
    throw new ValidationError(
      'recoveryCode',
      `A recovery code has ${DIGIT_COUNT} characters, and this has ${digits.length}.`,
    );
  }
  return hex.decode(digits);
}
