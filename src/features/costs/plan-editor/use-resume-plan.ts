import { useDatabase } from '@/db/database-context';
import { createPlan, updatePlan } from '@/db/repositories/plans';
import { addDays } from '@/domain/dates/calendar-date';
import { formatCount } from '@/domain/format-count';
import { pickChangedFields } from '@/domain/records/changed-fields';
import type { Plan } from '@/domain/records/plan';
import { listOccurrences } from '@/domain/spend/occurrences';
import { getPlanAmount } from '@/domain/spend/plan-prices';
import { useAlert, type SaveResult } from '@/ui';

import { getPlanName } from '../cost-labels';
import type { PlanValues } from './plan-form';

const BUTTONS = [
  { label: 'Cancel', style: 'cancel' },
  { label: 'It never stopped' },
  { label: 'Start again today' },
] as const;

/** Counts the billing dates after `endDate` and before `today`. */
function countMissedOccurrences({ endDate, ...schedule }: Plan, today: string): number {
  if (endDate === null) return 0;
  const range = { start: addDays(endDate, 1), end: addDays(today, -1) };
  return listOccurrences({ ...schedule, endDate: null }, range).length;
}

/** Returns a function that undoes `plan`'s cancellation and saves the form's other `values`. */
export function useResumePlan(plan: Plan, today: string) {
  const database = useDatabase();
  const showAlert = useAlert();

  async function clearEndDate(values: PlanValues): Promise<void> {
    await updatePlan(database, plan.id, { ...pickChangedFields(plan, values), endDate: null });
  }

  /** A plan has one date range, so a gap needs a second plan. */
  async function createSuccessor(values: PlanValues): Promise<void> {
    await createPlan(database, {
      ...values,
      amountMinor: getPlanAmount(values, today),
      priceChanges: values.priceChanges.filter(({ effectiveDate }) => effectiveDate > today),
      startDate: today,
      endDate: null,
    });
  }

  return async (values: PlanValues): Promise<SaveResult> => {
    const missedCount = countMissedOccurrences(plan, today);
    if (missedCount === 0) return clearEndDate(values);

    const buttonIndex = await showAlert({
      title: `Resume ${getPlanName(plan)}?`,
      message: `It missed ${formatCount(missedCount, 'charge')}. Starting again adds a new plan and leaves that gap empty.`,
      buttons: BUTTONS,
    });
    if (buttonIndex === 1) return clearEndDate(values);
    return buttonIndex === 2 ? createSuccessor(values) : 'keep-open';
  };
}
