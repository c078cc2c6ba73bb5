// Listens on loopback for the preview, since a browser cannot accept TCP connections. The preview
// opens one WebSocket per listener. RELAY_CONTROL_PORT overrides the WebSocket port; 0 picks one.
import { createServer, type AddressInfo, type Socket } from 'node:net';

import { WebSocketServer, type WebSocket } from 'ws';

import defaults from './relay-defaults.json' with { type: 'json' };
import type { RelayMessage } from './relay-message.ts';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;
const MAX_PORT = 65_535;

function relayPort(preview: WebSocket, port: number): void {
  const sockets = new Map<number, Socket>();
  let connectionCount = 0;

  function sendMessage(message: RelayMessage): void {
    preview.send(JSON.stringify(message));
  }

  const server = createServer((socket) => {
    const connectionId = ++connectionCount;
    sockets.set(connectionId, socket);
    sendMessage({ type: 'open', connectionId });
    socket.on('data', (bytes) => {
      sendMessage({ type: 'data', connectionId, base64Data: bytes.toString('base64') });
    });
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      sockets.delete(connectionId);
      sendMessage({ type: 'close', connectionId });
    });
  });
  server.on('error', () => preview.close());
  server.listen(port, defaults.host, () => sendMessage({ type: 'listening' }));

  preview.on('message', (text) => {
    const message: RelayMessage = JSON.parse(text.toString());
    if (message.type === 'close') sockets.get(message.connectionId)?.destroySoon();
    if (message.type === 'data') {
      sockets.get(message.connectionId)?.write(message.base64Data, 'base64');
    }
  });
  preview.on('error', () => preview.terminate());
  preview.on('close', () => {
    server.close();
    for (const socket of sockets.values()) socket.destroy();
  });
}

const controlServer = new WebSocketServer({
  host: defaults.host,
  port: Number(process.env.RELAY_CONTROL_PORT ?? defaults.controlPort),
  // Any web page can open a WebSocket to loopback.
  verifyClient: ({ origin }: { origin: string }) => PREVIEW_ORIGIN_PATTERN.test(origin),
});

controlServer.on('connection', (preview, request) => {
  const port = Number(request.url?.slice(1));
  if (Number.isInteger(port) && port > 0 && port <= MAX_PORT) relayPort(preview, port);
  else preview.close();
});

controlServer.on('listening', () => {
  const { port } = controlServer.address() as AddressInfo;
  console.log(`TCP relay control socket: ws://${defaults.host}:${port}`);
});
