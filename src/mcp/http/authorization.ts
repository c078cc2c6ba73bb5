import { createErrorResponse, type HttpRequest, type HttpResponse } from './http-message';

/** Returns an empty string when the request has no bearer token. */
export function getBearerToken({ headers }: HttpRequest): string {
  return /^Bearer +(\S+)$/i.exec(headers.get('authorization') ?? '')?.[1] ?? '';
}

export function createUnauthorizedResponse(message: string): HttpResponse {
  return createErrorResponse(401, message, { 'WWW-Authenticate': 'Bearer realm="Stacktally"' });
}

export function createRateLimitResponse(retryAfterSeconds: number): HttpResponse {
  return createErrorResponse(429, `Too many requests. Retry in ${retryAfterSeconds} seconds.`, {
    'Retry-After': String(retryAfterSeconds),
  });
}
