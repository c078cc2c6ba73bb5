import { isInRange } from '../dates/calendar-date';
import { groupBy } from '../group-by';
import { sumByCurrency, type TotalsByCurrency } from '../money/money';
import type { PlanPeriod } from '../records/plan';
import { isPlanActive } from './occurrences';
import { getPlanAmount } from './plan-prices';
import { getUsageRange } from './spend-ranges';
import type { SpendInput } from './summarize-spend';

const PERIODS_PER_YEAR: Record<PlanPeriod, number> = {
  week: 52,
  month: 12,
  quarter: 4,
  year: 1,
};

export interface MonthlySpend {
  /** `plansByCurrency` plus `usageByCurrency`. */
  totalsByCurrency: TotalsByCurrency;
  /** The monthly equivalent of the active plans at today's prices. */
  plansByCurrency: TotalsByCurrency;
  /** Usage dated after the same day last month, through today. */
  usageByCurrency: TotalsByCurrency;
}

export function computeMonthlySpend({ plans, payments, today }: SpendInput): MonthlySpend {
  const yearlyAmounts = plans
    .filter((plan) => isPlanActive(plan, today))
    .map((plan) => ({
      currency: plan.currency,
      amountMinor: getPlanAmount(plan, today) * PERIODS_PER_YEAR[plan.period],
    }));
  const monthlyAmounts = Object.entries(sumByCurrency(yearlyAmounts)).map(
    ([currency, yearlyMinor]) => ({ currency, amountMinor: Math.round(yearlyMinor / 12) }),
  );

  const usageRange = getUsageRange(today);
  const usage = payments.filter(
    ({ kind, paidOn }) => kind === 'usage' && isInRange(paidOn, usageRange),
  );

  return {
    totalsByCurrency: sumByCurrency([...monthlyAmounts, ...usage]),
    plansByCurrency: sumByCurrency(monthlyAmounts),
    usageByCurrency: sumByCurrency(usage),
  };
}

/** Computes the monthly spend of each group of services, such as a project's. */
export function computeMonthlyTotalsByKey(
  { plans, payments, today }: SpendInput,
  getKey: (projectServiceId: string) => string,
): Map<string, TotalsByCurrency> {
  const plansByKey = groupBy(plans, ({ projectServiceId }) => getKey(projectServiceId));
  const paymentsByKey = groupBy(payments, ({ projectServiceId }) => getKey(projectServiceId));

  const totalsByKey = new Map<string, TotalsByCurrency>();
  for (const key of new Set([...plansByKey.keys(), ...paymentsByKey.keys()])) {
    const input = {
      plans: plansByKey.get(key) ?? [],
      payments: paymentsByKey.get(key) ?? [],
      today,
    };
    totalsByKey.set(key, computeMonthlySpend(input).totalsByCurrency);
  }
  return totalsByKey;
}
