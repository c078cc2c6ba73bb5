import { z } from 'zod/v4';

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
] satisfies { field: keyof CostFields; kinds: readonly CostFields['kind'][] }[];

type CostFields = z.output<typeof fieldsSchema>;

function parseCostFields(fields: CostFields, context: z.RefinementCtx) {
  function rejectField(field: keyof CostFields, message: string): never {
    context.addIssue({ code: 'custom', path: [field], message });
    return z.NEVER;
  }

  const { kind, period, date, endDate } = fields;
  for (const { field, kinds } of KIND_SPECIFIC_FIELDS) {
    if (fields[field] !== undefined && !kinds.some((allowedKind) => allowedKind === kind)) {
      return rejectField(field, `Omit it when kind is "${kind}".`);
    }
  }
  if (endDate && (!date || endDate < date)) {
    return rejectField('endDate', 'Requires a date (the first billing date) on or before it.');
  }

  // Only plain decimals are accepted: "1,250" means different amounts in different locales.
  if (!DECIMAL_PATTERN.test(String(fields.amount))) {
    return rejectField('amount', 'Use digits and a decimal point, such as "19.99".');
  }
  const amount = parseAmount(String(fields.amount), fields.currency, 'en-US');
  if (!amount.ok) return rejectField('amount', amount.reason);

  const input = { ...fields, amountMinor: amount.amountMinor };
  if (kind !== 'plan') return { ...input, kind };
  return period
    ? { ...input, kind, period }
    : rejectField('period', 'Required when kind is "plan".');
}

export const costInputSchema = fieldsSchema.transform(parseCostFields);

export type CostInput = z.output<typeof costInputSchema>;
