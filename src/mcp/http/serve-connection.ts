import type { TcpConnection } from '@/platform/tcp/tcp-listener';

import { CONNECTION_TIMEOUT_MS, MAX_PIPELINED_REQUESTS } from './http-limits';
import {
  createErrorResponse,
  serializeResponse,
  type HttpHandler,
  type HttpResponse,
} from './http-message';
import { createRequestParser, type ParsedRequest } from './request-parser';

// Closing a socket with unread input resets it, which can discard the response at the client.
const LINGER_TIMEOUT_MS = 1000;
const CONTINUE_RESPONSE = 'HTTP/1.1 100 Continue\r\n\r\n';
const INTERNAL_ERROR = createErrorResponse(500, 'Stacktally could not complete the request.');
const CLOSE_HEADERS = { Connection: 'close' };
// Shorter than the timeout, so that a client never reuses a connection as it closes.
const KEEP_ALIVE_HEADERS = { 'Keep-Alive': `timeout=${CONNECTION_TIMEOUT_MS / 2000}` };

/** Answers the requests of one connection in order, until either side closes it. */
export function serveConnection(connection: TcpConnection, handleRequest: HttpHandler): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastTask = Promise.resolve();
  let pendingTaskCount = 0;
  let isReceivingRequest = false;
  let isClosed = false;

  function markClosed(): void {
    isClosed = true;
    clearTimeout(timer);
  }

  function closeConnection(): void {
    markClosed();
    connection.close();
  }

  function restartTimer(timeoutMs: number): void {
    clearTimeout(timer);
    if (!isClosed) timer = setTimeout(closeConnection, timeoutMs);
  }

  function enqueueTask(task: () => Promise<void>): void {
    pendingTaskCount += 1;
    if (pendingTaskCount > MAX_PIPELINED_REQUESTS) return closeConnection();
    lastTask = lastTask
      .then(() => (isClosed ? undefined : task()))
      .catch(closeConnection)
      .finally(() => (pendingTaskCount -= 1));
  }

  function writeResponse(response: HttpResponse, headers: Record<string, string>): Promise<void> {
    return connection.write(
      serializeResponse({ ...response, headers: { ...response.headers, ...headers } }),
    );
  }

  async function answerRequest({ shouldKeepAlive, ...request }: ParsedRequest): Promise<void> {
    const { remoteAddress } = connection;
    const response = await handleRequest({ ...request, remoteAddress }).catch(() => INTERNAL_ERROR);
    if (isClosed) return;
    await writeResponse(
      request.method === 'HEAD' ? { ...response, body: '' } : response,
      shouldKeepAlive ? KEEP_ALIVE_HEADERS : CLOSE_HEADERS,
    );
    if (shouldKeepAlive) restartTimer(CONNECTION_TIMEOUT_MS);
    else closeConnection();
  }

  const parseBytes = createRequestParser({
    onExpectContinue() {
      enqueueTask(() => connection.write(new TextEncoder().encode(CONTINUE_RESPONSE)));
    },
    onRequest(request) {
      isReceivingRequest = false;
      enqueueTask(() => answerRequest(request));
    },
    onRejection(response) {
      enqueueTask(async () => {
        await writeResponse(response, CLOSE_HEADERS);
        restartTimer(LINGER_TIMEOUT_MS);
      });
    },
  });

  connection.onClose(markClosed);
  connection.onData((bytes) => {
    if (isClosed) return;
    // Only a request's first bytes restart the timer, so sending slowly does not extend it.
    if (!isReceivingRequest) restartTimer(CONNECTION_TIMEOUT_MS);
    isReceivingRequest = true;
    parseBytes(bytes);
  });
  restartTimer(CONNECTION_TIMEOUT_MS);
}
