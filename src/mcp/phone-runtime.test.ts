import { updateSettings } from '@/db/repositories/settings';

import { createTestDependencies } from '../../test/create-test-dependencies';
import { connectClient, PROTOCOL_VERSIONS } from '../../test/mcp/connect-client';
import { createPhoneRuntime } from '../../test/mcp/create-phone-runtime';
import { findFreePort } from '../../test/mcp/find-free-port';
import { exchangeToken } from '../../test/mcp/send-request';
import { MCP_TOOLS } from './tools/mcp-tools';

const project = '請求書 🚀';
const variables = [{ key: 'API_SECRET', value: 'pässword' }];
const ARGUMENTS_BY_TOOL = {
  create_project: { name: project, links: [{ label: 'Site', url: 'example.com' }] },
  update_project: { project, tags: ['b2b'] },
  attach_service: { project, service: 'postgres' },
  add_variables: { project, environment: 'staging', group: 'api', variables },
  log_cost: {
    project,
    service: 'Vercel',
    kind: 'plan',
    period: 'month',
    amount: 20,
    currency: 'USD',
    idempotencyKey: '1',
  },
  list_projects: {},
  get_project: { project },
  get_spend_summary: {},
  search: { query: 'api' },
  list_credentials: {},
};

test.each(PROTOCOL_VERSIONS)(
  'serves every tool on revision %s with only a phone’s globals',
  async (protocolVersion) => {
    const runtime = createPhoneRuntime();
    const dependencies = createTestDependencies();
    const context = { database: await runtime.openDatabase(dependencies), dependencies };
    await updateSettings(context.database, { entitlement: 'pro' });
    const address = { host: '127.0.0.1', port: await findFreePort() };
    const routeRequest = runtime.createRouter(context);
    const server = await runtime.startHttpServer(dependencies.tcpListener, address, (request) =>
      routeRequest(address, request),
    );

    try {
      const baseUrl = `http://${address.host}:${address.port}`;
      const token = await exchangeToken(baseUrl, (await runtime.issuePairingToken(context)).token);
      const client = await connectClient(baseUrl, token, protocolVersion);
      expect((await client.listTools()).tools).toHaveLength(MCP_TOOLS.length);
      for (const [name, toolArguments] of Object.entries(ARGUMENTS_BY_TOOL)) {
        expect(await client.callTool({ name, arguments: toolArguments })).toHaveProperty(
          'structuredContent',
        );
      }
      await expect(client.callTool({ name: 'search' })).rejects.toMatchObject({ code: -32602 });
    } finally {
      await server.close();
    }
  },
);
