import { addDays, addMonths } from '../dates/calendar-date';
import type { PlanPeriod } from '../records/plan';
import { createEstimate, indexPaidDates } from './estimates';
import { listOccurrences } from './occurrences';
import type { Charge, SpendPayment, SpendPlan } from './spend-types';

/** Reminders are listed this far ahead so that they keep arriving while the app stays closed. */
const REMINDER_HORIZON_MONTHS = 12;

type RemindablePlan = SpendPlan & { remindDaysBefore: number | null };

export interface PlanReminder<Plan> {
  plan: Plan;
  /** The unpaid occurrence that the reminder announces. */
  renewal: Charge;
  /** The calendar date of delivery, today or later. */
  remindOn: string;
}

export function getDefaultRemindDays(period: PlanPeriod): number {
  return period === 'year' ? 30 : 3;
}

/** Lists the reminders of the next 12 months. `payments` must include those dated from today on. */
export function listPlanReminders<Plan extends RemindablePlan>(input: {
  plans: readonly Plan[];
  payments: readonly SpendPayment[];
  today: string;
}): PlanReminder<Plan>[] {
  const getPaidDates = indexPaidDates(input.payments);
  return input.plans.flatMap((plan) => {
    const { remindDaysBefore } = plan;
    if (remindDaysBefore === null) return [];

    const paidDates = getPaidDates(plan);
    const start = addDays(input.today, remindDaysBefore);
    return listOccurrences(plan, { start, end: addMonths(start, REMINDER_HORIZON_MONTHS) })
      .filter((date) => !paidDates.has(date))
      .map((date) => ({
        plan,
        renewal: createEstimate(plan, date),
        remindOn: addDays(date, -remindDaysBefore),
      }));
  });
}
