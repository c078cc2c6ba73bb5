import { ProtocolErrorCode } from '@modelcontextprotocol/server';

import { findActiveMcpClient, markMcpClientSeen } from '@/db/repositories/mcp-clients';
import type { OperationContext } from '@/operations/operation-context';
import { hashText } from '@/platform/cryptography/hash';

import {
  createRateLimitResponse,
  createUnauthorizedResponse,
  getBearerToken,
} from '../http/authorization';
import { parseJsonBody, type HttpHandler, type HttpResponse } from '../http/http-message';
import { createRateLimiter } from '../rate-limiter';
import { createProtocolHandler } from './create-protocol-handler';
import { createToolServer } from './create-tool-server';
import { installWebApis } from './install-web-apis';

const MAX_REQUESTS_PER_MINUTE = 60;
const LAST_SEEN_RESOLUTION_MS = 60_000;

const INVALID_TOKEN = createUnauthorizedResponse(
  'The client token is missing, wrong or revoked. In Stacktally, open Settings > Pair client for a new one.',
);
const PARSE_ERROR: HttpResponse = {
  status: 400,
  body: JSON.stringify({
    jsonrpc: '2.0',
    id: null,
    error: { code: ProtocolErrorCode.ParseError, message: 'The body is not JSON in UTF-8.' },
  }),
};

/** Handles `POST /mcp` for paired clients. */
export function createMcpEndpoint(context: OperationContext): HttpHandler {
  const { database } = context;
  const { clock, cryptography } = context.dependencies;
  installWebApis(cryptography);
  const rateLimiter = createRateLimiter(clock, MAX_REQUESTS_PER_MINUTE);
  const handleMessage = createProtocolHandler(() => createToolServer(context));

  return async (request) => {
    const tokenHash = await hashText(cryptography, getBearerToken(request));
    const client = await findActiveMcpClient(database, tokenHash);
    if (!client) return INVALID_TOKEN;

    const message = parseJsonBody(request);
    // Revision 2025-03-26 allows a batch, and each of its messages counts as a request.
    const requestCount = Array.isArray(message) ? Math.max(message.length, 1) : 1;
    const retryAfterSeconds = rateLimiter.consumeQuota(client.id, requestCount);
    if (retryAfterSeconds !== null) return createRateLimitResponse(retryAfterSeconds);

    if (Math.abs(clock.now() - client.lastSeenAt) >= LAST_SEEN_RESOLUTION_MS) {
      await markMcpClientSeen(database, client.id);
    }
    return message === undefined ? PARSE_ERROR : handleMessage(request, message);
  };
}
