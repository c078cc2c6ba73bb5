import { createAppPresence } from '@/platform/app-state/app-presence';

import { FakeAppState } from '../../dev/fakes/fake-app-state';
import { FakeNetwork } from '../../dev/fakes/fake-network';
import { FakeScreenGuard } from '../../dev/fakes/fake-screen-guard';
import { FakeClock } from '../../test/fakes/fake-clock';
import { FakeTcpListener } from '../../test/fakes/fake-tcp-listener';
import { createServerController, type ServerStatus } from './server-controller';

function createDevice({ isAndroid = false } = {}) {
  const appState = new FakeAppState(isAndroid);
  const dependencies = {
    appPresence: createAppPresence(appState, new FakeClock()),
    network: new FakeNetwork(),
    screenGuard: new FakeScreenGuard(),
    tcpListener: new FakeTcpListener(),
  };
  dependencies.network.setState({ wifiAddress: '192.168.1.24' });
  const statuses: ServerStatus[] = [];
  const controller = createServerController({
    dependencies,
    routeRequest: async () => ({ status: 200, body: '' }),
    onStatusChange: (status) => statuses.push(status),
  });

  async function setAppStatus(status: 'active' | 'inactive' | 'background') {
    appState.setStatus(status);
    await jest.advanceTimersByTimeAsync(0);
  }

  return { ...dependencies, ...controller, setAppStatus, getStatus: () => statuses.at(-1) };
}

async function createRunningDevice(options?: { isAndroid: boolean }) {
  const device = createDevice(options);
  await device.enableServer(8765);
  return device;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('binds only the Wi-Fi address', async () => {
  const { tcpListener } = await createRunningDevice();
  expect(tcpListener.listBoundAddresses()).toEqual(['192.168.1.24:8765']);
});

test('keeps the screen awake only while it listens', async () => {
  const { screenGuard, disableServer } = await createRunningDevice();
  expect(screenGuard.awakeHoldCount).toBe(1);
  await disableServer();
  expect(screenGuard.awakeHoldCount).toBe(0);
});

test('stops and reports noWifi when Wi-Fi disconnects', async () => {
  const { network, tcpListener, getStatus } = await createRunningDevice();
  network.setState({ wifiAddress: null });
  await jest.advanceTimersByTimeAsync(0);
  expect(tcpListener.listBoundAddresses()).toEqual([]);
  expect(getStatus()).toEqual({ state: 'noWifi' });
});

test('follows an address change that the platform does not report', async () => {
  const { network, tcpListener } = await createRunningDevice();
  network.state.wifiAddress = '10.0.0.7';
  await jest.advanceTimersByTimeAsync(5000);
  expect(tcpListener.listBoundAddresses()).toEqual(['10.0.0.7:8765']);
});

test('stops in the background', async () => {
  const { setAppStatus, tcpListener } = await createRunningDevice();
  await setAppStatus('background');
  expect(tcpListener.listBoundAddresses()).toEqual([]);
});

test('restarts on the port that it last used', async () => {
  const { enableServer, setAppStatus, tcpListener } = createDevice();
  tcpListener.busyPorts.add(8765);
  await enableServer(8765);
  await setAppStatus('background');
  tcpListener.busyPorts.clear();
  await setAppStatus('active');
  expect(tcpListener.listBoundAddresses()).toEqual(['192.168.1.24:8766']);
});

test('reports the next port when its port is busy on return', async () => {
  const { setAppStatus, tcpListener, getStatus } = await createRunningDevice();
  await setAppStatus('background');
  tcpListener.busyPorts.add(8765);
  await setAppStatus('active');
  expect(getStatus()).toEqual({ state: 'running', address: { host: '192.168.1.24', port: 8766 } });
});

test.each([
  ['iOS', false, 'inactive'],
  ['Android', true, 'background'],
] as const)('keeps its listener during a prompt on %s', async (_name, isAndroid, coveredStatus) => {
  const { appPresence, setAppStatus, tcpListener } = await createRunningDevice({ isAndroid });
  await appPresence.runWithOverlay(() => setAppStatus(coveredStatus));
  expect(tcpListener.listBoundAddresses()).toHaveLength(1);
  await setAppStatus('active');
  expect(tcpListener.listenCount).toBe(1);
});

test('reports failed when ten ports are busy, and retries', async () => {
  const { enableServer, tcpListener, getStatus } = createDevice();
  for (let port = 8765; port < 8775; port += 1) tcpListener.busyPorts.add(port);
  await enableServer(8765);
  expect(getStatus()).toEqual({ state: 'failed' });
  tcpListener.busyPorts.clear();
  await jest.advanceTimersByTimeAsync(5000);
  expect(tcpListener.listBoundAddresses()).toEqual(['192.168.1.24:8765']);
});

test('stops and reports failed when the address cannot be read', async () => {
  const { network, tcpListener, getStatus } = await createRunningDevice();
  jest.spyOn(network, 'getWifiAddress').mockRejectedValue(new Error('ReactContextLost'));
  await jest.advanceTimersByTimeAsync(5000);
  expect(getStatus()).toEqual({ state: 'failed' });
  expect(tcpListener.listBoundAddresses()).toEqual([]);
});

test('does not repeat a denied permission request while the user stays', async () => {
  const { enableServer, network, getStatus } = createDevice();
  const request = jest.spyOn(network, 'requestLocalNetworkPermission').mockResolvedValue(false);
  await enableServer(8765);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(getStatus()).toEqual({ state: 'permissionDenied' });
  expect(request).toHaveBeenCalledTimes(1);
});

test('starts on return after the permission was granted in system settings', async () => {
  const { enableServer, network, setAppStatus, getStatus } = createDevice();
  network.setState({ isLocalNetworkAllowed: false });
  await enableServer(8765);
  await setAppStatus('background');
  network.setState({ isLocalNetworkAllowed: true });
  await setAppStatus('active');
  expect(getStatus()?.state).toBe('running');
});

test('leaves no listener or timer when disabled during its start', async () => {
  const { enableServer, disableServer, tcpListener } = createDevice();
  void enableServer(8765);
  await Promise.resolve();
  await disableServer();
  expect(tcpListener.listBoundAddresses()).toEqual([]);
  expect(jest.getTimerCount()).toBe(0);
});
