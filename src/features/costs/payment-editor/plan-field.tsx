import { useMemo } from 'react';

import { compareStrings } from '@/domain/compare-strings';
import { formatMoney } from '@/domain/money/format-money';
import type { Plan } from '@/domain/records/plan';
import { getChargeTitle } from '@/domain/spend/cost-report';
import { hasEndedBefore, sortEndedPlansLast } from '@/domain/spend/occurrences';
import { getPlanAmount } from '@/domain/spend/plan-prices';
import { ServiceLogo } from '@/features/catalog/service-logo';
import type { PaymentEditorData } from '@/operations/costs/load-editor-data';
import { useDependencies } from '@/platform/dependencies-context';
import { PickerRow, sizes, type PickerOption } from '@/ui';

import { PERIOD_LABELS } from '../cost-labels';

interface PlanFieldProps {
  data: PaymentEditorData;
  plan: Plan | undefined;
  today: string;
  onChange: (plan: Plan | undefined) => void;
}

function listPlanOptions({ plans, sources }: PaymentEditorData, today: string, locale: string) {
  const sortedPlans = plans
    .map((plan) => ({
      plan,
      title: getChargeTitle(sources.get(plan.projectServiceId), plan).toLowerCase(),
    }))
    .sort((first, second) => compareStrings(first.title, second.title))
    .map(({ plan }) => plan);
  return sortEndedPlansLast(sortedPlans, today).map((plan): PickerOption<string | null> => {
    const source = sources.get(plan.projectServiceId);
    const amount = formatMoney(getPlanAmount(plan, today), plan.currency, locale);
    const price = `${amount} ${PERIOD_LABELS[plan.period].toLowerCase()}`;
    return {
      value: plan.id,
      label: getChargeTitle(source, plan),
      subtitle: `${source?.project.name} · ${hasEndedBefore(plan, today) ? 'Ended' : price}`,
      leading: source && <ServiceLogo service={source.service} size={sizes.rowLogo} />,
    };
  });
}

export function PlanField({ data, plan, today, onChange }: PlanFieldProps) {
  const { locale } = useDependencies().localization;
  const options = useMemo(
    () => [{ value: null, label: 'No plan' }, ...listPlanOptions(data, today, locale)],
    [data, today, locale],
  );
  return (
    <PickerRow
      label="Plan"
      options={options}
      value={plan?.id ?? null}
      onChange={(planId) => onChange(data.plans.find(({ id }) => id === planId))}
    />
  );
}
