import { hex } from '@scure/base';

import type { Cryptography } from './cryptography';

/** Returns the SHA-256 digest in lower-case hexadecimal. */
export async function hashBytes(cryptography: Cryptography, bytes: Uint8Array): Promise<string> {
  return hex.encode(await cryptography.digestSha256(bytes));
}

export function hashText(cryptography: Cryptography, text: string): Promise<string> {
  return hashBytes(cryptography, new TextEncoder().encode(text));
}
