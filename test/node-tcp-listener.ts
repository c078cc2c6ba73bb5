import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';

import type { TcpConnection, TcpListener } from '@/platform/tcp/tcp-listener';

function wrapSocket(socket: Socket): TcpConnection {
  socket.on('error', () => socket.destroy());
  return {
    remoteAddress: socket.remoteAddress ?? '',
    onData: (listener) => void socket.on('data', listener),
    onClose: (listener) => void socket.on('close', listener),
    write: (bytes) => new Promise((resolve) => socket.write(bytes, () => resolve())),
    close: () => socket.destroySoon(),
  };
}

export const nodeTcpListener: TcpListener = {
  async listen({ host, port, onConnection }) {
    const sockets = new Set<Socket>();
    const server = createServer((socket) => {
      sockets.add(socket);
      socket.on('close', () => sockets.delete(socket));
      onConnection(wrapSocket(socket));
    });
    await once(server.listen(port, host), 'listening');
    return {
      async close() {
        for (const socket of sockets) socket.destroy();
        await once(server.close(), 'close');
      },
    };
  },
};
