import spendCases from '../../../test/cases/spend.json';
import { buildPlan } from '../../../test/spend-fixtures';
import { addPriceChange } from './plan-prices';
import { getLast30DaysRange, getThisYearRange } from './spend-ranges';
import type { SpendPayment, SpendPlan } from './spend-types';
import { summarizeSpend } from './summarize-spend';

test.each(spendCases)('$name', ({ plans, payments, range, today, expected }) => {
  const { totalsByCurrency, charges, renewals } = summarizeSpend({
    plans: plans as SpendPlan[],
    payments: payments as SpendPayment[],
    range,
    today,
  });

  expect({
    totalsByCurrency,
    estimateDates: charges.filter(({ isEstimate }) => isEstimate).map(({ date }) => date),
    renewalDates: renewals.map(({ date }) => date),
  }).toEqual(expected);
});

test('the 30-day range is today minus 30 through today', () => {
  expect(getLast30DaysRange('2027-01-11')).toEqual({ start: '2026-12-12', end: '2027-01-11' });
});

test('the range of this year is January 1 through today', () => {
  expect(getThisYearRange('2027-09-18')).toEqual({ start: '2027-01-01', end: '2027-09-18' });
});

describe('price changes', () => {
  const april = { effectiveDate: '2027-04-01', amountMinor: 1400 };
  const june = { effectiveDate: '2027-06-01', amountMinor: 1600 };

  test.each([
    ['one change', [april], 7200],
    ['changes stored out of order', [june, april], 7400],
    ['a change in the middle of a period', [{ ...april, effectiveDate: '2027-04-02' }], 6800],
  ])('10.00 monthly from January to June with %s', (_name, priceChanges, expectedMinor) => {
    const summary = summarizeSpend({
      plans: [buildPlan({ amountMinor: 1000, priceChanges })],
      payments: [],
      range: { start: '2027-01-01', end: '2027-06-30' },
      today: '2027-06-30',
    });

    expect(summary.totalsByCurrency).toEqual({ USD: expectedMinor });
  });

  test('a new change keeps later changes', () => {
    expect(addPriceChange([june], april)).toEqual([april, june]);
  });

  test('a new change replaces the change on the same date', () => {
    expect(addPriceChange([{ ...april, amountMinor: 1 }], april)).toEqual([april]);
  });
});
