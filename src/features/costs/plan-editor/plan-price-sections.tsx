import { useWatch } from 'react-hook-form';

import { formatAmountInput } from '@/domain/money/format-money';
import type { Plan, PriceChange } from '@/domain/records/plan';
import { Banner, DateRow, IconButton, Row, Section } from '@/ui';

import { useCostFormatters } from '../use-cost-formatters';
import {
  getCurrentPrice,
  hasNewPrice,
  type PlanForm,
  type PlanFormContext,
  type PriceScope,
} from './plan-form';

const SCOPE_OPTIONS: { scope: PriceScope; title: string; subtitle: string }[] = [
  { scope: 'fromDate', title: 'Apply from a date', subtitle: 'Earlier periods keep their price' },
  { scope: 'everyPeriod', title: 'Correct every period', subtitle: 'Past estimates change too' },
];

interface PlanPriceSectionsProps {
  form: PlanForm;
  context: PlanFormContext;
  plan: Plan;
}

/** Asks how a changed amount applies, and lists the dated prices of a saved plan. */
export function PlanPriceSections({ form, context, plan }: PlanPriceSectionsProps) {
  const { today, locale } = context;
  const { formatAmount, formatDay } = useCostFormatters(today);
  const values = useWatch({ control: form.control, compute: (allValues) => allValues });
  const { currency, priceChanges, priceScope, effectiveDate, startDate } = values;
  const isPriceChanged = hasNewPrice(values, context);
  const isCorrection = isPriceChanged && priceScope === 'everyPeriod';
  const laterChange = priceChanges.find((change) => change.effectiveDate > effectiveDate);

  function removePriceChange(removedChange: PriceChange) {
    const keptChanges = priceChanges.filter((change) => change !== removedChange);
    form.setValue('priceChanges', keptChanges, { shouldDirty: true });
    if (isPriceChanged) return;
    const { amountMinor } = getCurrentPrice(plan, keptChanges, today);
    form.setValue('amountText', formatAmountInput(amountMinor, currency, locale), {
      shouldValidate: true,
    });
  }

  if (currency !== plan.currency) {
    return (
      <Banner
        message={`This amount in ${currency} replaces the price of every period. Logged payments keep their own currency.`}
      />
    );
  }

  return (
    <>
      {isPriceChanged && (
        <Section
          title="When does the new price apply?"
          footer={
            laterChange && !isCorrection
              ? `It applies until the price change on ${formatDay(laterChange.effectiveDate)}.`
              : undefined
          }
        >
          {SCOPE_OPTIONS.map(({ scope, title, subtitle }) => (
            <Row
              key={scope}
              title={title}
              subtitle={subtitle}
              selectionRole="radio"
              isSelected={priceScope === scope}
              onPress={() => form.setValue('priceScope', scope)}
            />
          ))}
          {!isCorrection && (
            <DateRow
              label="New price from"
              value={effectiveDate}
              onChange={(date) => form.setValue('effectiveDate', date)}
            />
          )}
        </Section>
      )}
      {priceChanges.length > 0 && !isCorrection && (
        <Section title="Price history">
          <Row title={`From ${formatDay(startDate)}`} value={formatAmount(plan)} />
          {priceChanges.map((change) => (
            <Row
              key={change.effectiveDate}
              title={`From ${formatDay(change.effectiveDate)}`}
              value={formatAmount({ ...change, currency })}
              trailing={
                <IconButton
                  label={`Remove the price change of ${formatDay(change.effectiveDate)}`}
                  icon="remove"
                  color="error"
                  onPress={() => removePriceChange(change)}
                />
              }
            />
          ))}
        </Section>
      )}
    </>
  );
}
