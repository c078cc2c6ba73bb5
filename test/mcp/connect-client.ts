import {
  Client,
  StreamableHTTPClientTransport,
  type FetchLike,
} from '@modelcontextprotocol/client';

import { sendRequest } from './send-request';

export const PROTOCOL_VERSIONS = ['2026-07-28', '2025-11-25'] as const;

export type ProtocolVersion = (typeof PROTOCOL_VERSIONS)[number];

const fetchOverNodeHttp: FetchLike = async (url, init = {}) => {
  const { status, headers, body } = await sendRequest(String(url), {
    method: init.method,
    headers: Object.fromEntries(new Headers(init.headers)),
    body: init.body ?? undefined,
  });
  return new Response(body || null, { status, headers });
};

/** Connects the official MCP client, and fails unless it negotiates `protocolVersion`. */
export async function connectClient(
  baseUrl: string,
  token: string,
  protocolVersion: ProtocolVersion = '2026-07-28',
): Promise<Client> {
  const mode = protocolVersion === '2026-07-28' ? 'auto' : 'legacy';
  const client = new Client({ name: 'test', version: '1.0.0' }, { versionNegotiation: { mode } });
  await client.connect(
    new StreamableHTTPClientTransport(new URL(`${baseUrl}/mcp`), {
      requestInit: { headers: { Authorization: `Bearer ${token}` } },
      fetch: fetchOverNodeHttp,
    }),
  );
  const negotiatedVersion = client.getNegotiatedProtocolVersion();
  if (negotiatedVersion !== protocolVersion) {
    throw new Error(`The client negotiated ${negotiatedVersion}, not ${protocolVersion}`);
  }
  return client;
}
