import { buildPayment, buildPlan } from '../../../test/spend-fixtures';
import { matchPayment } from './match-payment';

const plan = buildPlan({ startDate: '2027-03-10', endDate: '2027-06-10' });

test.each([
  ['on an occurrence', '2027-04-10', '2027-04-10', undefined],
  ['nearer to the current occurrence', '2027-03-20', '2027-03-10', undefined],
  ['equally near to both', '2027-04-25', '2027-04-10', undefined],
  ['nearer to the next occurrence', '2027-04-07', '2027-03-10', '2027-04-10'],
  ['before the plan starts', '2027-03-01', undefined, '2027-03-10'],
  ['late in the last period', '2027-07-09', '2027-06-10', undefined],
  ['after the last period', '2027-07-10', undefined, undefined],
])('matches a payment %s', (_name, paidOn, currentDate, nearerDate) => {
  const { current, nearer } = matchPayment(plan, [], paidOn);

  expect([current?.date, nearer?.date]).toEqual([currentDate, nearerDate]);
});

test('does not offer an occurrence that is already paid', () => {
  const otherPayments = [buildPayment({ paidOn: '2027-04-10' })];

  expect(matchPayment(plan, otherPayments, '2027-04-07').nearer).toBeNull();
});

test('reports that another payment has replaced the current estimate', () => {
  const otherPayments = [buildPayment({ paidOn: '2027-03-12' })];

  expect(matchPayment(plan, otherPayments, '2027-03-20').isCurrentPaid).toBe(true);
});
