import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { PermissionsAndroid, Platform } from 'react-native';

import { FakeAppState } from '../../../dev/fakes/fake-app-state';
import { FakeClock } from '../../../test/fakes/fake-clock';
import { createAppPresence } from '../app-state/app-presence';
import { createDeviceNetwork } from './device-network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));
const mockWifiInterface = { listAddresses: jest.fn() };
jest.mock('../../../modules/wifi-interface', () => ({
  getWifiInterfaceModule: () => mockWifiInterface,
}));

function createNetwork() {
  const appState = new FakeAppState(true);
  const appPresence = createAppPresence(appState, new FakeClock());
  return { appState, appPresence, network: createDeviceNetwork(appPresence) };
}

function mockPlatform(name: 'ios' | 'android', version: number) {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return jest.spyOn(PermissionsAndroid, 'request');
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [['192.168.1.24'], '192.168.1.24'],
  [['169.254.3.9', '10.0.0.7'], '10.0.0.7'],
  [['0.0.0.0'], null],
  [['192.0.0.4'], null],
  [[], null],
])('selects from the Wi-Fi addresses %j the address %s', async (addresses, expected) => {
  mockWifiInterface.listAddresses.mockResolvedValue(addresses);
  expect(await createNetwork().network.getWifiAddress()).toBe(expected);
});

test.each([
  [true, true],
  [false, false],
  [undefined, false],
])('maps isConnected %s to isOnline %s', async (isConnected, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected });
  expect(await createNetwork().network.isOnline()).toBe(expected);
});

test.each([
  ['ios', 40],
  ['android', 36],
] as const)('requests no permission on %s %d', async (name, version) => {
  const request = mockPlatform(name, version);
  expect(await createNetwork().network.requestLocalNetworkPermission()).toBe(true);
  expect(request).not.toHaveBeenCalled();
});

test.each([
  ['granted', true],
  ['denied', false],
  ['never_ask_again', false],
] as const)('maps the Android 17 permission result %s to %s', async (result, expected) => {
  const request = mockPlatform('android', 37).mockResolvedValue(result);
  expect(await createNetwork().network.requestLocalNetworkPermission()).toBe(expected);
  expect(request).toHaveBeenCalledWith('android.permission.ACCESS_LOCAL_NETWORK');
});

test('keeps the user present while the permission prompt covers the app', async () => {
  const { appState, appPresence, network } = createNetwork();
  mockPlatform('android', 37).mockImplementation(async () => {
    appState.setStatus('background');
    return 'granted';
  });
  await network.requestLocalNetworkPermission();
  expect(appPresence.isPresent()).toBe(true);
});

test('reports connectivity changes and removes its subscription', () => {
  const remove = jest.fn();
  const listener = jest.fn();
  jest.mocked(addNetworkStateListener).mockImplementation((notify) => {
    notify({ isConnected: true });
    return { remove };
  });
  createNetwork().network.subscribe(listener)();
  expect(listener).toHaveBeenCalledTimes(1);
  expect(remove).toHaveBeenCalledTimes(1);
});
