import assert from 'node:assert';
import { act, screen } from '@testing-library/react-native';

import { listEnvGroups } from '@/db/repositories/env-groups';
import { listVariables } from '@/db/repositories/variables';
import { createCredential } from '@/operations/credentials/save-credential';

import { createTestContext } from '../create-test-context';
import { createStackContext } from '../create-test-stack';
import { connectClient, PROTOCOL_VERSIONS, type ProtocolVersion } from '../mcp/connect-client';
import { renderAssistantSettings, startPairing } from '../mcp/render-assistant';
import { exchangeToken } from '../mcp/send-request';
import { navigateTo, pressButton, setSwitch } from '../user-actions';

async function pairOfficialClient(baseUrl: string, protocolVersion: ProtocolVersion) {
  const pairingToken = await startPairing();
  const clientToken = await act(() => exchangeToken(baseUrl, pairingToken));
  await pressButton('Done');
  return connectClient(baseUrl, clientToken, protocolVersion);
}

test.each(PROTOCOL_VERSIONS)(
  'acceptance 8: list_credentials omits a credential without AI access, and every value (%s)',
  async (protocolVersion) => {
    const context = await createTestContext({ isPro: true });
    await createCredential(context, {
      name: 'Deploy token',
      tags: ['ci'],
      expiresAt: '2027-06-01',
      value: 'shared-value',
    });
    await createCredential(context, {
      name: 'Root password',
      aiAccess: false,
      value: 'hidden-value',
    });
    const { baseUrl } = await renderAssistantSettings(context);
    await setSwitch('Credential access', true);
    const client = await pairOfficialClient(baseUrl, protocolVersion);

    const result = await client.callTool({ name: 'list_credentials' });

    expect(result.structuredContent).toEqual({
      credentials: [{ name: 'Deploy token', tags: ['ci'], expiresAt: '2027-06-01' }],
    });
    expect(JSON.stringify(result)).not.toMatch(/Root password|shared-value|hidden-value/);
  },
);

test.each(PROTOCOL_VERSIONS)(
  'acceptance 9: add_variables creates the missing group with all three variables (%s)',
  async (protocolVersion) => {
    const { context, environmentId } = await createStackContext({ isPro: true });
    const { baseUrl, database } = await renderAssistantSettings(context);
    const client = await pairOfficialClient(baseUrl, protocolVersion);
    const variables = [
      { key: 'CURRENCY', value: 'usd' },
      { key: 'STRIPE_MODE', value: 'test' },
      { key: 'STRIPE_SECRET_KEY', value: 'sk_test_example' },
    ];

    await act(() =>
      client.callTool({
        name: 'add_variables',
        arguments: { project: 'Acme', environment: 'production', group: 'payments', variables },
      }),
    );

    const group = (await listEnvGroups(database)).find(({ name }) => name === 'payments');
    assert(group);
    expect(await listVariables(database, { envGroupId: group.id })).toMatchObject(
      variables.map(({ key }) => ({ key })),
    );
    await navigateTo(`/projects/environment/${environmentId}`);
    expect(await screen.findByText('payments')).toBeOnTheScreen();
    for (const { key } of variables) expect(screen.getAllByText(key)[0]).toBeOnTheScreen();
  },
);
