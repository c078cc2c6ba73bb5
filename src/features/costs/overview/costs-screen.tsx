import { useRouter } from 'expo-router';
import { useState } from 'react';

import { clampToMonth } from '@/domain/dates/calendar-date';
import { formatMoney } from '@/domain/money/format-money';
import { getBreakdownKey } from '@/domain/spend/cost-report';
import type { ChargeGroup } from '@/domain/spend/group-charges';
import { useExportCostsAction } from '@/features/bills/use-export-costs-action';
import { useDependencies } from '@/platform/dependencies-context';
import { ListScreen, QueryView, Row } from '@/ui';

import { ChargeRow } from '../charges/charge-row';
import { getChargesRoute, type ChargesParams } from '../cost-routes';
import { useAddCostItems } from '../use-add-cost-items';
import { useToday } from '../use-today';
import { BreakdownRow } from './breakdown-row';
import { CostFilters } from './cost-filters';
import { listCostSections, type CostListItem, type SectionKey } from './overview-sections';
import { CostsEmptyState } from './costs-empty-state';
import { CostsSkeleton } from './costs-skeleton';
import { TotalCard } from './total-card';
import { useCostOverview } from './use-cost-overview';

export function CostsScreen() {
  const router = useRouter();
  const { locale, currency: deviceCurrency } = useDependencies().localization;
  const today = useToday();
  const { selection, updateSelection, range, query, overview, report } = useCostOverview(today);
  const [expandedKeys, setExpandedKeys] = useState<SectionKey[]>([]);
  const addCostItems = useAddCostItems();
  const createExportAction = useExportCostsAction();
  const headerProps = {
    title: 'Costs',
    titleStyle: 'large',
    actions: [{ label: 'Add cost', icon: 'add', items: addCostItems }],
  } as const;

  // The same list stays mounted in every state, so the native large title keeps tracking it.
  if (!overview || !report || overview.currencies.length === 0) {
    return (
      <ListScreen
        {...headerProps}
        sections={[]}
        getKey={String}
        renderItem={() => null}
        placeholder={
          <QueryView query={query} skeleton={<CostsSkeleton />}>
            {({ sources }) => <CostsEmptyState hasServices={sources.size > 0} />}
          </QueryView>
        }
      />
    );
  }

  const { dimension, month } = selection;
  const { filter } = overview;
  const totalRange = month === null ? filter.range : clampToMonth(filter.range, month);
  const chartCurrency =
    report.currency ?? filter.currency ?? overview.currencies[0] ?? deviceCurrency;
  const chartTotalMinor = report.totals.find(({ key }) => key === chartCurrency)?.totalMinor ?? 0;

  function openCharges(params: Partial<ChargesParams> = {}) {
    const filterParams = {
      projectId: filter.projectId ?? undefined,
      currency: filter.currency ?? undefined,
    };
    router.push(getChargesRoute('costs', { ...totalRange, ...filterParams, ...params }));
  }

  function showAll(sectionKey: SectionKey) {
    if (sectionKey === 'charges') openCharges();
    else setExpandedKeys([...expandedKeys, sectionKey]);
  }

  const renderGroup = ({ key, totalMinor }: ChargeGroup) => {
    const source = [...overview.sources.values()].find(
      (candidate) => getBreakdownKey(candidate, dimension) === key,
    );
    return (
      source && (
        <BreakdownRow
          source={source}
          dimension={dimension}
          amountText={formatMoney(totalMinor, chartCurrency, locale)}
          share={totalMinor === 0 ? 0 : totalMinor / chartTotalMinor}
          onPress={() => openCharges({ currency: chartCurrency, dimension, groupKey: key })}
        />
      )
    );
  };

  const renderItem = (item: CostListItem) => {
    switch (item.type) {
      case 'group':
        return renderGroup(item.group);
      case 'showAll':
        return (
          <Row
            title={`Show all ${item.rowCount}`}
            accessibilityLabel={`Show all ${item.rowCount} ${item.sectionKey === 'breakdown' ? `by ${dimension}` : item.sectionKey}`}
            titleColor="accent"
            onPress={() => showAll(item.sectionKey)}
          />
        );
      case 'noRenewals':
        return <Row title="Nothing renews in the next 30 days." titleColor="secondaryText" />;
      default:
        return (
          <ChargeRow
            charge={item.charge}
            details={overview}
            today={today}
            isRenewal={item.type === 'renewal'}
          />
        );
    }
  };

  return (
    <ListScreen
      {...headerProps}
      actions={[
        createExportAction({ charges: report.charges, details: overview, range: totalRange }),
        ...headerProps.actions,
      ]}
      header={
        <>
          <CostFilters
            overview={overview}
            selection={selection}
            range={range}
            onChange={updateSelection}
          />
          <TotalCard
            report={report}
            range={totalRange}
            month={month}
            currency={chartCurrency}
            onChange={updateSelection}
          />
        </>
      }
      sections={listCostSections({
        report,
        renewals: overview.renewals,
        dimension,
        expandedKeys,
        onChangeDimension: (nextDimension) => updateSelection({ dimension: nextDimension }),
      })}
      getKey={({ key }) => key}
      renderItem={renderItem}
    />
  );
}
