import assert from 'node:assert';

import { listMcpClients, revokeMcpClient } from '@/db/repositories/mcp-clients';

import { createTestContext, type TestContext } from '../../test/create-test-context';
import { connectClient, PROTOCOL_VERSIONS } from '../../test/mcp/connect-client';
import type { RequestOptions } from '../../test/mcp/send-request';
import { startTestServer, type TestServer } from '../../test/mcp/start-test-server';
import { issuePairingToken } from './pairing/issue-pairing-token';

const PING = { jsonrpc: '2.0', id: 1, method: 'ping' };

let context: TestContext;
let server: TestServer;
let token: string;

function sendPing(options?: RequestOptions, path = '/mcp') {
  return server.send(path, { token, body: PING, ...options });
}

beforeEach(async () => {
  context = await createTestContext({ isPro: true });
  server = await startTestServer(context);
  token = await server.pairClient();
});
afterEach(() => server.close());

test.each<[string, number, RequestOptions]>([
  ['a valid request', 200, {}],
  ['a notification', 202, { body: { jsonrpc: '2.0', method: 'notifications/initialized' } }],
  ['a body that is not JSON', 400, { body: '{' }],
  ['a null body', 400, { body: 'null' }],
  ['no token', 401, { token: undefined }],
  ['an unknown token', 401, { token: 'stk_unknown' }],
  ['a foreign Origin', 403, { headers: { origin: 'https://example.com' } }],
  ['an opaque Origin', 403, { headers: { origin: 'null' } }],
  ['a foreign Host', 403, { headers: { host: 'example.com' } }],
  ['GET', 405, { method: 'GET', body: undefined }],
  ['DELETE', 405, { method: 'DELETE', body: undefined }],
  ['a body above 1 MB', 413, { body: 'x'.repeat(1_048_577) }],
  ['a form content type', 415, { headers: { 'content-type': 'text/plain' } }],
])('answers %s with %d', async (_name, expectedStatus, options) => {
  expect((await sendPing(options)).status).toBe(expectedStatus);
});

test('answers OAuth discovery with 404', async () => {
  const response = await server.send('/.well-known/oauth-protected-resource', { method: 'GET' });
  expect(response.status).toBe(404);
});

test('does not accept a pairing token as a client token', async () => {
  expect((await sendPing(await issuePairingToken(context))).status).toBe(401);
});

test('rejects a revoked token', async () => {
  const [client] = await listMcpClients(context.database);
  assert(client);
  await revokeMcpClient(context.database, client.id);
  expect((await sendPing()).status).toBe(401);
});

test('records when a client was last seen', async () => {
  const { clock } = context.dependencies;
  clock.advance(60_000);
  await sendPing();
  expect(await listMcpClients(context.database)).toMatchObject([{ lastSeenAt: clock.now() }]);
});

async function exhaustRateLimit() {
  for (let index = 0; index < 60; index += 1) expect((await sendPing()).status).toBe(200);
}

test('answers a client’s 61st request in a minute with 429 and Retry-After', async () => {
  await exhaustRateLimit();
  context.dependencies.clock.advance(15_000);
  expect(await sendPing()).toMatchObject({ status: 429, headers: { 'retry-after': '45' } });
});

test('limits each client separately', async () => {
  await exhaustRateLimit();
  expect((await sendPing({ token: await server.pairClient() })).status).toBe(200);
});

test('counts each message of a batch toward the rate limit', async () => {
  await sendPing({ body: Array.from({ length: 60 }, (_, id) => ({ ...PING, id })) });
  expect((await sendPing()).status).toBe(429);
});

test.each(['2025-03-26', '2025-06-18', '2025-11-25'])(
  'initializes revision %s',
  async (protocolVersion) => {
    const params = {
      protocolVersion,
      capabilities: {},
      clientInfo: { name: 'test', version: '1' },
    };
    const { body } = await sendPing({ body: { ...PING, method: 'initialize', params } });
    expect(JSON.parse(body).result).toMatchObject({ protocolVersion });
  },
);

describe.each(PROTOCOL_VERSIONS)('the official client on revision %s', (protocolVersion) => {
  async function callTool(name: string, toolArguments: Record<string, unknown>) {
    const client = await connectClient(server.baseUrl, token, protocolVersion);
    // Listing first makes the client check each result against its output schema.
    await client.listTools();
    return client.callTool({ name, arguments: toolArguments });
  }

  test('sees which tools only read', async () => {
    const { tools } = await (
      await connectClient(server.baseUrl, token, protocolVersion)
    ).listTools();
    expect(
      Object.fromEntries(tools.map(({ name, annotations }) => [name, annotations?.readOnlyHint])),
    ).toEqual({
      list_projects: true,
      get_project: true,
      create_project: false,
      update_project: false,
      attach_service: false,
      add_variables: false,
      log_cost: false,
      get_spend_summary: true,
      search: true,
      list_credentials: true,
    });
  });

  test('round-trips multi-byte text', async () => {
    const { structuredContent } = await callTool('create_project', { name: '請求書 🚀' });
    expect(structuredContent).toMatchObject({ project: { name: '請求書 🚀' } });
  });

  test('gets -32602 naming an invalid field', async () => {
    await expect(
      callTool('create_project', { name: 'Acme', links: [{ label: '', url: 'ftp://a' }] }),
    ).rejects.toMatchObject({
      code: -32602,
      message: expect.stringContaining('links[0].url'),
    });
  });

  test('gets -32602 for an unknown tool', async () => {
    await expect(callTool('delete_project', {})).rejects.toMatchObject({ code: -32602 });
  });

  test('gets an isError result for an unknown project', async () => {
    expect(await callTool('get_project', { project: 'Missing' })).toMatchObject({
      isError: true,
      content: [{ text: expect.stringContaining('call create_project') }],
    });
  });
});
