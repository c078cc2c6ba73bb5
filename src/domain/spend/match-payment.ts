import { addDays, countDaysBetween } from '../dates/calendar-date';
import { createEstimate, indexPaidDates } from './estimates';
import { findCurrentOccurrence, findUnpaidOccurrence } from './occurrences';
import type { Charge, SpendPayment, SpendPlan } from './spend-types';

export interface PaymentMatch {
  /** The occurrence whose period contains the payment; null before the plan or after its end. */
  current: Charge | null;
  /** Whether another payment has already replaced the estimate of `current`. */
  isCurrentPaid: boolean;
  /** The next unpaid occurrence, when it is nearer to the payment than `current`. */
  nearer: Charge | null;
}

/** Finds the estimate that a payment dated `paidOn` replaces. `otherPayments` excludes it. */
export function matchPayment(
  plan: SpendPlan,
  otherPayments: readonly SpendPayment[],
  paidOn: string,
): PaymentMatch {
  const paidDates = indexPaidDates(otherPayments)(plan);
  const currentDate = findCurrentOccurrence(plan, paidOn);
  const nextDate = findUnpaidOccurrence(plan, paidDates, addDays(paidOn, 1));

  const daysSinceCurrent = currentDate === null ? Infinity : countDaysBetween(currentDate, paidOn);
  const isNextNearer = nextDate !== null && countDaysBetween(paidOn, nextDate) < daysSinceCurrent;
  return {
    current: currentDate === null ? null : createEstimate(plan, currentDate),
    isCurrentPaid: currentDate !== null && paidDates.has(currentDate),
    nearer: isNextNearer ? createEstimate(plan, nextDate) : null,
  };
}
