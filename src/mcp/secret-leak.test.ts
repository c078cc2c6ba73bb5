import assert from 'node:assert';
import * as fc from 'fast-check';

import { updateSettings } from '@/db/repositories/settings';
import { createVariable } from '@/db/repositories/variables';

import { createToolContext } from '../../test/mcp/create-tool-context';
import { startTestServer } from '../../test/mcp/start-test-server';
import { MCP_TOOLS } from './tools/mcp-tools';

const MARKER = 'zq7marker7qz';

const project = fc.constantFrom('Acme', 'Acme', 'Missing');
const service = fc.constantFrom('Vercel', 'Stripe', 'Unknown');
const key = fc.constantFrom(
  'PLAIN',
  'API_SECRET',
  'NEW_ONE',
  'NEW_TWO',
  'NEW_TOKEN',
  'invalid key',
);
const value = fc.oneof(
  { weight: 4, arbitrary: fc.string({ unit: 'grapheme' }).map((text) => text + MARKER) },
  {
    weight: 1,
    arbitrary: fc.constantFrom<unknown>(`${MARKER}\0`, MARKER.repeat(6000), [MARKER], {
      text: MARKER,
    }),
  },
);

const ARGUMENTS_BY_TOOL: Record<string, fc.Arbitrary<unknown>> = {
  list_projects: fc.constant({}),
  list_credentials: fc.constant({}),
  get_project: fc.record({ project }),
  get_spend_summary: fc.record({ project }),
  create_project: fc.record({ name: fc.string() }),
  update_project: fc.record({ project, description: fc.string() }),
  attach_service: fc.record({ project, service }),
  log_cost: fc.record({
    project,
    service,
    kind: fc.constant('usage'),
    amount: fc.nat(),
    currency: fc.constant('USD'),
  }),
  search: fc.record({ query: fc.oneof(key, fc.constantFrom('a', 'e', MARKER)) }),
  add_variables: fc.record({
    project,
    environment: fc.constantFrom('production', 'production', 'missing'),
    group: fc.constantFrom('general', 'payments'),
    overwrite: fc.boolean(),
    variables: fc.array(fc.record({ key, value }), { minLength: 1, maxLength: 2 }),
  }),
};

// add_variables is the only tool that receives values, so half of the calls go to it.
const toolCall = fc
  .oneof(fc.constant('add_variables'), fc.constantFrom(...MCP_TOOLS.map(({ name }) => name)))
  .chain((name) => {
    const toolArguments = ARGUMENTS_BY_TOOL[name];
    assert(toolArguments, `ARGUMENTS_BY_TOOL has no entry for ${name}`);
    return fc.record({ name: fc.constant(name), arguments: toolArguments });
  });

async function createContextWithMarkers() {
  const context = await createToolContext();
  await createVariable(context.database, {
    envGroupId: context.envGroupId,
    key: 'PLAIN',
    value: MARKER,
  });
  const variables = [{ key: 'API_SECRET', value: MARKER }];
  await context.callTool('add_variables', {
    project: 'Acme',
    environment: 'production',
    group: 'general',
    variables,
  });
  await updateSettings(context.database, { aiCredentialAccessGlobal: true });
  return context;
}

test('no response contains a stored or submitted value', async () => {
  const succeededToolNames = new Set<string>();
  const property = fc.asyncProperty(
    fc.array(toolCall, { minLength: 10, maxLength: 20 }),
    async (calls) => {
      const server = await startTestServer(await createContextWithMarkers());
      try {
        const token = await server.pairClient();
        for (const params of calls) {
          const body = { jsonrpc: '2.0', id: 1, method: 'tools/call', params };
          const response = await server.send('/mcp', { token, body });
          expect(response.status).toBe(200);
          expect(JSON.stringify(response).toLowerCase()).not.toContain(MARKER);
          if (JSON.parse(response.body).result?.structuredContent)
            succeededToolNames.add(params.name);
        }
      } finally {
        await server.close();
      }
    },
  );
  await fc.assert(property, { seed: 6, numRuns: 30 });
  expect(succeededToolNames.size).toBe(MCP_TOOLS.length);
});
