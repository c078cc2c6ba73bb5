import { act, screen, waitFor } from '@testing-library/react-native';

import { getSettings, updateSettings } from '@/db/repositories/settings';

import { createTestContext } from '../../../test/create-test-context';
import type { TestDependencies } from '../../../test/create-test-dependencies';
import { FakeTcpListener } from '../../../test/fakes/fake-tcp-listener';
import {
  readPairingToken,
  renderAssistantSettings,
  startPairing,
} from '../../../test/mcp/render-assistant';
import { exchangeToken, sendRequest } from '../../../test/mcp/send-request';
import { renderApp } from '../../../test/render-app';
import { pressAlertButton } from '../../../test/system-controls';
import { leaveAndResumeApp, pressButton, setSwitch } from '../../../test/user-actions';

async function renderWithFakeListener({
  isPro = true,
  mcpEnabled = true,
  network = {},
  busyPort = 0,
} = {}) {
  const context = await createTestContext({ isPro });
  const tcpListener = new FakeTcpListener();
  tcpListener.busyPorts.add(busyPort);
  context.dependencies.tcpListener = tcpListener;
  context.dependencies.network.setState({ wifiAddress: '192.168.1.24', ...network });
  await updateSettings(context.database, { mcpEnabled });
  return { ...(await renderApp({ context, path: '/settings' })), tcpListener };
}

async function renderPairing() {
  const app = await renderAssistantSettings(await createTestContext({ isPro: true }));
  return { ...app, pairingToken: await startPairing() };
}

async function advanceTime({ clock }: TestDependencies, durationMs: number) {
  clock.advance(durationMs);
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

describe('the server switch', () => {
  test('shows the paywall, and starts the server after a purchase', async () => {
    const { tcpListener } = await renderWithFakeListener({ isPro: false, mcpEnabled: false });
    await setSwitch('MCP server', true);
    await screen.findByRole('button', { name: /Unlock Pro/ });
    expect(tcpListener.listBoundAddresses()).toEqual([]);
    await pressButton(/Unlock Pro/);
    expect(await screen.findByText('192.168.1.24:8765')).toBeOnTheScreen();
  });

  test('stops the server', async () => {
    const { tcpListener } = await renderWithFakeListener();
    await screen.findByText('192.168.1.24:8765');
    await setSwitch('MCP server', false);
    await waitFor(() => expect(tcpListener.listBoundAddresses()).toEqual([]));
  });

  test('turns off when Pro is refunded', async () => {
    const { tcpListener, dependencies } = await renderWithFakeListener();
    await screen.findByText('192.168.1.24:8765');
    await act(() => dependencies.billing.setEntitlement('free'));
    await waitFor(() => expect(tcpListener.listBoundAddresses()).toEqual([]));
    expect(screen.queryByText(/192\.168|Starting/)).toBeNull();
  });

  test('shows and saves the next port when 8765 is busy', async () => {
    const { database } = await renderWithFakeListener({ busyPort: 8765 });
    expect(await screen.findByText('192.168.1.24:8766')).toBeOnTheScreen();
    expect(await getSettings(database)).toMatchObject({ mcpPort: 8766 });
  });

  test('shows "Not on Wi-Fi" until Wi-Fi connects', async () => {
    const { dependencies } = await renderWithFakeListener({ network: { wifiAddress: null } });
    await screen.findByText('Not on Wi-Fi');
    await act(() => dependencies.network.setState({ wifiAddress: '10.0.0.7' }));
    expect(await screen.findByText('10.0.0.7:8765')).toBeOnTheScreen();
  });

  test('offers system settings when the local network permission is denied', async () => {
    const { dependencies } = await renderWithFakeListener({
      network: { isLocalNetworkAllowed: false },
    });
    const openSystemSettings = jest.spyOn(dependencies.linkOpener, 'openSystemSettings');
    await pressButton('Allow in system settings');
    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('Pair client', () => {
  test('offers to turn on a server that is off', async () => {
    await renderWithFakeListener({ mcpEnabled: false });
    await pressButton('Pair client');
    await pressButton('Turn on server');
    expect(await screen.findByText(/expires in 5:00/)).toBeOnTheScreen();
  });

  test('copies the curl command', async () => {
    const { dependencies, baseUrl, pairingToken } = await renderPairing();
    await pressButton('Copy command');
    expect(await dependencies.clipboard.readText()).toBe(
      `curl ${baseUrl}/pair -H 'Authorization: Bearer ${pairingToken}' -d '{"label":"My laptop"}'`,
    );
  });

  test('counts down', async () => {
    const { dependencies } = await renderPairing();
    await advanceTime(dependencies, 55_000);
    expect(screen.getByText(/expires in 4:05/)).toBeOnTheScreen();
  });

  test('issues a new token after the first expires', async () => {
    const { dependencies, pairingToken } = await renderPairing();
    await advanceTime(dependencies, 300_000);
    await pressButton('New token');
    expect(await readPairingToken()).not.toBe(pairingToken);
  });

  test('keeps its token while the user is in another app', async () => {
    const { dependencies } = await renderWithFakeListener();
    await pressButton('Pair client');
    const pairingToken = await readPairingToken();
    await leaveAndResumeApp(dependencies);
    expect(await readPairingToken()).toBe(pairingToken);
  });

  test('names the client that paired', async () => {
    const { baseUrl, pairingToken } = await renderPairing();
    await act(() => exchangeToken(baseUrl, pairingToken, 'Work laptop'));
    expect(await screen.findByText('Paired with Work laptop')).toBeOnTheScreen();
  });

  test('invalidates its token when it closes', async () => {
    const { baseUrl, pairingToken } = await renderPairing();
    await pressButton('Close');
    await expect(exchangeToken(baseUrl, pairingToken)).rejects.toThrow('401');
  });
});

test('Revoke removes a client and ends its access', async () => {
  const { baseUrl, pairingToken } = await renderPairing();
  const token = await act(() => exchangeToken(baseUrl, pairingToken, 'Work laptop'));
  await pressButton('Done');
  await pressButton(/Paired clients/);
  await screen.findByText('Last seen just now');
  await pressButton('Revoke Work laptop');
  await pressAlertButton('Revoke');
  expect(await screen.findByText('No paired clients')).toBeOnTheScreen();
  expect(await sendRequest(`${baseUrl}/mcp`, { token, body: {} })).toMatchObject({ status: 401 });
});
