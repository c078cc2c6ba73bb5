import { getErrorMessage } from '@/domain/errors';
import { formatCount } from '@/domain/format-count';
import { ApiError } from '@/sync/api-error';

export const INVALID_EMAIL_MESSAGE = 'Enter a valid email address.';

export function getAccountErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return getErrorMessage(error);
  if (error.status === null)
    return 'Couldn’t reach the server. Check your connection and try again.';
  if (error.status === 401) return 'Your session has ended. Sign in again first.';
  if (error.status === 429) {
    const minuteCount = Math.ceil((error.retryAfterMs ?? 1) / 60_000);
    return `Too many attempts. Try again in ${formatCount(minuteCount, 'minute')}.`;
  }
  switch (error.problem?.code) {
    case 'invalid_email':
      return INVALID_EMAIL_MESSAGE;
    case 'code_incorrect':
      return 'That code isn’t right. Check it and try again.';
    case 'code_expired':
      return 'That code has expired. Send a new one.';
    default:
      return 'The server is having trouble. Try again in a moment.';
  }
}
