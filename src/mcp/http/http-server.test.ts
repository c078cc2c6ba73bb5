import * as fc from 'fast-check';

import { FakeTcpListener, type FakeTcpConnection } from '../../../test/fakes/fake-tcp-listener';
import type { HttpHandler } from './http-message';
import { startHttpServer } from './http-server';

const echoBody: HttpHandler = async ({ body }) => ({
  status: 200,
  body: new TextDecoder().decode(body),
});

async function startServer(handleRequest = echoBody) {
  const tcpListener = new FakeTcpListener();
  await startHttpServer(tcpListener, { host: '192.168.1.24', port: 8765 }, handleRequest);
  return tcpListener;
}

async function sendPackets(connection: FakeTcpConnection, ...packets: (string | Uint8Array)[]) {
  for (const packet of packets) {
    connection.receiveBytes(typeof packet === 'string' ? new TextEncoder().encode(packet) : packet);
  }
  await jest.advanceTimersByTimeAsync(0);
  return connection;
}

async function sendOnNewConnection(...packets: (string | Uint8Array)[]) {
  return sendPackets((await startServer()).openConnection(), ...packets);
}

function formatRequest(body: string, headerLines = ''): string {
  return `POST / HTTP/1.1\r\n${headerLines}Content-Length: ${Buffer.byteLength(body)}\r\n\r\n${body}`;
}

function listStatuses({ writtenText }: FakeTcpConnection): number[] {
  return [...writtenText.matchAll(/HTTP\/1\.1 (\d{3})/g)].map((match) => Number(match[1]));
}

const CHUNKED_HEAD = 'POST / HTTP/1.1\r\nTransfer-Encoding: chunked\r\n\r\n';
const ONE_MEGABYTE = 'x'.repeat(1_048_576);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('counts Content-Length in bytes', async () => {
  const { writtenText } = await sendOnNewConnection(formatRequest('"日本🚀"'));
  expect(writtenText).toContain('Content-Length: 12\r\n');
});

test.each([
  ['sized', formatRequest('"日本🚀"')],
  ['chunked', `${CHUNKED_HEAD}4\r\n"日\r\n8;name=value\r\n本🚀"\r\n0\r\nTrailer: 1\r\n\r\n`],
])('reads a %s multi-byte body at any packet size', async (_name, request) => {
  const bytes = new TextEncoder().encode(request);
  const property = fc.asyncProperty(fc.integer({ min: 1, max: bytes.length }), async (size) => {
    const packets = Array.from({ length: Math.ceil(bytes.length / size) }, (_, index) =>
      bytes.subarray(index * size, (index + 1) * size),
    );
    expect((await sendOnNewConnection(...packets)).writtenText).toMatch(/\r\n\r\n"日本🚀"$/);
  });
  await fc.assert(property, { seed: 1, examples: [[1]] });
});

test('accepts consecutive bodies of exactly 1 MB on one connection', async () => {
  const connection = await sendOnNewConnection(formatRequest(ONE_MEGABYTE));
  await sendPackets(connection, formatRequest(ONE_MEGABYTE));
  expect(listStatuses(connection)).toEqual([200, 200]);
});

test('answers pipelined requests in order', async () => {
  const tcpListener = await startServer(async (request) => {
    await new Promise((resolve) => setTimeout(resolve, 100 / request.body.length));
    return echoBody(request);
  });
  const connection = tcpListener.openConnection();
  await sendPackets(connection, formatRequest('"first"') + formatRequest('"second and faster"'));
  await jest.advanceTimersByTimeAsync(100);
  expect(connection.writtenText).toMatch(/"first".*"second and faster"$/s);
});

test('closes a connection that pipelines more than 8 requests', async () => {
  expect((await sendOnNewConnection(formatRequest('1').repeat(9))).isClosed).toBe(true);
});

test('closes after answering Connection: close', async () => {
  const connection = await sendOnNewConnection(formatRequest('1', 'Connection: close\r\n'));
  expect(listStatuses(connection)).toEqual([200]);
  expect(connection.isClosed).toBe(true);
});

test('answers Expect: 100-continue before the body', async () => {
  const head = 'POST / HTTP/1.1\r\nExpect: 100-continue\r\nContent-Length: 1\r\n\r\n';
  const connection = await sendOnNewConnection(head);
  expect(listStatuses(connection)).toEqual([100]);
  expect(listStatuses(await sendPackets(connection, '1'))).toEqual([100, 200]);
});

test.each([
  ['a declared body above 1 MB', 413, 'POST / HTTP/1.1\r\nContent-Length: 1048577\r\n\r\n'],
  ['a chunked body above 1 MB', 413, `${CHUNKED_HEAD}100001\r\n${ONE_MEGABYTE}x\r\n0\r\n\r\n`],
  ['oversized headers', 431, formatRequest('1', `Cookie: ${'x'.repeat(10_000)}\r\n`)],
  ['an unterminated chunk header', 431, `${CHUNKED_HEAD}1;${'x'.repeat(10_000)}`],
  ['text that is not HTTP', 400, 'hello\r\n'],
  ['a negative length', 400, 'POST / HTTP/1.1\r\nContent-Length: -1\r\n\r\n'],
  ['both length headers', 400, formatRequest('0\r\n\r\n', 'Transfer-Encoding: chunked\r\n')],
  ['an unknown transfer coding', 400, 'POST / HTTP/1.1\r\nTransfer-Encoding: gzip\r\n\r\n'],
])('answers %s with %d and closes', async (_name, expectedStatus, request) => {
  const connection = await sendOnNewConnection(request, formatRequest('1'));
  await jest.advanceTimersByTimeAsync(1000);
  expect(listStatuses(connection)).toEqual([expectedStatus]);
  expect(connection.isClosed).toBe(true);
});

test('closes a connection 30 seconds after its last response', async () => {
  const connection = await sendOnNewConnection(formatRequest('1'));
  await jest.advanceTimersByTimeAsync(29_999);
  expect(connection.isClosed).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(connection.isClosed).toBe(true);
});

test('closes a connection whose request takes 30 seconds to arrive', async () => {
  const connection = await sendOnNewConnection('POST / HTTP/1.1\r\n');
  await jest.advanceTimersByTimeAsync(20_000);
  await sendPackets(connection, 'Accept: */*\r\n');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(connection.isClosed).toBe(true);
});

test.each([
  ['one address', 16, () => '192.168.1.9'],
  ['different addresses', 32, (index: number) => `192.168.1.${index + 100}`],
])('limits connections from %s to %d', async (_name, limit, getAddress) => {
  const tcpListener = await startServer();
  const connections = Array.from({ length: limit + 1 }, (_, index) =>
    tcpListener.openConnection(getAddress(index)),
  );
  expect(connections.flatMap(listStatuses)).toEqual([503]);
});

test('does not count closed connections toward the limit', async () => {
  const tcpListener = await startServer();
  for (let index = 0; index < 40; index += 1) tcpListener.openConnection().close();
  const connection = await sendPackets(tcpListener.openConnection(), formatRequest('1'));
  expect(listStatuses(connection)).toEqual([200]);
});

test('answers a handler failure with 500 and without its message', async () => {
  const tcpListener = await startServer(() => Promise.reject(new Error('sk_live_value')));
  const connection = await sendPackets(tcpListener.openConnection(), formatRequest('1'));
  expect(listStatuses(connection)).toEqual([500]);
  expect(connection.writtenText).not.toContain('sk_live_value');
});
