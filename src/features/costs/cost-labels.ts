import type { PaymentKind } from '@/domain/records/payment';
import type { Plan, PlanPeriod } from '@/domain/records/plan';
import type { ChargeSource } from '@/domain/spend/cost-report';

export const PERIOD_LABELS: Record<PlanPeriod, string> = {
  week: 'Weekly',
  month: 'Monthly',
  quarter: 'Quarterly',
  year: 'Yearly',
};

export const KIND_LABELS: Record<PaymentKind, string> = {
  payment: 'Payment',
  purchase: 'Purchase',
  usage: 'Usage',
};

export function getPlanName(plan: Plan): string {
  return plan.name || `${PERIOD_LABELS[plan.period]} plan`;
}

/** Returns "Vercel Pro", or "Vercel" without a plan or for a plan without a name. */
export function getChargeTitle(source: ChargeSource | undefined, plan: Plan | undefined): string {
  return `${source?.service.name ?? ''} ${plan?.name ?? ''}`.trim();
}
