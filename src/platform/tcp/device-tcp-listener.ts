import TcpSocket from 'react-native-tcp-socket';

import type { TcpConnection, TcpListener } from './tcp-listener';

function wrapSocket(socket: TcpSocket.Socket): TcpConnection {
  return {
    remoteAddress: socket.remoteAddress ?? '',
    onData(listener) {
      // The library emits a string only after setEncoding, which is never called.
      socket.on('data', (bytes) => listener(bytes as Uint8Array));
    },
    onClose: (listener) => void socket.once('close', () => listener()),
    write(bytes) {
      if (socket.destroyed) return Promise.resolve();
      return new Promise((resolve) => {
        // The library drops the callback of a write that a disconnect interrupts.
        function finishWrite(): void {
          socket.off('close', finishWrite);
          resolve();
        }
        socket.on('close', finishWrite);
        socket.write(bytes, undefined, finishWrite);
      });
    },
    close: () => void socket.destroy(),
  };
}

export const deviceTcpListener: TcpListener = {
  async listen({ host, port, onConnection }) {
    const sockets = new Set<TcpSocket.Socket>();
    let isClosed = false;

    const server = TcpSocket.createServer((socket) => {
      // A connection event can be queued behind the call that closed the server.
      if (isClosed) return void socket.destroy();
      sockets.add(socket);
      socket.once('close', () => sockets.delete(socket));
      onConnection(wrapSocket(socket));
    });

    await new Promise<void>((resolve, reject) => {
      server.once('error', reject);
      server.listen({ host, port, reuseAddress: true }, resolve);
    });

    return {
      async close() {
        isClosed = true;
        // Android throws on a second close, and the library closes a server after an error.
        if (server.listening) server.close();
        for (const socket of sockets) socket.destroy();
      },
    };
  },
};
