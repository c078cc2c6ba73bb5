import {
  createMcpHandler,
  isLegacyRequest,
  WebStandardStreamableHTTPServerTransport,
  type Server,
} from '@modelcontextprotocol/server';

import type { HttpRequest, HttpResponse } from '../http/http-message';

// The SDK reads only these, and it never sees the client's token.
const FORWARDED_HEADER_PATTERN = /^(accept|content-type|mcp-[a-z0-9-]+)$/;

/** `message` is the parsed body: React Native's Request has no body stream for the SDK to read. */
export type ProtocolHandler = (request: HttpRequest, message: unknown) => Promise<HttpResponse>;

function createWebRequest({ method, path, headers }: HttpRequest): Request {
  return new Request(`http://${headers.get('host')}${path}`, {
    method,
    headers: [...headers].filter(([name]) => FORWARDED_HEADER_PATTERN.test(name)),
  });
}

/**
 * Serves stateless Streamable HTTP with one server instance per request. Every response is JSON,
 * because React Native's Response cannot hold a stream.
 */
export function createProtocolHandler(createServer: () => Server): ProtocolHandler {
  // The SDK's own fallback for the 2025 revisions answers with a stream.
  const modernHandler = createMcpHandler(createServer, { legacy: 'reject', maxSubscriptions: 0 });

  async function handleLegacyRequest(request: Request, parsedBody: unknown): Promise<Response> {
    const server = createServer();
    const transport = new WebStandardStreamableHTTPServerTransport({
      sessionIdGenerator: undefined,
      enableJsonResponse: true,
    });
    await server.connect(transport);
    try {
      return await transport.handleRequest(request, { parsedBody });
    } finally {
      await server.close();
    }
  }

  return async (request, parsedBody) => {
    const webRequest = createWebRequest(request);
    const response = (await isLegacyRequest(webRequest, parsedBody))
      ? await handleLegacyRequest(webRequest, parsedBody)
      : await modernHandler.fetch(webRequest, { parsedBody });
    return { status: response.status, body: await response.text() };
  };
}
