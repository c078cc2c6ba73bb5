import { z } from 'zod/v4';

import { isCalendarDate } from '@/domain/dates/calendar-date';
import { formatDecimalAmount } from '@/domain/money/format-money';
import { listTotals, type Money, type TotalsByCurrency } from '@/domain/money/money';

/** Amounts are decimal strings, so that no client rounds them. */
export const moneySchema = z.object({ amount: z.string(), currency: z.string() });

export const dateSchema = z
  .string()
  .refine(isCalendarDate, 'Use a calendar date in the form YYYY-MM-DD.')
  .meta({ format: 'date' });

export function describeMoney({ amountMinor, currency }: Money): z.input<typeof moneySchema> {
  return { amount: formatDecimalAmount(amountMinor, currency), currency };
}

export function describeTotals(totals: TotalsByCurrency) {
  return listTotals(totals).map(describeMoney);
}
