import { buildPayment, buildPlan } from '../../../test/spend-fixtures';
import { listPlanReminders } from './plan-reminders';
import type { SpendPayment } from './spend-types';

function listReminderDates(remindDaysBefore: number | null, payments: SpendPayment[] = []) {
  const plan = { ...buildPlan({ endDate: '2027-03-01' }), remindDaysBefore };
  const reminders = listPlanReminders({ plans: [plan], payments, today: '2027-01-29' });
  return reminders.map(({ remindOn }) => remindOn);
}

test('lists a reminder before each renewal through endDate', () => {
  expect(listReminderDates(3)).toEqual(['2027-01-29', '2027-02-26']);
});

test('omits a reminder whose date has passed', () => {
  expect(listReminderDates(4)).toEqual(['2027-02-25']);
});

test('omits the reminder of a prepaid renewal', () => {
  expect(listReminderDates(3, [buildPayment({ paidOn: '2027-02-01' })])).toEqual(['2027-02-26']);
});

test('lists nothing when remindDaysBefore is null', () => {
  expect(listReminderDates(null)).toEqual([]);
});
