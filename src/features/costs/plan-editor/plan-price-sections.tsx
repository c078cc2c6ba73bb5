import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { formatAmountInput } from '@/domain/money/format-money';
import type { Plan } from '@/domain/records/plan';
import { Banner, DateRow, IconButton, Row, Section, sizes } from '@/ui';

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

interface PriceSectionProps {
  form: PlanForm;
  context: PlanFormContext;
  plan: Plan;
}

function usePlanFormValues({ control }: PlanForm) {
  // `compute` types the values as complete; without it they are partial.
  return useWatch({ control, compute: (values) => values });
}

/** Asks how a changed amount applies to a saved plan. */
export function NewPriceSection({ form, context, plan }: PriceSectionProps) {
  const { formatDay } = useCostFormatters(context.today);
  const values = usePlanFormValues(form);
  const { currency, priceChanges, priceScope, effectiveDate } = values;

  if (currency !== plan.currency) {
    return (
      <Banner
        message={`This amount in ${currency} replaces the price of every period. Logged payments keep their own currency.`}
      />
    );
  }
  if (!hasNewPrice(values, context)) return null;

  const isDated = priceScope === 'fromDate';
  const laterChange = priceChanges.find(
    (change) => isDated && change.effectiveDate > effectiveDate,
  );
  return (
    <Section
      title="New price"
      footer={
        laterChange &&
        `It applies until the price change on ${formatDay(laterChange.effectiveDate)}.`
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
      {isDated && (
        <DateRow
          label="New price from"
          value={effectiveDate}
          onChange={(date) => form.setValue('effectiveDate', date)}
        />
      )}
    </Section>
  );
}

/** Lists the dated prices that saving keeps. */
export function PriceHistorySection({ form, context, plan }: PriceSectionProps) {
  const { today, locale } = context;
  const { formatAmount, formatDay } = useCostFormatters(today);
  const values = usePlanFormValues(form);
  const { currency, priceChanges, priceScope } = values;
  const isPriceChanged = hasNewPrice(values, context);
  const isReplaced = currency !== plan.currency || (isPriceChanged && priceScope === 'everyPeriod');
  if (priceChanges.length === 0 || isReplaced) return null;

  function removePriceChange(removedDate: string) {
    const keptChanges = priceChanges.filter(({ effectiveDate }) => effectiveDate !== removedDate);
    form.setValue('priceChanges', keptChanges, { shouldDirty: true });
    if (isPriceChanged) return;
    const { amountMinor } = getCurrentPrice(plan, keptChanges, today);
    form.setValue('amountText', formatAmountInput(amountMinor, currency, locale), {
      shouldValidate: true,
    });
  }

  return (
    <Section title="Price history">
      <Row
        title="First price"
        value={formatAmount(plan)}
        trailing={<View style={styles.spacer} />}
      />
      {priceChanges.map(({ effectiveDate, amountMinor }) => (
        <Row
          key={effectiveDate}
          title={`From ${formatDay(effectiveDate)}`}
          value={formatAmount({ amountMinor, currency })}
          trailing={
            <IconButton
              label={`Remove the price change of ${formatDay(effectiveDate)}`}
              icon="remove"
              color="error"
              onPress={() => removePriceChange(effectiveDate)}
            />
          }
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ spacer: { width: sizes.touchTarget } });
