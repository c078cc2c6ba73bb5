import type { Unsubscribe } from '@/platform/unsubscribe';

import { getRetryDelayMs } from './retry-delay';
import type { EventSocket, SyncApi } from './sync-api';

/**
 * Keeps the account's WebSocket open, and calls `onEvent` for each message. The server sends one on
 * every connect, so a change made during a gap is not missed. A close is reported too, because a run
 * then finds out whether the session has ended or the server is unreachable.
 */
export function openEventStream(
  api: Pick<SyncApi, 'openEventSocket'>,
  token: string,
  onEvent: () => void,
): Unsubscribe {
  let socket: EventSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function connect(): void {
    let hasReceivedMessage = false;
    socket = api.openEventSocket(token);
    socket.addEventListener('message', () => {
      hasReceivedMessage = true;
      failureCount = 0;
      // Android ignores `close` on a socket that is still connecting.
      if (isStopped) socket.close();
      else onEvent();
    });
    socket.addEventListener('close', () => {
      if (isStopped) return;
      failureCount += 1;
      reconnectTimer = setTimeout(connect, getRetryDelayMs(failureCount));
      if (hasReceivedMessage) onEvent();
    });
  }

  connect();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    socket.close();
  };
}
