import { hex } from '@scure/base';

import type { MonthlyTotal } from './bill';

const VERSION_INDEX = 14;
/** RFC 9562 leaves the layout of version 8 to the application. Random IDs are version 4. */
const IMPORTED_VERSION = '8';

/**
 * Returns the same UUID on every device: the month, the currency's ASCII codes, and the last 74
 * random bits of `projectServiceId`. Changing this layout would double every imported month.
 */
export function deriveImportedPaymentId(
  projectServiceId: string,
  { month, currency }: Pick<MonthlyTotal, 'month' | 'currency'>,
): string {
  const prefix = month.replace('-', '') + hex.encode(new TextEncoder().encode(currency));
  const suffix = projectServiceId.slice(VERSION_INDEX + 1);
  return `${prefix.slice(0, 8)}-${prefix.slice(8)}-${IMPORTED_VERSION}${suffix}`;
}

/** Whether `id` was derived from `projectServiceId`, for any month and currency. */
export function isImportedInto(id: string, projectServiceId: string): boolean {
  return id.slice(VERSION_INDEX) === IMPORTED_VERSION + projectServiceId.slice(VERSION_INDEX + 1);
}

/** Returns the part of an imported payment's ID that encodes its month and currency. */
export function getMonthPrefix(id: string): string {
  return id.slice(0, VERSION_INDEX);
}
