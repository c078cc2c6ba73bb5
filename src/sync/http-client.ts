import { create, type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import type { AppDependencies } from '@/platform/app-dependencies';

import { ApiError, type Problem } from './api-error';

const REQUEST_TIMEOUT_MS = 15_000;

export interface Authorization {
  token: string;
  signal?: AbortSignal;
}

interface ApiRequest extends AxiosRequestConfig {
  authorization?: Authorization;
  expectedStatus: 200 | 204;
}

export type HttpDependencies = Pick<AppDependencies, 'apiBaseUrl' | 'clock' | 'network'>;

/** Returns a function that resolves to the response's body, or rejects with an `ApiError`. */
export function createHttpClient(
  { apiBaseUrl, clock, network }: HttpDependencies,
  adapter?: AxiosAdapter,
) {
  const client = create({
    adapter,
    baseURL: apiBaseUrl ?? undefined,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  return async function sendRequest<Body>({
    authorization,
    expectedStatus,
    ...config
  }: ApiRequest): Promise<Body> {
    const route = `${config.method} ${config.url}`;
    if (apiBaseUrl === null) throw new Error(`${route} needs apiBaseUrl, which is null`);
    if (!(await network.isOnline()))
      throw new ApiError(`${route}: the device is offline`, { status: null });

    const headers = {
      ...config.headers,
      Authorization: authorization && `Bearer ${authorization.token}`,
    };
    const response = await client
      .request<Body>({ ...config, headers, signal: authorization?.signal })
      .catch((error: Error) => {
        throw new ApiError(`${route}: ${error.message}`, { status: null });
      });
    if (response.status === expectedStatus) return response.data;

    throw new ApiError(`${route} returned status ${response.status}`, {
      status: response.status,
      problem: readProblem(response.data),
      retryAfterMs: readRetryAfterMs(response, clock.now()),
    });
  };
}

/** A proxy's error page is not a problem document. */
function readProblem(body: unknown): Problem | undefined {
  return typeof body === 'object' && body !== null && 'code' in body
    ? (body as Problem)
    : undefined;
}

/** `Retry-After` is a number of seconds or an HTTP date. */
function readRetryAfterMs({ headers }: AxiosResponse, now: number): number | undefined {
  const header = String(headers['retry-after'] ?? '');
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now;
  return delayMs > 0 ? delayMs : undefined;
}
