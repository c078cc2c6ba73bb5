import type { TcpConnection, TcpListener, TcpServer } from '@/platform/tcp/tcp-listener';

import { MAX_CONNECTIONS, MAX_CONNECTIONS_PER_ADDRESS } from './http-limits';
import { createErrorResponse, serializeResponse, type HttpHandler } from './http-message';
import { serveConnection } from './serve-connection';

export interface ServerAddress {
  host: string;
  port: number;
}

const TOO_MANY_CONNECTIONS = createErrorResponse(503, 'Too many connections are open.', {
  Connection: 'close',
  'Retry-After': '1',
});

export function formatAddress({ host, port }: ServerAddress): string {
  return `${host}:${port}`;
}

/** Rejects when `address` cannot be bound. */
export function startHttpServer(
  tcpListener: TcpListener,
  address: ServerAddress,
  handleRequest: HttpHandler,
): Promise<TcpServer> {
  const connections = new Set<TcpConnection>();

  function hasCapacity(remoteAddress: string): boolean {
    const peerConnections = [...connections].filter((open) => open.remoteAddress === remoteAddress);
    return (
      connections.size < MAX_CONNECTIONS && peerConnections.length < MAX_CONNECTIONS_PER_ADDRESS
    );
  }

  function acceptConnection(connection: TcpConnection): void {
    if (!hasCapacity(connection.remoteAddress)) {
      void connection.write(serializeResponse(TOO_MANY_CONNECTIONS)).then(() => connection.close());
      return;
    }
    connections.add(connection);
    connection.onClose(() => connections.delete(connection));
    serveConnection(connection, handleRequest);
  }

  return tcpListener.listen({ ...address, onConnection: acceptConnection });
}
