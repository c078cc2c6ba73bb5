import type { SqlExecutor } from '@/db/sql-executor';
import { getMonth } from '@/domain/dates/calendar-date';
import { groupBy } from '@/domain/group-by';
import { sumByCurrency, type TotalsByCurrency } from '@/domain/money/money';
import {
  getBreakdownKey,
  getBreakdownLabel,
  type BreakdownDimension,
} from '@/domain/spend/cost-report';
import type { Charge } from '@/domain/spend/spend-types';

import { loadSpend, type ChargeDetails, type SpendQuery } from './load-spend';

export interface ChargeListQuery extends SpendQuery {
  /** With `groupKey`, selects one row of a breakdown. */
  dimension?: BreakdownDimension;
  groupKey?: string;
}

export interface ChargeList {
  /** Newest first. */
  chargesByMonth: Map<string, Charge[]>;
  totalsByCurrency: TotalsByCurrency;
  /** The name of the selected breakdown row, while it has charges. */
  groupLabel: string | undefined;
  details: ChargeDetails;
}

export async function loadChargeList(
  executor: SqlExecutor,
  { dimension, groupKey, ...query }: ChargeListQuery,
): Promise<ChargeList> {
  const spend = await loadSpend(executor, query);
  const isInGroup = ({ projectServiceId }: Charge) =>
    !dimension || getBreakdownKey(spend.sources.get(projectServiceId), dimension) === groupKey;
  const charges = spend.charges.filter(isInGroup).reverse();
  const source = spend.sources.get(charges[0]?.projectServiceId ?? '');

  return {
    chargesByMonth: groupBy(charges, ({ date }) => getMonth(date)),
    totalsByCurrency: sumByCurrency(charges),
    groupLabel: dimension && source && getBreakdownLabel(source, dimension),
    details: spend,
  };
}
