import { buildPayment, buildPlan } from '../../../test/spend-fixtures';
import { listNextRenewals } from './next-renewals';

const today = '2027-01-11';

test('lists one renewal per plan, soonest first, beyond 30 days', () => {
  const plans = [buildPlan({ period: 'year' }), buildPlan({ id: 'plan-2' })];

  const renewals = listNextRenewals({ plans, payments: [], today });

  expect(renewals.map(({ date }) => date)).toEqual(['2027-02-01', '2028-01-01']);
});

test('skips a prepaid occurrence', () => {
  const payments = [buildPayment({ paidOn: '2027-02-01' })];

  expect(listNextRenewals({ plans: [buildPlan()], payments, today })[0]?.date).toBe('2027-03-01');
});

test('omits a plan that ends before its next occurrence', () => {
  const plans = [buildPlan({ endDate: '2027-01-31' })];

  expect(listNextRenewals({ plans, payments: [], today })).toEqual([]);
});
