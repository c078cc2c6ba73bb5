import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';

import { createEmitter } from '@/platform/emitter';
import type { EventSocket, Transport } from '@/sync/sync-api';

import { ProblemError, type FakeSyncServer } from './fake-sync-server';

interface FakeResponse {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

/** One device's link to a `FakeSyncServer`, with a switch for each kind of failure. */
export class FakeConnection implements Transport {
  delayMs = 0;
  isOffline = false;
  /** Answers every authenticated route with 401. */
  isUnauthorized = false;
  /** Each request's route, such as `GET /sync`. */
  readonly requests: string[] = [];
  /** Responses that replace the server's, by the start of the route. */
  readonly stubbedResponses = new Map<string, FakeResponse>();
  beforeRequest: () => unknown = () => undefined;
  /** Runs after the server has handled a request. If it throws, the response is lost. */
  afterRequest: (route: string) => unknown = () => undefined;
  readonly openSockets = new Set<EventSocket>();

  constructor(private readonly server: FakeSyncServer) {}

  loseNextResponse(lostRoute: string): void {
    this.afterRequest = (route) => {
      if (route !== lostRoute) return;
      this.afterRequest = () => undefined;
      throw new Error('Network Error');
    };
  }

  readonly adapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    this.requests.push(route);
    this.beforeRequest();
    if (this.isOffline) throw new Error('Network Error');
    if (this.delayMs > 0) await this.waitForDelay(config);
    const stub = [...this.stubbedResponses].find(([prefix]) => route.startsWith(prefix))?.[1];
    const { status, data, headers = {} } = stub ?? this.respond(route, config);
    const body = data instanceof Uint8Array ? new Uint8Array(data).buffer : JSON.stringify(data);
    await this.afterRequest(route);
    return { status, statusText: '', data: body, headers, config };
  };

  readonly openSocket = (_url: string, protocols: string[]): EventSocket => {
    this.requests.push('GET /sync/events');
    const token = protocols[1]?.replace('bearer.', '') ?? '';
    const emitters = { message: createEmitter(), close: createEmitter() };
    const isAccepted = !this.isOffline && !this.isUnauthorized && this.server.sessions.has(token);
    const unsubscribe = isAccepted
      ? this.server.authenticate(token).events.subscribe(emitters.message.emit)
      : null;
    const socket: EventSocket = {
      addEventListener: (type, listener) => void emitters[type].subscribe(listener),
      close: () => {
        unsubscribe?.();
        if (this.openSockets.delete(socket)) emitters.close.emit();
      },
    };
    this.openSockets.add(socket);
    void Promise.resolve().then(() => (isAccepted ? emitters.message.emit() : socket.close()));
    return socket;
  };

  private waitForDelay({ timeout = Infinity, signal }: InternalAxiosRequestConfig): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer =
        this.delayMs < timeout
          ? setTimeout(resolve, this.delayMs)
          : setTimeout(() => reject(new Error(`timeout of ${timeout}ms exceeded`)), timeout);
      signal?.addEventListener?.('abort', () => {
        clearTimeout(timer);
        reject(new Error('canceled'));
      });
    });
  }

  private respond(route: string, config: InternalAxiosRequestConfig): FakeResponse {
    try {
      const data = this.callServer(route, config);
      return { status: data === undefined ? 204 : 200, data };
    } catch (error) {
      if (error instanceof ProblemError)
        return { status: error.problem.status, data: error.problem };
      throw error;
    }
  }

  private callServer(
    route: string,
    { data, headers, params }: InternalAxiosRequestConfig,
  ): unknown {
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    if (route === 'POST /auth/code') return this.server.requestCode(body.email);
    if (route === 'POST /auth/verify') return this.server.verifyCode(body.email, body.code);

    const token = this.isUnauthorized ? '' : String(headers.Authorization).replace('Bearer ', '');
    const account = this.server.authenticate(token);
    const [routePrefix, sha256 = ''] = route.split(/(?<=\/files)\//);
    switch (routePrefix) {
      case 'GET /sync':
        return account.pull(params);
      case 'POST /sync':
        return account.push(body);
      case 'DELETE /sync':
        return account.wipe(String(headers['Idempotency-Key']));
      case 'PUT /files':
        return account.putFile(sha256, new Uint8Array(body), params.generation);
      case 'GET /files':
        return account.getFile(sha256);
      case 'DELETE /auth/session':
        return void this.server.sessions.delete(token);
      case 'DELETE /account':
        return this.server.deleteAccount(account);
      default:
        throw new ProblemError(404, 'not_found');
    }
  }
}
