import type { OperationContext } from '@/operations/operation-context';

import {
  createErrorResponse,
  type HttpHandler,
  type HttpRequest,
  type HttpResponse,
} from './http/http-message';
import { formatAddress, type ServerAddress } from './http/http-server';
import { createPairingEndpoint } from './pairing/pairing-endpoint';
import type * as McpEndpointModule from './protocol/mcp-endpoint';

/** `address` is the one on which the request arrived. */
export type Router = (address: ServerAddress, request: HttpRequest) => Promise<HttpResponse>;

/** The SDK builds hundreds of schemas when it loads, which would delay every launch of the app. */
function createLazyMcpEndpoint(context: OperationContext): HttpHandler {
  let endpoint: HttpHandler | undefined;
  return async (request) => {
    const { createMcpEndpoint }: typeof McpEndpointModule = require('./protocol/mcp-endpoint');
    endpoint ??= createMcpEndpoint(context);
    return endpoint(request);
  };
}

/** Creates the endpoints once, so their rate limits outlast a restart of the listener. */
export function createRouter(context: OperationContext): Router {
  const endpoints = new Map<string, HttpHandler>([
    ['/mcp', createLazyMcpEndpoint(context)],
    ['/pair', createPairingEndpoint(context)],
  ]);

  return async (address, request) => {
    // A web page sends its own Origin, and after DNS rebinding its own Host.
    const ownHost = formatAddress(address);
    const origin = request.headers.get('origin');
    if (request.headers.get('host') !== ownHost) {
      return createErrorResponse(403, `The Host header must be ${ownHost}.`);
    }
    if (origin !== undefined && origin !== `http://${ownHost}`) {
      return createErrorResponse(403, 'Requests from another origin are not allowed.');
    }

    const handleRequest = endpoints.get(request.path);
    if (!handleRequest) return createErrorResponse(404, 'The endpoints are /mcp and /pair.');
    if (request.method !== 'POST') return createErrorResponse(405, 'Use POST.', { Allow: 'POST' });
    return handleRequest(request);
  };
}
