import { useMemo, useState } from 'react';

import { useFocusedQuery } from '@/db/use-query';
import { listMonths } from '@/domain/dates/calendar-date';
import { buildCostReport } from '@/domain/spend/cost-report';
import { loadCostOverview } from '@/operations/costs/load-cost-overview';

import { getSelectedRange, INITIAL_SELECTION, type CostSelection } from './cost-selection';

/** Holds the selection of the Costs tab, and loads the report that it describes. */
export function useCostOverview(today: string) {
  const [selection, setSelection] = useState(INITIAL_SELECTION);
  const { projectId, currency, chartCurrency, month, dimension } = selection;
  const range = getSelectedRange(selection, today);
  const query = useFocusedQuery(loadCostOverview, { range, projectId, currency }, today);
  const overview = query.status === 'success' ? query.data : undefined;

  function updateSelection(changes: Partial<CostSelection>) {
    setSelection((current) => ({ ...current, ...changes }));
  }

  // A choice that no longer exists is cleared, so it does not return with a later record.
  if (overview && projectId !== null && !overview.projects.some(({ id }) => id === projectId)) {
    updateSelection({ projectId: null });
  }
  if (overview && currency !== null && !overview.currencies.includes(currency)) {
    updateSelection({ currency: null });
  }
  if (month !== null && !listMonths(range).includes(month)) updateSelection({ month: null });

  const report = useMemo(
    () =>
      overview &&
      buildCostReport({
        charges: overview.charges,
        sources: overview.sources,
        range: overview.filter.range,
        dimension,
        month,
        preferredCurrency: chartCurrency,
      }),
    [overview, dimension, month, chartCurrency],
  );

  return { selection, updateSelection, range, query, overview, report };
}
