import { concatBytes } from '@/domain/bytes';

export interface HttpRequest {
  method: string;
  /** The request target without its query. */
  path: string;
  /** Keyed by lower-case name. The values of a repeated header are joined with commas. */
  headers: ReadonlyMap<string, string>;
  body: Uint8Array;
  remoteAddress: string;
}

export interface HttpResponse {
  status: number;
  headers?: Record<string, string>;
  /** JSON text, or empty. */
  body: string;
}

export type HttpHandler = (request: HttpRequest) => Promise<HttpResponse>;

const REASON_PHRASES: Record<number, string> = {
  200: 'OK',
  202: 'Accepted',
  400: 'Bad Request',
  401: 'Unauthorized',
  403: 'Forbidden',
  404: 'Not Found',
  405: 'Method Not Allowed',
  406: 'Not Acceptable',
  413: 'Content Too Large',
  415: 'Unsupported Media Type',
  429: 'Too Many Requests',
  431: 'Request Header Fields Too Large',
  500: 'Internal Server Error',
  503: 'Service Unavailable',
};

export function createErrorResponse(
  status: number,
  message: string,
  headers?: Record<string, string>,
): HttpResponse {
  return { status, headers, body: JSON.stringify({ error: message }) };
}

/** Returns undefined when the body is not JSON in UTF-8. */
export function parseJsonBody({ body }: HttpRequest): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(body));
  } catch {
    return undefined;
  }
}

export function serializeResponse({ status, headers, body }: HttpResponse): Uint8Array {
  const encoder = new TextEncoder();
  const bodyBytes = encoder.encode(body);
  const headerLines = Object.entries({
    ...(body !== '' && { 'Content-Type': 'application/json' }),
    'Content-Length': bodyBytes.length,
    'Cache-Control': 'no-store',
    ...headers,
  }).map(([name, value]) => `${name}: ${value}\r\n`);
  const headBytes = encoder.encode(
    `HTTP/1.1 ${status} ${REASON_PHRASES[status] ?? ''}\r\n${headerLines.join('')}\r\n`,
  );
  return concatBytes([headBytes, bodyBytes]);
}
