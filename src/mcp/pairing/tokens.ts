import { hex } from '@scure/base';

import type { Cryptography } from '@/platform/cryptography/cryptography';
import { hashText } from '@/platform/cryptography/hash';

// Omits 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V. Sixteen of these 23 characters carry 72 bits.
const PAIRING_ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';
const PAIRING_TOKEN_LENGTH = 16;
// A byte at or above this would make the first characters of the alphabet more likely.
const UNBIASED_BYTE_LIMIT = 256 - (256 % PAIRING_ALPHABET.length);
const CLIENT_TOKEN_BYTE_COUNT = 32;

/** Returns four groups of four characters, such as `K7QM-3XHD-9RTW-C4NE`. */
export function generatePairingToken(cryptography: Cryptography): string {
  let characters = '';
  while (characters.length < PAIRING_TOKEN_LENGTH) {
    for (const byte of cryptography.getRandomBytes(PAIRING_TOKEN_LENGTH - characters.length)) {
      if (byte < UNBIASED_BYTE_LIMIT)
        characters += PAIRING_ALPHABET[byte % PAIRING_ALPHABET.length];
    }
  }
  return characters.replace(/.{4}(?!$)/g, '$&-');
}

export function generateClientToken(cryptography: Cryptography): string {
  return `stk_${hex.encode(cryptography.getRandomBytes(CLIENT_TOKEN_BYTE_COUNT))}`;
}

/** Ignores case and hyphens, since people type this token. */
export function hashPairingToken(cryptography: Cryptography, token: string): Promise<string> {
  return hashText(cryptography, token.toUpperCase().replaceAll('-', ''));
}
