import type { AppDependencies } from '@/platform/app-dependencies';
import { createSerialQueue } from '@/platform/serial-queue';
import type { TcpServer } from '@/platform/tcp/tcp-listener';
import type { Unsubscribe } from '@/platform/unsubscribe';

import type { Router } from './create-router';
import { startHttpServer, type ServerAddress } from './http/http-server';

const PORT_ATTEMPT_COUNT = 10;
// Neither platform reports a new DHCP lease, or a Wi-Fi network that is not the default route.
const ADDRESS_POLL_INTERVAL_MS = 5000;

export type ServerStatus =
  | { state: 'stopped' }
  | { state: 'noWifi' | 'permissionDenied' | 'failed' }
  | { state: 'running'; address: ServerAddress };

export interface ServerControllerOptions {
  dependencies: Pick<AppDependencies, 'appPresence' | 'network' | 'screenGuard' | 'tcpListener'>;
  routeRequest: Router;
  onStatusChange(status: ServerStatus): void;
}

export interface ServerController {
  /** Keeps the server listening, on `port` or the next free one, while the user is in the app. */
  enableServer(port: number): Promise<void>;
  disableServer(): Promise<void>;
}

interface RunningServer {
  address: ServerAddress;
  server: TcpServer;
  releaseScreen: Unsubscribe;
}

export function createServerController(options: ServerControllerOptions): ServerController {
  const { appPresence, network, screenGuard, tcpListener } = options.dependencies;
  let preferredPort: number | null = null;
  let running: RunningServer | null = null;
  /** Null until it is requested, which happens once per visit to the app. */
  let hasPermission: boolean | null = null;
  let stopObserving: Unsubscribe | null = null;
  let reportedStatus: ServerStatus = { state: 'stopped' };
  const enqueue = createSerialQueue();

  function reportStatus(status: ServerStatus): void {
    if (JSON.stringify(status) === JSON.stringify(reportedStatus)) return;
    reportedStatus = status;
    options.onStatusChange(status);
  }

  async function stopServer(): Promise<void> {
    const stopping = running;
    running = null;
    stopping?.releaseScreen();
    await stopping?.server.close();
  }

  async function startServer(host: string, firstPort: number): Promise<RunningServer | null> {
    for (let port = firstPort; port < firstPort + PORT_ATTEMPT_COUNT; port += 1) {
      const address = { host, port };
      // react-native-tcp-socket's errors have no code, so every failure counts as a busy port.
      const server = await startHttpServer(tcpListener, address, (request) =>
        options.routeRequest(address, request),
      ).catch(() => null);
      if (server) return { address, server, releaseScreen: screenGuard.keepAwake() };
    }
    return null;
  }

  async function reconcileServer(): Promise<ServerStatus> {
    const port = preferredPort;
    if (port === null || !appPresence.isPresent()) {
      hasPermission = null;
      await stopServer();
      return { state: 'stopped' };
    }

    hasPermission ??= await network.requestLocalNetworkPermission();
    if (!hasPermission) return { state: 'permissionDenied' };

    const host = await network.getWifiAddress();
    if (running?.address.host !== host) await stopServer();
    if (host === null) return { state: 'noWifi' };

    running ??= await startServer(host, port);
    if (running === null) return { state: 'failed' };
    if (preferredPort === port) preferredPort = running.address.port;
    return { state: 'running', address: running.address };
  }

  /** Updates run one at a time, and each reads the conditions that hold when it starts. */
  function scheduleUpdate(): Promise<void> {
    return enqueue(async () => {
      try {
        reportStatus(await reconcileServer());
      } catch {
        await stopServer();
        reportStatus({ state: 'failed' });
      }
    });
  }

  function observeConditions(): Unsubscribe {
    const pollTimer = setInterval(scheduleUpdate, ADDRESS_POLL_INTERVAL_MS);
    const subscriptions = [
      appPresence.subscribe(scheduleUpdate),
      network.subscribe(scheduleUpdate),
    ];
    return () => {
      clearInterval(pollTimer);
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }

  return {
    enableServer(port) {
      preferredPort = port;
      stopObserving ??= observeConditions();
      return scheduleUpdate();
    },

    disableServer() {
      preferredPort = null;
      stopObserving?.();
      stopObserving = null;
      return scheduleUpdate();
    },
  };
}
