import { z } from 'zod/v4';

import { formatAmountInput } from '@/domain/money/format-money';
import type { Money } from '@/domain/money/money';
import { parseAmount, type ParsedAmount } from '@/domain/money/parse-amount';

export interface AmountValues {
  amountText: string;
  currency: string;
}

/** Unedited text keeps `savedAmount`, which may have more decimals than a user can type. */
export function parseAmountValues(
  { amountText, currency }: AmountValues,
  savedAmount: Money | null,
  locale: string,
): ParsedAmount {
  const isUnedited =
    savedAmount?.currency === currency &&
    amountText === formatAmountInput(savedAmount.amountMinor, currency, locale);
  return isUnedited
    ? { ok: true, amountMinor: savedAmount.amountMinor }
    : parseAmount(amountText, currency, locale);
}

/**
 * Validates a form with its record's schema inside a zod transform. An invalid amount is
 * reported on `amountText` and replaced by 0, so that the other fields are still checked.
 */
export function parseCostForm<Schema extends z.ZodType>(
  context: z.RefinementCtx,
  amount: ParsedAmount,
  recordSchema: Schema,
  createInput: (amountMinor: number) => z.input<Schema>,
): z.output<Schema> {
  if (!amount.ok)
    context.addIssue({ code: 'custom', path: ['amountText'], message: amount.reason });

  const result = recordSchema.safeParse(createInput(amount.ok ? amount.amountMinor : 0));
  if (result.success) return result.data;
  for (const { path, message } of result.error.issues) {
    context.addIssue({ code: 'custom', path, message });
  }
  return z.NEVER;
}
