import { buildPayment, buildPlan } from '../../../test/spend-fixtures';
import { computeMonthlySpend } from './monthly-spend';
import type { SpendPayment, SpendPlan } from './spend-types';

const today = '2027-03-15';

test.each<[string, Partial<SpendPlan>[], Record<string, number>]>([
  [
    'adds 90.00 yearly and 10.00 monthly to 17.50',
    [{ amountMinor: 9000, period: 'year' }, { amountMinor: 1000 }],
    { USD: 1750 },
  ],
  ['multiplies a weekly plan by 52/12', [{ amountMinor: 500, period: 'week' }], { USD: 2167 }],
  ['divides a quarterly plan by 3', [{ amountMinor: 9000, period: 'quarter' }], { USD: 3000 }],
  ['rounds once', Array(3).fill({ amountMinor: 100, period: 'quarter' }), { USD: 100 }],
  ['omits an ended plan', [{ endDate: '2027-03-14' }], {}],
  ['includes a plan that ends today', [{ endDate: today }], { USD: 2000 }],
  ['omits a plan that has not started', [{ startDate: '2027-03-16' }], {}],
  ['keeps currencies separate', [{}, { currency: 'EUR' }], { USD: 2000, EUR: 2000 }],
  [
    'uses the price in effect today',
    [{ priceChanges: [{ effectiveDate: today, amountMinor: 2500 }] }],
    { USD: 2500 },
  ],
])('%s', (_name, overrides, expected) => {
  const spend = computeMonthlySpend({ plans: overrides.map(buildPlan), payments: [], today });

  expect(spend.totalsByCurrency).toEqual(expected);
});

test.each<[SpendPayment['kind'], string, number]>([
  ['usage', '2027-02-15', 2000],
  ['usage', '2027-02-16', 2700],
  ['usage', '2027-03-15', 2700],
  ['usage', '2027-03-16', 2000],
  ['purchase', '2027-03-01', 2000],
  ['payment', '2027-03-01', 2000],
])('a 20.00 plan with 7.00 of kind %s on %s gives %d', (kind, paidOn, expectedMinor) => {
  const payments = [buildPayment({ kind, paidOn, amountMinor: 700 })];

  const spend = computeMonthlySpend({ plans: [buildPlan()], payments, today });

  expect(spend.totalsByCurrency).toEqual({ USD: expectedMinor });
});
