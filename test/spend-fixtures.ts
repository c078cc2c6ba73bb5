import type { SpendPayment, SpendPlan } from '@/domain/spend/spend-types';

/** Returns a monthly plan of 20.00 USD from 2027-01-01. */
export function buildPlan(overrides: Partial<SpendPlan> = {}): SpendPlan {
  return {
    id: 'plan-1',
    projectServiceId: 'service-1',
    amountMinor: 2000,
    currency: 'USD',
    period: 'month',
    startDate: '2027-01-01',
    endDate: null,
    ...overrides,
  };
}

/** Returns a payment of 20.00 USD for the plan of `buildPlan`. */
export function buildPayment(overrides: Partial<SpendPayment> = {}): SpendPayment {
  return {
    id: 'payment-1',
    planId: 'plan-1',
    projectServiceId: 'service-1',
    amountMinor: 2000,
    currency: 'USD',
    paidOn: '2027-01-01',
    kind: 'payment',
    ...overrides,
  };
}
