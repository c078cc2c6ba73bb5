import {
  BREAKDOWN_DIMENSIONS,
  type BreakdownDimension,
  type CostReport,
} from '@/domain/spend/cost-report';
import type { ChargeGroup } from '@/domain/spend/group-charges';
import type { Charge } from '@/domain/spend/spend-types';
import type { ListSection } from '@/ui';

import { getChargeKey } from '../charges/charge-row';

const COLLAPSED_ROW_COUNT = 5;

export type SectionKey = 'breakdown' | 'renewals' | 'charges';

export type CostListItem = { key: string } & (
  | { type: 'group'; group: ChargeGroup }
  | { type: 'charge' | 'renewal'; charge: Charge }
  | { type: 'showAll'; sectionKey: SectionKey; rowCount: number }
  | { type: 'noRenewals' }
);

interface CostSectionsInput {
  report: CostReport;
  renewals: readonly Charge[];
  dimension: BreakdownDimension;
  expandedKeys: readonly SectionKey[];
  onChangeDimension: (dimension: BreakdownDimension) => void;
}

/** Lists the rows below the chart. A long section ends in "Show all" until it is expanded. */
export function listCostSections(input: CostSectionsInput): ListSection<CostListItem>[] {
  const { report, renewals, dimension, expandedKeys, onChangeDimension } = input;

  function listItems<Row>(
    sectionKey: SectionKey,
    rows: readonly Row[],
    toItem: (row: Row) => CostListItem,
  ): CostListItem[] {
    // "Show all" is a row itself, so it never replaces a single row.
    if (expandedKeys.includes(sectionKey) || rows.length <= COLLAPSED_ROW_COUNT + 1)
      return rows.map(toItem);
    return [
      ...rows.slice(0, COLLAPSED_ROW_COUNT).map(toItem),
      { type: 'showAll', key: 'showAll', sectionKey, rowCount: rows.length },
    ];
  }

  const dimensionItems = BREAKDOWN_DIMENSIONS.map((option) => ({
    label: `By ${option}`,
    isSelected: option === dimension,
    onSelect: () => onChangeDimension(option),
  }));

  return [
    {
      key: 'breakdown',
      title: 'Breakdown',
      action: { label: `By ${dimension}`, items: dimensionItems },
      items: listItems('breakdown', report.breakdown, (group) => ({
        type: 'group',
        key: group.key,
        group,
      })),
    },
    {
      key: 'renewals',
      title: 'Upcoming renewals (30 d)',
      items:
        renewals.length === 0
          ? [{ type: 'noRenewals', key: 'noRenewals' }]
          : listItems('renewals', renewals, (charge) => ({
              type: 'renewal',
              key: getChargeKey(charge),
              charge,
            })),
    },
    {
      key: 'charges',
      title: 'Charges',
      items: listItems('charges', report.charges, (charge) => ({
        type: 'charge',
        key: getChargeKey(charge),
        charge,
      })),
    },
  ];
}
