import axios from 'axios';

import { renderApp } from '../render-app';
import type { SyncDevice } from './sync-device';

const originalAdapter = axios.defaults.adapter;
const originalWebSocket = globalThis.WebSocket;

afterEach(() => {
  axios.defaults.adapter = originalAdapter;
  globalThis.WebSocket = originalWebSocket;
});

/** Launches the app with its HTTP requests and WebSocket going through the device's connection. */
export function renderSyncApp(device: SyncDevice, path: string) {
  axios.defaults.adapter = device.connection.adapter;
  Object.assign(globalThis, { WebSocket: jest.fn(device.connection.openSocket) });
  return renderApp({ context: device, path });
}
