import { createEmitter } from '@/platform/emitter';
import type { TcpConnection, TcpListener, TcpListenOptions } from '@/platform/tcp/tcp-listener';

export class FakeTcpConnection implements TcpConnection {
  writtenText = '';
  isClosed = false;
  private readonly dataEvents = createEmitter<Uint8Array>();
  private readonly closeEvents = createEmitter();
  readonly onData = this.dataEvents.subscribe;
  readonly onClose = this.closeEvents.subscribe;
  readonly receiveBytes = this.dataEvents.emit;

  constructor(readonly remoteAddress: string) {}

  async write(bytes: Uint8Array): Promise<void> {
    this.writtenText += new TextDecoder().decode(bytes);
  }

  close(): void {
    this.isClosed = true;
    this.closeEvents.emit();
  }
}

/** Opens no socket, so a test can use any address and control every packet. */
export class FakeTcpListener implements TcpListener {
  readonly busyPorts = new Set<number>();
  listenCount = 0;
  private readonly listeners = new Set<TcpListenOptions>();

  async listen(options: TcpListenOptions) {
    if (this.busyPorts.has(options.port)) throw new Error(`port ${options.port} is in use`);
    this.listenCount += 1;
    this.listeners.add(options);
    return { close: async () => void this.listeners.delete(options) };
  }

  listBoundAddresses(): string[] {
    return [...this.listeners].map(({ host, port }) => `${host}:${port}`);
  }

  openConnection(remoteAddress = '192.168.1.9'): FakeTcpConnection {
    const connection = new FakeTcpConnection(remoteAddress);
    for (const { onConnection } of this.listeners) onConnection(connection);
    return connection;
  }
}
