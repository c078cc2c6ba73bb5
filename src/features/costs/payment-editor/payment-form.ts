import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v4';

import { isCalendarDate } from '@/domain/dates/calendar-date';
import { formatAmountInput } from '@/domain/money/format-money';
import { paymentSchema, type Payment, type PaymentKind } from '@/domain/records/payment';
import type { Plan } from '@/domain/records/plan';
import { isPlanActive } from '@/domain/spend/occurrences';
import { getPlanAmount } from '@/domain/spend/plan-prices';

import type { PaymentEditorParams } from '../cost-routes';
import { parseAmountValues, parseCostForm, type AmountValues } from '../forms/parse-cost-form';

export interface PaymentFormValues extends AmountValues {
  planId: string | null;
  projectServiceId: string;
  paidOn: string;
  kind: PaymentKind;
  note: string;
}

export type PaymentForm = UseFormReturn<PaymentFormValues, unknown, z.output<typeof paymentSchema>>;

interface NewPaymentDefaults {
  plan: Plan | undefined;
  projectServiceId: string;
  currency: string;
  /** A route parameter, which is ignored unless it is a valid date. */
  paidOn: string;
  today: string;
}

export function listActivePlans(plans: readonly Plan[], projectServiceId: string, date: string) {
  return plans.filter(
    (plan) => plan.projectServiceId === projectServiceId && isPlanActive(plan, date),
  );
}

/** Returns the requested plan, or else the only active plan of the requested service. */
export function findInitialPlan(
  plans: readonly Plan[],
  { planId, projectServiceId = '' }: PaymentEditorParams,
  today: string,
): Plan | undefined {
  if (planId !== undefined) return plans.find(({ id }) => id === planId);
  const activePlans = listActivePlans(plans, projectServiceId, today);
  return activePlans.length === 1 ? activePlans[0] : undefined;
}

export function formatPlanAmountInput(plan: Plan, date: string, locale: string): string {
  return formatAmountInput(getPlanAmount(plan, date), plan.currency, locale);
}

export function createNewPaymentValues(
  defaults: NewPaymentDefaults,
  locale: string,
): PaymentFormValues {
  const { plan } = defaults;
  const paidOn = isCalendarDate(defaults.paidOn) ? defaults.paidOn : defaults.today;
  return {
    planId: plan?.id ?? null,
    projectServiceId: (plan ?? defaults).projectServiceId,
    amountText: plan ? formatPlanAmountInput(plan, paidOn, locale) : '',
    currency: (plan ?? defaults).currency,
    paidOn,
    kind: plan || defaults.projectServiceId ? 'payment' : 'purchase',
    note: '',
  };
}

export function createSavedPaymentValues(payment: Payment, locale: string): PaymentFormValues {
  const { planId, projectServiceId, amountMinor, currency, paidOn, kind, note } = payment;
  const amountText = formatAmountInput(amountMinor, currency, locale);
  return { planId, projectServiceId, amountText, currency, paidOn, kind, note };
}

export function createPaymentFormSchema(payment: Payment | null, locale: string) {
  return z
    .custom<PaymentFormValues>()
    .transform((values, issues) =>
      parseCostForm(
        issues,
        parseAmountValues(values, payment, locale),
        paymentSchema,
        (amountMinor) => ({ ...values, amountMinor }),
      ),
    );
}
