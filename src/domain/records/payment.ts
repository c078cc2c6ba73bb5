import { z } from 'zod/v4';

import {
  amountMinorSchema,
  calendarDateSchema,
  createReferenceSchema,
  createTextSchema,
  currencySchema,
  optionalReferenceSchema,
  type RecordMetadata,
} from './fields';

export const PAYMENT_KINDS = ['payment', 'purchase', 'usage'] as const;

export const paymentSchema = z.object({
  planId: optionalReferenceSchema,
  projectServiceId: createReferenceSchema('Choose a service.'),
  amountMinor: amountMinorSchema,
  currency: currencySchema,
  paidOn: calendarDateSchema,
  kind: z.enum(PAYMENT_KINDS),
  note: createTextSchema(2000).default(''),
});

export type PaymentKind = (typeof PAYMENT_KINDS)[number];
export type PaymentInput = z.input<typeof paymentSchema>;
export type Payment = z.output<typeof paymentSchema> & RecordMetadata;
