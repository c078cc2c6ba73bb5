import { compareStrings } from '../compare-strings';
import type { PriceChange } from '../records/plan';
import type { PlanPrices } from './spend-types';

/** Returns the price in effect on `date`. `priceChanges` may be in any order. */
export function getPlanAmount(plan: PlanPrices, date: string): number {
  let latestChange: PriceChange | undefined;
  for (const change of plan.priceChanges ?? []) {
    const isLater = !latestChange || change.effectiveDate > latestChange.effectiveDate;
    if (change.effectiveDate <= date && isLater) latestChange = change;
  }
  return (latestChange ?? plan).amountMinor;
}

/** Adds `change`, replacing a change on the same date and keeping the others. */
export function addPriceChange(
  priceChanges: readonly PriceChange[],
  change: PriceChange,
): PriceChange[] {
  return priceChanges
    .filter(({ effectiveDate }) => effectiveDate !== change.effectiveDate)
    .concat(change)
    .sort((first, second) => compareStrings(first.effectiveDate, second.effectiveDate));
}
