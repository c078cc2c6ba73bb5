import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useController, useForm, useFormState, useWatch } from 'react-hook-form';

import { useDatabase } from '@/db/database-context';
import { createPlan, updatePlan } from '@/db/repositories/plans';
import { getLaterDate } from '@/domain/dates/calendar-date';
import { pickChangedFields } from '@/domain/records/changed-fields';
import { PLAN_PERIODS, type PlanInput, type PlanPeriod } from '@/domain/records/plan';
import { getDefaultRemindDays } from '@/domain/spend/plan-reminders';
import type { PlanEditorData } from '@/operations/costs/load-editor-data';
import { useDependencies } from '@/platform/dependencies-context';
import {
  Banner,
  DateRow,
  FormSheet,
  OptionalDateRow,
  Section,
  SegmentedControl,
  TextField,
} from '@/ui';

import { PERIOD_LABELS } from '../cost-labels';
import type { PlanEditorParams } from '../cost-routes';
import { AmountField } from '../forms/amount-field';
import { ServiceField } from '../forms/service-field';
import { useToday } from '../use-today';
import { PlanActionsSection } from './plan-actions-section';
import { createPlanFormSchema, createPlanFormValues } from './plan-form';
import { NewPriceSection, PriceHistorySection } from './plan-price-sections';
import { PlanReminderSection } from './plan-reminder-section';

const PERIOD_OPTIONS = PLAN_PERIODS.map((value) => ({ value, label: PERIOD_LABELS[value] }));

export function PlanEditor({ data, params }: { data: PlanEditorData; params: PlanEditorParams }) {
  const database = useDatabase();
  const { locale, currency: deviceCurrency } = useDependencies().localization;
  const today = useToday();
  // A changed amount is detected against the plan and the date with which the editor opened.
  const [context] = useState({ plan: data.plan, today, locale });
  const { plan } = context;

  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(createPlanFormSchema(context)),
    defaultValues: createPlanFormValues(context, {
      projectServiceId: params.projectServiceId ?? '',
      currency: data.usedCurrencies[0] ?? deviceCurrency,
    }),
  });
  const { control } = form;
  const { errors } = useFormState({ control });
  const { field: amountField } = useController({ control, name: 'amountText' });
  const [currency, period, startDate] = useWatch({
    control,
    name: ['currency', 'period', 'startDate'],
  });

  function changeCurrency(nextCurrency: string) {
    form.setValue('currency', nextCurrency, { shouldDirty: true });
    if (amountField.value !== '') void form.trigger('amountText');
  }

  function changePeriod(nextPeriod: PlanPeriod) {
    if (form.getValues('remindDaysBefore') === String(getDefaultRemindDays(period))) {
      form.setValue('remindDaysBefore', String(getDefaultRemindDays(nextPeriod)));
    }
    form.setValue('period', nextPeriod, { shouldDirty: true });
  }

  async function savePlan(input: PlanInput) {
    if (plan) await updatePlan(database, plan.id, pickChangedFields(plan, input));
    else await createPlan(database, input);
  }

  return (
    <FormSheet
      title={plan ? 'Edit plan' : 'New plan'}
      form={form}
      isSaveDisabled={Object.keys(errors).length > 0}
      onSave={savePlan}
    >
      <AmountField
        inputRef={amountField.ref}
        amountText={amountField.value}
        onChangeAmountText={amountField.onChange}
        currency={currency}
        onChangeCurrency={changeCurrency}
        usedCurrencies={data.usedCurrencies}
        error={errors.amountText?.message}
        autoFocus={!plan}
      />
      <SegmentedControl
        label="Billing period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={changePeriod}
      />
      {plan && plan.period !== period && plan.startDate < today && (
        <Banner
          message={`Past estimates become ${PERIOD_LABELS[period].toLowerCase()} too. To switch from now on, cancel this plan and add a new one.`}
        />
      )}
      {plan && <NewPriceSection form={form} context={context} plan={plan} />}
      <Section>
        <ServiceField control={control} name="projectServiceId" projectId={params.projectId} />
        <TextField control={control} name="name" label="Name" placeholder="Optional, like Pro" />
      </Section>
      <Section>
        <Controller
          control={control}
          name="startDate"
          rules={{ deps: 'endDate' }}
          render={({ field, fieldState }) => (
            <DateRow
              label="Starts"
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <Controller
          control={control}
          name="endDate"
          render={({ field, fieldState }) => (
            <OptionalDateRow
              label="Ends"
              emptyText="Never"
              initialDate={getLaterDate(today, startDate)}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </Section>
      {plan && <PriceHistorySection form={form} context={context} plan={plan} />}
      <PlanReminderSection form={form} />
      {plan && (
        <PlanActionsSection
          form={form}
          plan={plan}
          paymentCount={data.paymentCount}
          today={today}
        />
      )}
    </FormSheet>
  );
}
