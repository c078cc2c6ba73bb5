import { getEarlierDate, isInRange, type DateRange } from '../dates/calendar-date';
import { groupBy } from '../group-by';
import { sumByCurrency, type TotalsByCurrency } from '../money/money';
import { createEstimate, createPaidCharge, indexPaidDates } from './estimates';
import { listOccurrences } from './occurrences';
import { getRenewalRange } from './spend-ranges';
import type { Charge, SpendPayment, SpendPlan } from './spend-types';

export interface SpendInput {
  plans: readonly SpendPlan[];
  payments: readonly SpendPayment[];
  today: string;
}

export interface SpendSummary {
  totalsByCurrency: TotalsByCurrency;
  /** Payments and estimates dated inside the range, oldest first. */
  charges: Charge[];
  /** Unpaid occurrences from today through today + 30, soonest first. */
  renewals: Charge[];
}

export function summarizeSpend({
  plans,
  payments,
  range,
  today,
}: SpendInput & { range: DateRange }): SpendSummary {
  const renewalRange = getRenewalRange(today);
  const accrualRange = { start: range.start, end: getEarlierDate(range.end, renewalRange.end) };
  const getPaidDates = indexPaidDates(payments);

  const charges = payments.filter(({ paidOn }) => isInRange(paidOn, range)).map(createPaidCharge);
  const renewals: Charge[] = [];
  for (const plan of plans) {
    const paidDates = getPaidDates(plan);
    for (const date of listOccurrences(plan, accrualRange)) {
      if (!paidDates.has(date)) charges.push(createEstimate(plan, date));
    }
    for (const date of listOccurrences(plan, renewalRange)) {
      if (!paidDates.has(date)) renewals.push(createEstimate(plan, date));
    }
  }

  return {
    totalsByCurrency: sumByCurrency(charges),
    charges: sortByDate(charges),
    renewals: sortByDate(renewals),
  };
}

/** Sorts only the distinct dates, because a comparator call per charge is slow without a JIT. */
function sortByDate(charges: readonly Charge[]): Charge[] {
  const chargesByDate = groupBy(charges, ({ date }) => date);
  return [...chargesByDate.keys()].sort().flatMap((date) => chargesByDate.get(date) ?? []);
}
