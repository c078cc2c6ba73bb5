export interface TcpConnection {
  remoteAddress: string;
  onData(listener: (bytes: Uint8Array) => void): void;
  onClose(listener: () => void): void;
  /** Resolves when the bytes are handed to the operating system. */
  write(bytes: Uint8Array): Promise<void>;
  close(): void;
}

export interface TcpServer {
  /** Stops listening and closes every connection. */
  close(): Promise<void>;
}

export interface TcpListenOptions {
  host: string;
  port: number;
  onConnection: (connection: TcpConnection) => void;
}

export interface TcpListener {
  /** Rejects when `host` and `port` cannot be bound. */
  listen(options: TcpListenOptions): Promise<TcpServer>;
}
