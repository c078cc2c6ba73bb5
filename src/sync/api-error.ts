import type { components } from './api-types.generated';

export type Problem = components['schemas']['Problem'];

interface ApiErrorDetails {
  /** Null when no response arrived: the device is offline or the request timed out. */
  status: number | null;
  problem?: Problem;
  retryAfterMs?: number;
}

/** Holds nothing of the request, whose headers and body are secret. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly status: number | null;
  readonly problem: Problem | undefined;
  readonly retryAfterMs: number | undefined;

  constructor(message: string, { status, problem, retryAfterMs }: ApiErrorDetails) {
    super(message);
    this.status = status;
    this.problem = problem;
    this.retryAfterMs = retryAfterMs;
  }
}

export function hasStatus(error: unknown, ...statuses: (number | null)[]): error is ApiError {
  return error instanceof ApiError && statuses.includes(error.status);
}
