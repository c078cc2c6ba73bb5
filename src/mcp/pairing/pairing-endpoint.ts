import { z } from 'zod/v4';

import { exchangePairingToken, findPairingToken } from '@/db/repositories/mcp-clients';
import { mcpClientLabelSchema } from '@/domain/records/mcp-client';
import type { OperationContext } from '@/operations/operation-context';
import { hashText } from '@/platform/cryptography/hash';

import {
  createRateLimitResponse,
  createUnauthorizedResponse,
  getBearerToken,
} from '../http/authorization';
import { createErrorResponse, parseJsonBody, type HttpHandler } from '../http/http-message';
import { createRateLimiter } from '../rate-limiter';
import { createClientConfigurations } from './client-configurations';
import { generateClientToken, hashPairingToken } from './tokens';

const MAX_FAILED_ATTEMPTS_PER_MINUTE = 5;

const pairingBodySchema = z.object({ label: mcpClientLabelSchema });

const INVALID_TOKEN = createUnauthorizedResponse(
  'The pairing token is wrong, expired or already used. In Stacktally, open Settings > Pair client for a new one.',
);
const INVALID_BODY = createErrorResponse(
  400,
  'The body must be JSON with a label of 1 to 80 characters, such as {"label":"My laptop"}. The pairing token is still valid.',
);

/** Handles `POST /pair`, which exchanges a one-time pairing token for a client token. */
export function createPairingEndpoint({ database, dependencies }: OperationContext): HttpHandler {
  const { clock, cryptography } = dependencies;
  const rateLimiter = createRateLimiter(clock, MAX_FAILED_ATTEMPTS_PER_MINUTE);

  return async (request) => {
    // Counting before the check keeps simultaneous attempts within the limit.
    const retryAfterSeconds = rateLimiter.consumeQuota(request.remoteAddress);
    if (retryAfterSeconds !== null) return createRateLimitResponse(retryAfterSeconds);

    const pairingTokenHash = await hashPairingToken(cryptography, getBearerToken(request));
    const pairingToken = await findPairingToken(database, pairingTokenHash);
    if (!pairingToken || pairingToken.used || pairingToken.expiresAt <= clock.now()) {
      return INVALID_TOKEN;
    }
    const body = pairingBodySchema.safeParse(parseJsonBody(request));
    if (!body.success) return INVALID_BODY;

    const { label } = body.data;
    const token = generateClientToken(cryptography);
    const tokenHash = await hashText(cryptography, token);
    const client = await exchangePairingToken(database, pairingTokenHash, { label, tokenHash });
    if (!client) return INVALID_TOKEN;
    rateLimiter.resetQuota(request.remoteAddress);

    const url = `http://${request.headers.get('host')}/mcp`;
    const result = { label, token, url, configurations: createClientConfigurations(url, token) };
    // Indented, because a person reads it in a terminal.
    return { status: 200, body: `${JSON.stringify(result, null, 2)}\n` };
  };
}
