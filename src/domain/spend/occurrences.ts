import {
  addDays,
  addMonthsToParts,
  countDaysBetween,
  countMonthsBetween,
  getEarlierDate,
  splitDate,
  type DateRange,
} from '../dates/calendar-date';
import type { PlanSchedule } from './spend-types';

const DAYS_PER_WEEK = 7;
const MONTHS_PER_PERIOD = { month: 1, quarter: 3, year: 12 };

/** A plan's billing dates by index, where index 0 is `startDate`. It ignores `endDate`. */
export interface OccurrenceSequence {
  getDate(index: number): string;
  /** Returns the index of the last occurrence on or before `date`; negative before `startDate`. */
  findIndex(date: string): number;
}

/** Each date is computed from `startDate`, so clamping in February does not shift March. */
export function createOccurrenceSequence({ period, startDate }: PlanSchedule): OccurrenceSequence {
  if (period === 'week') {
    return {
      getDate: (index) => addDays(startDate, index * DAYS_PER_WEEK),
      findIndex: (date) => Math.floor(countDaysBetween(startDate, date) / DAYS_PER_WEEK),
    };
  }

  const startParts = splitDate(startDate);
  const monthCount = MONTHS_PER_PERIOD[period];
  const getDate = (index: number) => addMonthsToParts(startParts, index * monthCount);
  return {
    getDate,
    findIndex(date) {
      const index = Math.floor(countMonthsBetween(startParts, splitDate(date)) / monthCount);
      return getDate(index) > date ? index - 1 : index;
    },
  };
}

/** Lists the plan's billing dates inside `range`, without visiting earlier ones. */
export function listOccurrences(plan: PlanSchedule, range: DateRange): string[] {
  const sequence = createOccurrenceSequence(plan);
  const firstIndex = Math.max(0, sequence.findIndex(addDays(range.start, -1)) + 1);
  const lastIndex = sequence.findIndex(getEarlierDate(range.end, plan.endDate ?? range.end));

  const dates: string[] = [];
  for (let index = firstIndex; index <= lastIndex; index += 1) dates.push(sequence.getDate(index));
  return dates;
}

/** Returns the occurrence whose period, [occurrence, next occurrence), contains `date`. */
export function findCurrentOccurrence(plan: PlanSchedule, date: string): string | null {
  const sequence = createOccurrenceSequence(plan);
  const index = sequence.findIndex(date);
  if (index < 0) return null;
  const occurrence = sequence.getDate(index);
  return hasEndedBefore(plan, occurrence) ? null : occurrence;
}

/** Returns the first occurrence on or after `date` that is not in `paidDates`. */
export function findUnpaidOccurrence(
  plan: PlanSchedule,
  paidDates: ReadonlySet<string>,
  date: string,
): string | null {
  const sequence = createOccurrenceSequence(plan);
  let index = Math.max(0, sequence.findIndex(addDays(date, -1)) + 1);
  while (paidDates.has(sequence.getDate(index))) index += 1;
  const occurrence = sequence.getDate(index);
  return hasEndedBefore(plan, occurrence) ? null : occurrence;
}

export function hasEndedBefore({ endDate }: PlanSchedule, date: string): boolean {
  return typeof endDate === 'string' && endDate < date;
}

export function isPlanActive(plan: PlanSchedule, date: string): boolean {
  return plan.startDate <= date && !hasEndedBefore(plan, date);
}

export function sortEndedPlansLast<Plan extends PlanSchedule>(
  plans: readonly Plan[],
  today: string,
): Plan[] {
  return [
    ...plans.filter((plan) => !hasEndedBefore(plan, today)),
    ...plans.filter((plan) => hasEndedBefore(plan, today)),
  ];
}
