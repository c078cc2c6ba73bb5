import { listSpendPayments } from '@/db/queries/costs';
import { listPlans } from '@/db/repositories/plans';
import type { ProjectServiceFilter } from '@/db/repositories/project-services';
import type { SqlExecutor } from '@/db/sql-executor';
import type { DateRange } from '@/domain/dates/calendar-date';
import { indexById } from '@/domain/index-by-id';
import { sumByCurrency, type Money } from '@/domain/money/money';
import type { Payment } from '@/domain/records/payment';
import type { Plan } from '@/domain/records/plan';
import type { ChargeSources } from '@/domain/spend/cost-report';
import { getRenewalRange } from '@/domain/spend/spend-ranges';
import { summarizeSpend, type SpendSummary } from '@/domain/spend/summarize-spend';

import { loadChargeSources } from './load-charge-sources';

export interface SpendQuery extends ProjectServiceFilter {
  range: DateRange;
  today: string;
  currency?: string;
}

/** The records that name a charge. */
export interface ChargeDetails {
  sources: ChargeSources;
  plansById: ReadonlyMap<string | null, Plan>;
  paymentsById: ReadonlyMap<string | null, Payment>;
}

export type LoadedSpend = SpendSummary & ChargeDetails;

export async function loadSpend(executor: SqlExecutor, query: SpendQuery): Promise<LoadedSpend> {
  const { range, today, currency } = query;
  const plans = await listPlans(executor, query);
  const estimateRanges = [range, getRenewalRange(today)];
  const payments = await listSpendPayments(executor, { ...query, estimateRanges });

  // Filtered after accrual: a payment made before its plan changed currency replaces an estimate.
  const summary = summarizeSpend({ plans, payments, range, today });
  return {
    ...(currency === undefined ? summary : selectCurrency(summary, currency)),
    sources: await loadChargeSources(executor),
    plansById: indexById(plans),
    paymentsById: indexById(payments),
  };
}

function selectCurrency(summary: SpendSummary, currency: string): SpendSummary {
  const hasCurrency = (amount: Money) => amount.currency === currency;
  const charges = summary.charges.filter(hasCurrency);
  return {
    totalsByCurrency: sumByCurrency(charges),
    charges,
    renewals: summary.renewals.filter(hasCurrency),
  };
}
