import { isInRange } from '../dates/calendar-date';
import { sumByCurrency, type TotalsByCurrency } from '../money/money';
import { isPlanActive } from './occurrences';
import { getPlanAmount } from './plan-prices';
import { getUsageRange } from './spend-ranges';
import type { BillingPeriod } from './spend-types';
import type { SpendInput } from './summarize-spend';

const PERIODS_PER_YEAR: Record<BillingPeriod, number> = {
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
