import assert from 'node:assert';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { deviceTcpListener } from './device-tcp-listener';
import type { TcpConnection } from './tcp-listener';

// The library's JavaScript runs unchanged; only its native module is a mock.
jest.mock('react-native-tcp-socket', () => {
  const methodNames = ['listen', 'close', 'write', 'destroy', 'addListener', 'removeListeners'];
  jest.requireActual('react-native').NativeModules.TcpSockets = Object.fromEntries(
    methodNames.map((name) => [name, jest.fn()]),
  );
  return jest.requireActual('react-native-tcp-socket');
});

const nativeModule: Record<'listen' | 'close' | 'write' | 'destroy', jest.Mock> =
  NativeModules.TcpSockets;
const HOST = '192.168.1.24';
const SOCKET_ID = -1;

function startListening() {
  const connections: TcpConnection[] = [];
  const listening = deviceTcpListener.listen({
    host: HOST,
    port: 8765,
    onConnection: (connection) => connections.push(connection),
  });
  const serverId: number = nativeModule.listen.mock.lastCall[0];
  return { connections, listening, serverId };
}

function emitConnection(serverId: number): void {
  const info = { id: SOCKET_ID, connection: { remoteAddress: '192.168.1.9' } };
  DeviceEventEmitter.emit('connection', { id: serverId, info });
}

async function acceptConnection() {
  const { connections, listening, serverId } = startListening();
  DeviceEventEmitter.emit('listening', { id: serverId, connection: { localAddress: HOST } });
  const server = await listening;
  emitConnection(serverId);
  const [connection] = connections;
  assert(connection);
  return { server, serverId, connections, connection };
}

afterEach(() => {
  DeviceEventEmitter.emit('close', { id: SOCKET_ID });
  jest.clearAllMocks();
});

test('binds the given host and port', async () => {
  const { serverId } = await acceptConnection();
  const expectedOptions = { host: HOST, port: 8765, reuseAddress: true };
  expect(nativeModule.listen).toHaveBeenCalledWith(serverId, expectedOptions);
});

test('rejects when the port cannot be bound', async () => {
  const { listening, serverId } = startListening();
  DeviceEventEmitter.emit('error', { id: serverId, error: 'Address already in use' });
  await expect(listening).rejects.toThrow('Address already in use');
});

test('delivers received bytes', async () => {
  const { connection } = await acceptConnection();
  const receivedBytes: number[] = [];
  connection.onData((bytes) => receivedBytes.push(...bytes));
  DeviceEventEmitter.emit('data', { id: SOCKET_ID, data: 'AQL/' });
  expect(receivedBytes).toEqual([1, 2, 255]);
});

test.each(['written', 'close'])('resolves a write on the native %s event', async (eventName) => {
  const { connection } = await acceptConnection();
  const writing = connection.write(Uint8Array.of(1, 2, 255));
  DeviceEventEmitter.emit(eventName, { id: SOCKET_ID, msgId: 0 });
  await writing;
  expect(nativeModule.write).toHaveBeenCalledWith(SOCKET_ID, 'AQL/', 0);
});

test('skips a write to a closed connection', async () => {
  const { connection } = await acceptConnection();
  connection.close();
  await connection.write(Uint8Array.of(1));
  expect(nativeModule.write).not.toHaveBeenCalled();
});

test('closes the listener and its connections', async () => {
  const { server, serverId } = await acceptConnection();
  await server.close();
  expect(nativeModule.close).toHaveBeenCalledWith(serverId);
  expect(nativeModule.destroy).toHaveBeenCalledWith(SOCKET_ID);
});

test('does not close a listener again after an error closed it', async () => {
  const { server, serverId } = await acceptConnection();
  DeviceEventEmitter.emit('error', { id: serverId, error: 'Network is down' });
  await server.close();
  expect(nativeModule.close).toHaveBeenCalledTimes(1);
});

test('refuses a connection that arrives after close', async () => {
  const { server, serverId, connections } = await acceptConnection();
  await server.close();
  emitConnection(serverId);
  expect(connections).toHaveLength(1);
});
