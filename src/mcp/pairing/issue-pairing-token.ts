import { replacePairingToken } from '@/db/repositories/mcp-clients';
import type { OperationContext } from '@/operations/operation-context';

import { generatePairingToken, hashPairingToken } from './tokens';

export const PAIRING_TOKEN_LIFETIME_MS = 5 * 60_000;

export interface IssuedPairingToken {
  token: string;
  tokenHash: string;
  expiresAt: number;
}

/** Invalidates any earlier pairing token. Only the hash of the new one is stored. */
export async function issuePairingToken({
  database,
  dependencies: { clock, cryptography },
}: OperationContext): Promise<IssuedPairingToken> {
  const token = generatePairingToken(cryptography);
  const tokenHash = await hashPairingToken(cryptography, token);
  const expiresAt = clock.now() + PAIRING_TOKEN_LIFETIME_MS;
  await replacePairingToken(database, { tokenHash, expiresAt });
  return { token, tokenHash, expiresAt };
}
