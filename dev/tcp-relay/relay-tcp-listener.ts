import { base64 } from '@scure/base';

import { createEmitter } from '@/platform/emitter';
import type { TcpConnection, TcpListener } from '@/platform/tcp/tcp-listener';

import defaults from './relay-defaults.json';
import type { RelayMessage } from './relay-message';

function createRelayedConnection(relay: WebSocket, connectionId: number) {
  const dataEvents = createEmitter<Uint8Array>();
  const closeEvents = createEmitter();

  function sendMessage(message: RelayMessage): void {
    if (relay.readyState === WebSocket.OPEN) relay.send(JSON.stringify(message));
  }

  const connection: TcpConnection = {
    remoteAddress: defaults.host,
    onData: dataEvents.subscribe,
    onClose: closeEvents.subscribe,
    write: async (bytes) =>
      sendMessage({ type: 'data', connectionId, base64Data: base64.encode(bytes) }),
    close: () => sendMessage({ type: 'close', connectionId }),
  };
  return { connection, emitData: dataEvents.emit, emitClose: closeEvents.emit };
}

/**
 * Listens through `npm run dev:relay`, always on loopback. A test that runs its own relay stores
 * its port in localStorage under `relayControlPort`.
 */
export function createRelayTcpListener(): TcpListener {
  return {
    listen({ port, onConnection }) {
      const controlPort = localStorage.getItem('relayControlPort') ?? defaults.controlPort;
      const relay = new WebSocket(`ws://${defaults.host}:${controlPort}/${port}`);
      const connections = new Map<number, ReturnType<typeof createRelayedConnection>>();
      const closed = new Promise<void>((resolve) => (relay.onclose = () => resolve()));

      async function closeRelay(): Promise<void> {
        relay.close();
        await closed;
      }

      return new Promise((resolve, reject) => {
        void closed.then(() => {
          for (const { emitClose } of connections.values()) emitClose();
          reject(new Error(`The relay on port ${controlPort} could not listen on port ${port}`));
        });

        relay.onmessage = (event) => {
          const message: RelayMessage = JSON.parse(event.data);
          switch (message.type) {
            case 'listening':
              return resolve({ close: closeRelay });
            case 'open': {
              const relayed = createRelayedConnection(relay, message.connectionId);
              connections.set(message.connectionId, relayed);
              return onConnection(relayed.connection);
            }
            case 'data':
              return connections
                .get(message.connectionId)
                ?.emitData(base64.decode(message.base64Data));
            case 'close':
              connections.get(message.connectionId)?.emitClose();
              connections.delete(message.connectionId);
          }
        };
      });
    },
  };
}
