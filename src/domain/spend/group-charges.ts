import { countBy } from '../count-by';
import { getMonth, listMonths, type DateRange } from '../dates/calendar-date';
import type { Charge } from './spend-types';

export interface ChargeGroup {
  key: string;
  totalMinor: number;
  paidMinor: number;
  estimatedMinor: number;
}

export function createEmptyGroup(key: string): ChargeGroup {
  return { key, totalMinor: 0, paidMinor: 0, estimatedMinor: 0 };
}

function sumByKey(charges: readonly Charge[], getKey: (charge: Charge) => string) {
  const groupsByKey = new Map<string, ChargeGroup>();
  for (const charge of charges) {
    const key = getKey(charge);
    const group = groupsByKey.get(key) ?? createEmptyGroup(key);
    group.totalMinor += charge.amountMinor;
    if (charge.isEstimate) group.estimatedMinor += charge.amountMinor;
    else group.paidMinor += charge.amountMinor;
    groupsByKey.set(key, group);
  }
  return groupsByKey;
}

/** Returns one group per currency, keyed by its code, the most frequent currency first. */
export function groupByCurrency(charges: readonly Charge[]): ChargeGroup[] {
  const chargeCounts = countBy(charges, ({ currency }) => currency);
  return [...sumByKey(charges, ({ currency }) => currency).values()].sort(
    (first, second) => (chargeCounts.get(second.key) ?? 0) - (chargeCounts.get(first.key) ?? 0),
  );
}

/** Returns one group per month of `range`, empty months included. `charges` share a currency. */
export function groupByMonth(charges: readonly Charge[], range: DateRange): ChargeGroup[] {
  const groupsByMonth = sumByKey(charges, ({ date }) => getMonth(date));
  return listMonths(range).map((month) => groupsByMonth.get(month) ?? createEmptyGroup(month));
}

/** Returns one group per key, the largest first. `charges` share a currency. */
export function groupChargesBy(
  charges: readonly Charge[],
  getKey: (charge: Charge) => string,
): ChargeGroup[] {
  return [...sumByKey(charges, getKey).values()].sort(
    (first, second) => second.totalMinor - first.totalMinor,
  );
}
