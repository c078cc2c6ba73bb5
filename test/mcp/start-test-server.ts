import { createRouter, type Router } from '@/mcp/create-router';
import { startHttpServer } from '@/mcp/http/http-server';
import { issuePairingToken } from '@/mcp/pairing/issue-pairing-token';
import type { OperationContext } from '@/operations/operation-context';

import { findFreePort } from './find-free-port';
import { exchangeToken, sendRequest, type RequestOptions } from './send-request';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Serves `context` over real TCP on loopback. */
export async function startTestServer(
  context: OperationContext,
  routeRequest: Router = createRouter(context),
) {
  const address = { host: '127.0.0.1', port: await findFreePort() };
  const baseUrl = `http://${address.host}:${address.port}`;
  const { close } = await startHttpServer(context.dependencies.tcpListener, address, (request) =>
    routeRequest(address, request),
  );
  return {
    baseUrl,
    close,
    send: (path: string, options?: RequestOptions) => sendRequest(baseUrl + path, options),
    /** Resolves to the client token. */
    pairClient: async (label?: string) =>
      exchangeToken(baseUrl, (await issuePairingToken(context)).token, label),
  };
}
