import { createOccurrenceSequence } from './occurrences';
import { getPlanAmount } from './plan-prices';
import type { Charge, SpendPayment, SpendPlan } from './spend-types';

/** Returns the occurrence dates of a plan whose estimates a payment has replaced. */
export type PaidDatesLookup = (plan: SpendPlan) => ReadonlySet<string>;

/** A payment of kind "payment" replaces the estimate of the period in which it is dated. */
export function indexPaidDates(payments: readonly SpendPayment[]): PaidDatesLookup {
  const paymentDatesByPlanId = new Map<string, string[]>();
  for (const { planId, kind, paidOn } of payments) {
    if (!planId || kind !== 'payment') continue;
    const paymentDates = paymentDatesByPlanId.get(planId);
    if (paymentDates) paymentDates.push(paidOn);
    else paymentDatesByPlanId.set(planId, [paidOn]);
  }

  return (plan) => {
    const sequence = createOccurrenceSequence(plan);
    const paymentDates = paymentDatesByPlanId.get(plan.id) ?? [];
    return new Set(paymentDates.map((paidOn) => sequence.getDate(sequence.findIndex(paidOn))));
  };
}

export function createEstimate(plan: SpendPlan, date: string): Charge {
  return {
    date,
    isEstimate: true,
    amountMinor: getPlanAmount(plan, date),
    currency: plan.currency,
    projectServiceId: plan.projectServiceId,
    planId: plan.id,
    paymentId: null,
  };
}

export function createPaidCharge(payment: SpendPayment): Charge {
  return {
    date: payment.paidOn,
    isEstimate: false,
    amountMinor: payment.amountMinor,
    currency: payment.currency,
    projectServiceId: payment.projectServiceId,
    planId: payment.planId ?? null,
    paymentId: payment.id,
  };
}
