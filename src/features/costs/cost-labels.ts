import type { PaymentKind } from '@/domain/records/payment';
import type { Plan, PlanPeriod } from '@/domain/records/plan';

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
