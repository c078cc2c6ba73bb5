import { SERVICE_CATEGORY_LABELS, type CatalogService } from '../catalog/catalog';
import { getMonth, type DateRange } from '../dates/calendar-date';
import type { Plan } from '../records/plan';
import type { Project } from '../records/project';
import {
  createEmptyGroup,
  groupByCurrency,
  groupChargesBy,
  groupByMonth,
  type ChargeGroup,
} from './group-charges';
import type { Charge } from './spend-types';

export const BREAKDOWN_DIMENSIONS = ['project', 'service', 'category'] as const;

export type BreakdownDimension = (typeof BREAKDOWN_DIMENSIONS)[number];

/** The project service that a charge belongs to. */
export interface ChargeSource {
  project: Pick<Project, 'id' | 'name' | 'logoUri'>;
  service: CatalogService;
}

/** Keyed by project service ID. */
export type ChargeSources = ReadonlyMap<string, ChargeSource>;

export interface CostReportInput {
  charges: readonly Charge[];
  sources: ChargeSources;
  range: DateRange;
  dimension: BreakdownDimension;
  /** Narrows everything except `months`. */
  month: string | null;
  /** Applies if a charge has this currency; otherwise the most frequent currency does. */
  preferredCurrency: string | null;
}

export interface CostReport {
  /** One total per currency, keyed by its code. */
  totals: ChargeGroup[];
  /** The currency of `months` and `breakdown`; null when the range has no charges. */
  currency: string | null;
  months: ChargeGroup[];
  breakdown: ChargeGroup[];
  /** The charges behind `totals`, newest first. */
  charges: Charge[];
}

/** A service is grouped by catalog entry, so one row covers its use in every project. */
export function getBreakdownKey(source: ChargeSource | undefined, dimension: BreakdownDimension) {
  if (!source) return '';
  if (dimension === 'project') return source.project.id;
  return dimension === 'service' ? source.service.id : source.service.category;
}

export function getBreakdownLabel(
  { project, service }: ChargeSource,
  dimension: BreakdownDimension,
) {
  if (dimension === 'project') return project.name;
  return dimension === 'service' ? service.name : SERVICE_CATEGORY_LABELS[service.category];
}

/** Returns "Vercel Pro", or "Vercel" without a plan or for a plan without a name. */
export function getChargeTitle(source: ChargeSource | undefined, plan: Plan | undefined): string {
  return `${source?.service.name ?? ''} ${plan?.name ?? ''}`.trim();
}

/** `input.charges` are dated inside `input.range`, oldest first. */
export function buildCostReport(input: CostReportInput): CostReport {
  const { charges, sources, range, dimension, month, preferredCurrency } = input;
  const rangeTotals = groupByCurrency(charges);
  const currency =
    (rangeTotals.find(({ key }) => key === preferredCurrency) ?? rangeTotals[0])?.key ?? null;
  const hasCurrency = (charge: Charge) => charge.currency === currency;
  const selectedCharges = charges.filter(({ date }) => month === null || getMonth(date) === month);

  return {
    totals: month === null ? rangeTotals : sumEachCurrency(selectedCharges, rangeTotals),
    currency,
    months: groupByMonth(charges.filter(hasCurrency), range),
    breakdown: groupChargesBy(selectedCharges.filter(hasCurrency), ({ projectServiceId }) =>
      getBreakdownKey(sources.get(projectServiceId), dimension),
    ),
    charges: selectedCharges.reverse(),
  };
}

/** Keeps the currencies of `rangeTotals` in order, so selecting a month moves nothing on screen. */
function sumEachCurrency(charges: readonly Charge[], rangeTotals: readonly ChargeGroup[]) {
  const totals = groupByCurrency(charges);
  return rangeTotals.map(
    ({ key }) => totals.find((total) => total.key === key) ?? createEmptyGroup(key),
  );
}
