import type { z } from 'zod/v4';

import { FREE_TIER_LIMITS, type FreeTierLimit } from './free-tier';

/** An error whose `message` is written for the user and contains no secret value. */
export class UserFacingError extends Error {}

export class FreeTierLimitError extends UserFacingError {
  override name = 'FreeTierLimitError';

  constructor(readonly limit: FreeTierLimit) {
    super(`The free plan includes ${FREE_TIER_LIMITS[limit]} ${limit}. Upgrade to Pro for more.`);
  }
}

export class NotFoundError extends UserFacingError {
  override name = 'NotFoundError';

  /** `recordLabel` is a lower-case noun, such as "project". */
  constructor(recordLabel: string) {
    super(`This ${recordLabel} no longer exists.`);
  }
}

export class ValidationError extends UserFacingError {
  override name = 'ValidationError';

  /** `field` is the input's dotted path, such as `links.0.url`. */
  constructor(
    readonly field: string,
    message: string,
  ) {
    super(message);
  }
}

/** The value of `field` must be unique, and another record has it. */
export class DuplicateError extends ValidationError {
  override name = 'DuplicateError';
}

export function getErrorMessage(error: unknown): string {
  return error instanceof UserFacingError ? error.message : 'Something went wrong. Try again.';
}

/** Returns the parsed `input`, or throws a `ValidationError` for its first issue. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ValidationError(issue?.path.join('.') ?? '', issue?.message ?? 'Check your entry.');
}
