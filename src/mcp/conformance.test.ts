import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { createTestContext } from '../../test/create-test-context';
import { startTestServer, type TestServer } from '../../test/mcp/start-test-server';
import { createRouter } from './create-router';

// The other scenarios need resources, prompts, logging, completions, sessions or fixture tools.
const SCENARIOS = ['server-initialize', 'ping', 'tools-list', 'dns-rebinding-protection'];

let server: TestServer;

beforeAll(async () => {
  const context = await createTestContext({ isPro: true });
  const routeRequest = createRouter(context);
  let token = '';
  // The suite cannot send a header, so the paired client's token is added to its requests.
  server = await startTestServer(context, (address, request) => {
    const headers = new Map([['authorization', `Bearer ${token}`], ...request.headers]);
    return routeRequest(address, { ...request, headers });
  });
  token = await server.pairClient();
});
afterAll(() => server.close());

test.each(SCENARIOS)('passes the conformance scenario %s', async (scenario) => {
  const { stdout } = await promisify(execFile)('node_modules/.bin/conformance', [
    'server',
    `--url=${server.baseUrl}/mcp`,
    `--scenario=${scenario}`,
  ]);
  expect(stdout).toMatch(/Passed: ([1-9]\d*)\/\1, 0 failed/);
});
