import { createHash } from 'node:crypto';

import { listMcpClients } from '@/db/repositories/mcp-clients';
import { mcpClients, pairingTokens } from '@/db/schema';

import { createTestContext, type TestContext } from '../../../test/create-test-context';
import { startTestServer, type TestServer } from '../../../test/mcp/start-test-server';
import { issuePairingToken } from './issue-pairing-token';

let context: TestContext;
let server: TestServer;
let pairingToken: string;

function sendPairing(token = pairingToken, body: unknown = { label: 'Büro 💻' }) {
  return server.send('/pair', { token, body });
}

beforeEach(async () => {
  context = await createTestContext({ isPro: true });
  server = await startTestServer(context);
  pairingToken = (await issuePairingToken(context)).token;
});
afterEach(() => server.close());

test('issues 16 characters without look-alikes', () => {
  expect(pairingToken).toMatch(/^([^0O1IL2Z5S8BUV]{4}-){3}[^0O1IL2Z5S8BUV]{4}$/);
});

test('saves the client under its label', async () => {
  await sendPairing();
  expect(await listMcpClients(context.database)).toMatchObject([{ label: 'Büro 💻' }]);
});

test.each(['claudeCode', 'cursor', 'vsCode', 'codex', 'mcpRemote'])(
  'returns a configuration for %s with the URL and the client token',
  async (clientName) => {
    const { token, configurations } = JSON.parse((await sendPairing()).body);
    const configuration = JSON.stringify(configurations[clientName]);
    expect(configuration).toContain(`${server.baseUrl}/mcp`);
    expect(configuration).toContain(`Bearer ${token}`);
  },
);

test('stores only SHA-256 hashes of both tokens', async () => {
  const { token } = JSON.parse((await sendPairing()).body);
  const { orm } = context.database;
  const rows = [
    ...(await orm.select().from(mcpClients)),
    ...(await orm.select().from(pairingTokens)),
  ];
  const tokens = [token, pairingToken.replaceAll('-', '')];
  expect(rows.map(({ tokenHash }) => tokenHash)).toEqual(
    tokens.map((text) => createHash('sha256').update(text).digest('hex')),
  );
  expect(JSON.stringify(rows)).not.toMatch(new RegExp([...tokens, pairingToken].join('|')));
});

test('accepts the token in lower case and without hyphens', async () => {
  expect((await sendPairing(pairingToken.toLowerCase().replaceAll('-', ''))).status).toBe(200);
});

test('creates one client from two simultaneous exchanges', async () => {
  const responses = await Promise.all([sendPairing(), sendPairing()]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  expect(await listMcpClients(context.database)).toHaveLength(1);
});

test.each([
  [299_999, 200],
  [300_000, 401],
])('answers a token that is %d ms old with %d', async (ageMs, expectedStatus) => {
  context.dependencies.clock.advance(ageMs);
  expect((await sendPairing()).status).toBe(expectedStatus);
});

test('rejects a used token', async () => {
  await sendPairing();
  expect((await sendPairing()).status).toBe(401);
});

test('rejects a token after a newer one is issued', async () => {
  await issuePairingToken(context);
  expect((await sendPairing()).status).toBe(401);
});

test.each([['{'], [{}], [{ label: ' ' }], [{ label: 'x'.repeat(81) }]])(
  'answers the body %j with 400 and keeps the token valid',
  async (body) => {
    expect((await sendPairing(pairingToken, body)).status).toBe(400);
    expect((await sendPairing()).status).toBe(200);
  },
);

test('refuses even the right token for a minute after five failures', async () => {
  for (let index = 0; index < 5; index += 1) expect((await sendPairing('WRONG')).status).toBe(401);
  expect(await sendPairing()).toMatchObject({ status: 429, headers: { 'retry-after': '60' } });
  context.dependencies.clock.advance(60_000);
  expect((await sendPairing()).status).toBe(200);
});

test('does not count successful pairings as failures', async () => {
  for (let index = 0; index < 6; index += 1) await server.pairClient();
  expect(await listMcpClients(context.database)).toHaveLength(6);
});
