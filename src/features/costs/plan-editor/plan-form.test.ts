import type { Plan } from '@/domain/records/plan';

import { createPlanFormSchema, createPlanFormValues, type PlanFormValues } from './plan-form';

const projectServiceId = '00000000-0000-4000-8000-000000000001';
const aprilChange = { effectiveDate: '2027-04-01', amountMinor: 1400 };
const savedPlan: Plan = {
  id: 'plan-1',
  updatedAt: 0,
  projectServiceId,
  name: 'Pro',
  amountMinor: 1000,
  currency: 'USD',
  period: 'month',
  startDate: '2027-01-01',
  endDate: null,
  priceChanges: [aprilChange],
  remindDaysBefore: null,
};

function submitForm(plan: Plan | null, edits: Partial<PlanFormValues>) {
  const context = { plan, today: '2027-06-15', locale: 'en-US' };
  const values = createPlanFormValues(context, { projectServiceId, currency: 'USD' });
  return createPlanFormSchema(context).safeParse({ ...values, ...edits });
}

test.each<[string, Partial<PlanFormValues>, Partial<Plan>]>([
  ['an unedited form keeps the prices', {}, { amountMinor: 1000, priceChanges: [aprilChange] }],
  [
    'a new amount applies from today by default',
    { amountText: '16' },
    {
      amountMinor: 1000,
      priceChanges: [aprilChange, { effectiveDate: '2027-06-15', amountMinor: 1600 }],
    },
  ],
  [
    'a correction replaces every price',
    { amountText: '16', priceScope: 'everyPeriod' },
    { amountMinor: 1600, priceChanges: [] },
  ],
  [
    'a change on startDate replaces the first price',
    { amountText: '9', effectiveDate: '2027-01-01' },
    { amountMinor: 900, priceChanges: [aprilChange] },
  ],
  [
    'a new currency drops the prices in the old one',
    { amountText: '1500', currency: 'JPY' },
    { amountMinor: 1500, currency: 'JPY', priceChanges: [] },
  ],
  ['a reminder defaults to 3 days', { hasReminder: true }, { remindDaysBefore: 3 }],
])('%s', (_name, edits, expected) => {
  expect(submitForm(savedPlan, edits).data).toMatchObject(expected);
});

test('the reminder of a yearly plan defaults to 30 days', () => {
  const result = submitForm({ ...savedPlan, period: 'year' }, { hasReminder: true });

  expect(result.data?.remindDaysBefore).toBe(30);
});

test('an unedited amount with 3 decimals is kept', () => {
  const plan = { ...savedPlan, currency: 'KWD', amountMinor: 1234, priceChanges: [] };

  expect(submitForm(plan, { name: 'Team' }).data?.amountMinor).toBe(1234);
});

test('reports endDate while the amount and the service are still empty', () => {
  const result = submitForm(null, { projectServiceId: '', endDate: '2027-06-14' });

  expect(result.error?.issues.map(({ path }) => path[0])).toEqual([
    'amountText',
    'projectServiceId',
    'endDate',
  ]);
});

test.each(['', '1.5', '366'])('rejects "%s" as remindDaysBefore', (remindDaysBefore) => {
  const result = submitForm(savedPlan, { hasReminder: true, remindDaysBefore });

  expect(result.error?.issues[0]?.message).toBe('Enter a number of days from 0 to 365.');
});
