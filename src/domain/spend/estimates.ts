import { groupBy } from '../group-by';
import { createOccurrenceSequence } from './occurrences';
import { getPlanAmount } from './plan-prices';
import type { Charge, SpendPayment, SpendPlan } from './spend-types';

/** Returns the occurrence dates of a plan whose estimates a payment has replaced. */
export type PaidDatesLookup = (plan: SpendPlan) => ReadonlySet<string>;

/** A payment of kind "payment" replaces the estimate of the period in which it is dated. */
export function indexPaidDates(payments: readonly SpendPayment[]): PaidDatesLookup {
  const planPayments = payments.filter(({ kind }) => kind === 'payment');
  const paymentsByPlanId = groupBy(planPayments, ({ planId }) => planId);

  return (plan) => {
    const sequence = createOccurrenceSequence(plan);
    const ownPayments = paymentsByPlanId.get(plan.id) ?? [];
    return new Set(ownPayments.map(({ paidOn }) => sequence.getDate(sequence.findIndex(paidOn))));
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
