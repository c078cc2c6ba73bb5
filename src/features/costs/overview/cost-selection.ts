import { getEarlierDate, getLaterDate, type DateRange } from '@/domain/dates/calendar-date';
import type { BreakdownDimension } from '@/domain/spend/cost-report';
import { getLast30DaysRange, getThisYearRange } from '@/domain/spend/spend-ranges';

export type RangePreset = 'last30Days' | 'thisYear' | 'custom';

/** What the user has chosen on the Costs tab. */
export interface CostSelection {
  preset: RangePreset;
  /** Null until a custom range is first chosen. */
  customRange: DateRange | null;
  /** Null means All. */
  projectId: string | null;
  currency: string | null;
  /** The currency of the chart and the breakdown while `currency` is null. */
  chartCurrency: string | null;
  /** The month of the selected bar. */
  month: string | null;
  dimension: BreakdownDimension;
}

export const INITIAL_SELECTION: CostSelection = {
  preset: 'last30Days',
  customRange: null,
  projectId: null,
  currency: null,
  chartCurrency: null,
  month: null,
  dimension: 'service',
};

export function getSelectedRange({ preset, customRange }: CostSelection, today: string): DateRange {
  if (preset === 'custom' && customRange) return customRange;
  return preset === 'thisYear' ? getThisYearRange(today) : getLast30DaysRange(today);
}

/** Moves the end too when `start` would pass it. */
export function setRangeStart(range: DateRange, start: string): DateRange {
  return { start, end: getLaterDate(start, range.end) };
}

/** Moves the start too when `end` would precede it. */
export function setRangeEnd(range: DateRange, end: string): DateRange {
  return { start: getEarlierDate(range.start, end), end };
}
