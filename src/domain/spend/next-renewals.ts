import { compareStrings } from '../compare-strings';
import { createEstimate, indexPaidDates } from './estimates';
import { findUnpaidOccurrence } from './occurrences';
import type { Charge } from './spend-types';
import type { SpendInput } from './summarize-spend';

/** Lists each plan's first unpaid occurrence from today on, however distant, soonest first. */
export function listNextRenewals({ plans, payments, today }: SpendInput): Charge[] {
  const getPaidDates = indexPaidDates(payments);
  return plans
    .flatMap((plan) => {
      const date = findUnpaidOccurrence(plan, getPaidDates(plan), today);
      return date === null ? [] : [createEstimate(plan, date)];
    })
    .sort((first, second) => compareStrings(first.date, second.date));
}
