import { screen } from '@testing-library/react-native';

import { updateSettings } from '@/db/repositories/settings';

import type { TestContext } from '../create-test-context';
import { renderApp } from '../render-app';
import { pressButton, setSwitch } from '../user-actions';
import { findFreePort } from './find-free-port';

const PAIRING_TOKEN_PATTERN = /^(\w{4}-){3}\w{4}$/;

/** Opens Settings on a device whose server would listen on a free loopback port. */
export async function renderAssistantSettings(context: TestContext) {
  const mcpPort = await findFreePort();
  await updateSettings(context.database, { mcpPort });
  const app = await renderApp({ context, path: '/settings' });
  const address = `127.0.0.1:${mcpPort}`;
  return { ...app, mcpPort, address, baseUrl: `http://${address}` };
}

export async function readPairingToken(): Promise<string> {
  return (await screen.findByText(PAIRING_TOKEN_PATTERN)).props.children;
}

/** Switches the server on, opens Pair client, and resolves to the token on the screen. */
export async function startPairing(): Promise<string> {
  await setSwitch('MCP server', true);
  await screen.findByText(/^127\.0\.0\.1:\d+$/);
  await pressButton('Pair client');
  return readPairingToken();
}
