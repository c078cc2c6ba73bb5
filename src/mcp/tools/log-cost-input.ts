import { z } from 'zod';

import { isCurrencyCode } from '@/domain/money/currencies';
import { parseAmount } from '@/domain/money/parse-amount';
import { createNameSchema, createTextSchema } from '@/domain/records/fields';
import { PAYMENT_KINDS } from '@/domain/records/payment';
import { PLAN_PERIODS } from '@/domain/records/plan';

import { dateSchema } from './money-schemas';
import { projectReferenceSchema } from './resolve-project';
import { serviceReferenceSchema } from './resolve-service';

const DECIMAL_PATTERN = /^\d+(\.\d+)?$/;

const fieldsSchema = z.strictObject({
  project: projectReferenceSchema,
  service: serviceReferenceSchema,
  kind: z
    .enum(['plan', ...PAYMENT_KINDS])
    .describe(
      'plan: a subscription that then accrues every period. payment: an invoice paid for a subscription, which replaces that period’s estimate. purchase: a one-off. usage: a metered charge.',
    ),
  amount: z
    .union([z.string(), z.number()], 'Pass a decimal amount, such as "19.99".')
    .describe(
      'In major units with at most 2 decimals, such as "19.99". For a plan, the price per period.',
    ),
  currency: z
    .string()
    .toUpperCase()
    .refine(isCurrencyCode, 'Use an ISO 4217 code, such as USD.')
    .describe('An ISO 4217 code, such as "USD".'),
  date: dateSchema
    .optional()
    .describe('When it was paid, or a plan’s first billing date. Defaults to today.'),
  period: z.enum(PLAN_PERIODS).optional().describe('Required for a plan, and only for a plan.'),
  endDate: dateSchema.optional().describe('Only for a plan: its last day.'),
  plan: createNameSchema()
    .optional()
    .describe(
      'For a plan, its name, such as "Pro". For a payment, the name or ID of the plan that it pays; needed only when the service has several.',
    ),
  note: createTextSchema(2000).optional().describe('Not for a plan.'),
  idempotencyKey: createNameSchema(200)
    .optional()
    .describe(
      'Such as an invoice number. Repeating a call with the same key and service records nothing new.',
    ),
});

const KIND_SPECIFIC_FIELDS = [
  { field: 'period', kinds: ['plan'] },
  { field: 'endDate', kinds: ['plan'] },
  { field: 'plan', kinds: ['plan', 'payment'] },
  { field: 'note', kinds: PAYMENT_KINDS },
] satisfies { field: keyof CostInput; kinds: readonly CostInput['kind'][] }[];

export type CostInput = z.output<typeof fieldsSchema>;

/** Accepts only plain decimals: "1,250" means different amounts in different locales. */
export function parseDecimalAmount({ amount, currency }: CostInput) {
  return DECIMAL_PATTERN.test(String(amount))
    ? parseAmount(String(amount), currency, 'en-US')
    : ({ ok: false, reason: 'Use digits and a decimal point, such as "19.99".' } as const);
}

export const costInputSchema = fieldsSchema.superRefine((input, context) => {
  function reportIssue(field: keyof CostInput, message: string): void {
    context.addIssue({ code: 'custom', path: [field], message });
  }

  const amount = parseDecimalAmount(input);
  if (!amount.ok) reportIssue('amount', amount.reason);
  for (const { field, kinds } of KIND_SPECIFIC_FIELDS) {
    if (input[field] !== undefined && !kinds.some((kind) => kind === input.kind)) {
      reportIssue(field, `Omit it when kind is "${input.kind}".`);
    }
  }
  if (input.kind === 'plan' && !input.period)
    reportIssue('period', 'Required when kind is "plan".');
  if (input.endDate && (!input.date || input.endDate < input.date)) {
    reportIssue('endDate', 'Requires a date (the first billing date) on or before it.');
  }
});
