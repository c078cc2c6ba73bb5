import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v4';

import { getLaterDate } from '@/domain/dates/calendar-date';
import { formatAmountInput } from '@/domain/money/format-money';
import { parseReminderDays } from '@/domain/records/fields';
import { planSchema, type Plan, type PlanPeriod, type PriceChange } from '@/domain/records/plan';
import { addPriceChange, getPlanAmount } from '@/domain/spend/plan-prices';
import { getDefaultRemindDays } from '@/domain/spend/plan-reminders';

import { parseAmountValues, parseCostForm, type AmountValues } from '../forms/parse-cost-form';

export type PriceScope = 'fromDate' | 'everyPeriod';

export interface PlanFormValues extends AmountValues {
  projectServiceId: string;
  name: string;
  period: PlanPeriod;
  startDate: string;
  endDate: string | null;
  priceChanges: PriceChange[];
  /** How a changed amount applies, and from which date. */
  priceScope: PriceScope;
  effectiveDate: string;
  hasReminder: boolean;
  /** The typed number of days. */
  remindDaysBefore: string;
}

export type PlanValues = z.output<typeof planSchema>;
export type PlanForm = UseFormReturn<PlanFormValues, unknown, PlanValues>;

export interface PlanFormContext {
  /** Null for a new plan. */
  plan: Plan | null;
  today: string;
  locale: string;
}

export function createPlanFormValues(
  { plan, today, locale }: PlanFormContext,
  defaults: { projectServiceId: string; currency: string },
): PlanFormValues {
  const period = plan?.period ?? 'month';
  const startDate = plan?.startDate ?? today;
  const remindDaysBefore = plan?.remindDaysBefore ?? null;
  return {
    projectServiceId: plan?.projectServiceId ?? defaults.projectServiceId,
    name: plan?.name ?? '',
    amountText: plan ? formatAmountInput(getPlanAmount(plan, today), plan.currency, locale) : '',
    currency: plan?.currency ?? defaults.currency,
    period,
    startDate,
    endDate: plan?.endDate ?? null,
    priceChanges: plan?.priceChanges ?? [],
    priceScope: 'fromDate',
    effectiveDate: getLaterDate(today, startDate),
    hasReminder: remindDaysBefore !== null,
    remindDaysBefore: String(remindDaysBefore ?? getDefaultRemindDays(period)),
  };
}

/** The amount field shows today's price, which depends on the price changes that the form keeps. */
export function getCurrentPrice(plan: Plan, priceChanges: PriceChange[], today: string) {
  return { currency: plan.currency, amountMinor: getPlanAmount({ ...plan, priceChanges }, today) };
}

function parsePlanAmount(values: PlanFormValues, { plan, today, locale }: PlanFormContext) {
  const currentPrice = plan && getCurrentPrice(plan, values.priceChanges, today);
  return parseAmountValues(values, currentPrice, locale);
}

/** Whether the form holds a valid new price for a saved plan, in the plan's currency. */
export function hasNewPrice(values: PlanFormValues, context: PlanFormContext): boolean {
  const { plan, today } = context;
  if (plan?.currency !== values.currency) return false;
  const amount = parsePlanAmount(values, context);
  const currentPrice = getCurrentPrice(plan, values.priceChanges, today);
  return amount.ok && amount.amountMinor !== currentPrice.amountMinor;
}

function resolvePrices(values: PlanFormValues, amountMinor: number, context: PlanFormContext) {
  const { plan } = context;
  const { priceChanges, priceScope, effectiveDate, startDate } = values;
  const singlePrice = { amountMinor, priceChanges: [] };

  if (plan?.currency !== values.currency) return singlePrice;
  if (!hasNewPrice(values, context)) return { amountMinor: plan.amountMinor, priceChanges };
  if (priceScope === 'everyPeriod') return singlePrice;
  if (effectiveDate <= startDate) {
    const laterChanges = priceChanges.filter((change) => change.effectiveDate > startDate);
    return { amountMinor, priceChanges: laterChanges };
  }
  return {
    amountMinor: plan.amountMinor,
    priceChanges: addPriceChange(priceChanges, { effectiveDate, amountMinor }),
  };
}

export function createPlanFormSchema(context: PlanFormContext) {
  return z.custom<PlanFormValues>().transform((values, issues) =>
    parseCostForm(issues, parsePlanAmount(values, context), planSchema, (amountMinor) => ({
      ...values,
      ...resolvePrices(values, amountMinor, context),
      remindDaysBefore: values.hasReminder ? parseReminderDays(values.remindDaysBefore) : null,
    })),
  );
}
