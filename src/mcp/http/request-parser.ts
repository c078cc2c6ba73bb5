// The trailing slash selects the npm package, so Node runs the same implementation as the phone.
import { Buffer } from 'buffer/';
import { HTTPParser, type OnBodyParser } from 'http-parser-js';

import { MAX_BODY_BYTES, MAX_HEADER_BYTES } from './http-limits';
import { createErrorResponse, type HttpRequest, type HttpResponse } from './http-message';

// http-parser-js checks its own header limit once per input, and counts body bytes toward it.
// Small inputs keep that check from rejecting a large body, and let this module check its limit.
const SLICE_BYTES = 1024;

const MALFORMED_REQUEST = createErrorResponse(400, 'The request is not valid HTTP/1.1.');
const BODY_TOO_LARGE = createErrorResponse(413, `The body exceeds ${MAX_BODY_BYTES} bytes.`);
const HEADERS_TOO_LARGE = createErrorResponse(431, `The headers exceed ${MAX_HEADER_BYTES} bytes.`);

/** The parser declares Node's Buffer, of which it uses only what the npm package also has. */
type NodeBuffer = Parameters<OnBodyParser>[0];

export interface ParsedRequest extends Omit<HttpRequest, 'remoteAddress'> {
  shouldKeepAlive: boolean;
}

export interface RequestListeners {
  /** The client waits for `100 Continue` before it sends the body. */
  onExpectContinue(): void;
  onRequest(request: ParsedRequest): void;
  /** Called at most once. The parser ignores all later input. */
  onRejection(response: HttpResponse): void;
}

function collectHeaders(namesAndValues: string[]): Map<string, string> {
  const headers = new Map<string, string>();
  for (let index = 0; index < namesAndValues.length; index += 2) {
    const [name = '', value = ''] = namesAndValues.slice(index, index + 2);
    const previousValue = headers.get(name.toLowerCase());
    headers.set(
      name.toLowerCase(),
      previousValue === undefined ? value : `${previousValue}, ${value}`,
    );
  }
  return headers;
}

function hasAmbiguousLength(headers: Map<string, string>): boolean {
  const transferEncoding = headers.get('transfer-encoding');
  if (transferEncoding === undefined) return false;
  return transferEncoding.toLowerCase() !== 'chunked' || headers.has('content-length');
}

/** Returns a function that consumes the bytes of one connection. */
export function createRequestParser(listeners: RequestListeners): (bytes: Uint8Array) => void {
  const parser = new HTTPParser(HTTPParser.REQUEST);
  let head: Omit<ParsedRequest, 'body'>;
  let bodyChunks: Buffer[] = [];
  let bodyByteCount = 0;
  let headerByteCount = 0;
  let isRejected = false;

  function rejectRequest(response: HttpResponse): void {
    if (isRejected) return;
    isRejected = true;
    bodyChunks = [];
    listeners.onRejection(response);
  }

  parser[HTTPParser.kOnHeadersComplete] = (info) => {
    const headers = collectHeaders(info.headers);
    head = {
      method: HTTPParser.methods[info.method] ?? '',
      path: info.url.replace(/\?.*/, ''),
      headers,
      // The parser drops the input that follows an upgrade request without a body.
      shouldKeepAlive: info.shouldKeepAlive && !info.upgrade,
    };
    headerByteCount = 0;
    if (hasAmbiguousLength(headers)) rejectRequest(MALFORMED_REQUEST);
    if (Number(headers.get('content-length')) > MAX_BODY_BYTES) rejectRequest(BODY_TOO_LARGE);
    if (!isRejected && headers.get('expect')?.toLowerCase() === '100-continue') {
      listeners.onExpectContinue();
    }
  };

  parser[HTTPParser.kOnBody] = (chunk) => {
    headerByteCount = 0;
    bodyByteCount += chunk.length;
    bodyChunks.push(chunk as unknown as Buffer);
    if (bodyByteCount > MAX_BODY_BYTES) rejectRequest(BODY_TOO_LARGE);
  };

  parser[HTTPParser.kOnMessageComplete] = () => {
    if (!isRejected) listeners.onRequest({ ...head, body: Buffer.concat(bodyChunks) });
    bodyChunks = [];
    bodyByteCount = 0;
    headerByteCount = 0;
  };

  return (bytes) => {
    // The parser decodes lines with Buffer's toString, which a plain Uint8Array lacks.
    const buffer = Buffer.from(bytes.buffer as ArrayBuffer, bytes.byteOffset, bytes.byteLength);
    for (let offset = 0; offset < buffer.length && !isRejected; offset += SLICE_BYTES) {
      const sliceByteCount = Math.min(SLICE_BYTES, buffer.length - offset);
      headerByteCount += sliceByteCount;
      const result = parser.execute(buffer as unknown as NodeBuffer, offset, sliceByteCount);
      if (typeof result !== 'number') rejectRequest(MALFORMED_REQUEST);
      if (headerByteCount > MAX_HEADER_BYTES) rejectRequest(HEADERS_TOO_LARGE);
    }
  };
}
