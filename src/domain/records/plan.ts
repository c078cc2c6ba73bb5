import { z } from 'zod/v4';

import {
  amountMinorSchema,
  calendarDateSchema,
  createReferenceSchema,
  createTextSchema,
  currencySchema,
  reminderDaysSchema,
  type RecordMetadata,
} from './fields';

export const PLAN_PERIODS = ['week', 'month', 'quarter', 'year'] as const;

const priceChangeSchema = z.object({
  effectiveDate: calendarDateSchema,
  amountMinor: amountMinorSchema,
});

export const planSchema = z
  .object({
    projectServiceId: createReferenceSchema('Choose a service.'),
    name: createTextSchema(80).default(''),
    amountMinor: amountMinorSchema,
    currency: currencySchema,
    period: z.enum(PLAN_PERIODS),
    startDate: calendarDateSchema,
    endDate: calendarDateSchema.nullable().default(null),
    priceChanges: z
      .array(priceChangeSchema)
      .max(200, 'A plan can have at most 200 price changes.')
      .nullish()
      .transform((priceChanges) => priceChanges ?? []),
    remindDaysBefore: reminderDaysSchema.nullable().default(null),
  })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    message: 'The end date cannot be before the start date.',
  });

export type PlanPeriod = (typeof PLAN_PERIODS)[number];
export type PriceChange = z.output<typeof priceChangeSchema>;
export type PlanInput = z.input<typeof planSchema>;
export type Plan = z.output<typeof planSchema> & RecordMetadata;
