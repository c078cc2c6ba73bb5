import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';

import { useDatabase } from '@/db/database-context';
import { createPayment, updatePayment } from '@/db/repositories/payments';
import { pickChangedFields } from '@/domain/records/changed-fields';
import { PAYMENT_KINDS, type PaymentInput } from '@/domain/records/payment';
import type { Plan } from '@/domain/records/plan';
import type { PaymentEditorData } from '@/operations/costs/load-editor-data';
import { useDependencies } from '@/platform/dependencies-context';
import { DateRow, FormSheet, Section, SegmentedControl, showToast, TextField } from '@/ui';

import { KIND_LABELS } from '../cost-labels';
import type { PaymentEditorParams } from '../cost-routes';
import { AmountField } from '../forms/amount-field';
import { ServiceField } from '../forms/service-field';
import { useToday } from '../use-today';
import { DeletePaymentSection } from './delete-payment-section';
import { PaymentEffectNotice } from './payment-effect-notice';
import {
  createNewPaymentValues,
  createPaymentFormSchema,
  createSavedPaymentValues,
  findInitialPlan,
  formatPlanAmountInput,
} from './payment-form';
import { PlanField } from './plan-field';

const KIND_OPTIONS = PAYMENT_KINDS.map((value) => ({ value, label: KIND_LABELS[value] }));
const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function PaymentEditor({
  data,
  params,
}: {
  data: PaymentEditorData;
  params: PaymentEditorParams;
}) {
  const { plans, usedCurrencies } = data;
  // Edits are detected against the payment with which the editor opened.
  const [payment] = useState(data.payment);
  const database = useDatabase();
  const { locale, currency: deviceCurrency } = useDependencies().localization;
  const today = useToday();

  const newPaymentDefaults = {
    plan: findInitialPlan(plans, params, today),
    projectServiceId: params.projectServiceId ?? '',
    currency: usedCurrencies[0] ?? deviceCurrency,
    paidOn: params.paidOn ?? today,
    today,
  };
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(createPaymentFormSchema(payment, locale)),
    defaultValues: payment
      ? createSavedPaymentValues(payment, locale)
      : createNewPaymentValues(newPaymentDefaults, locale),
  });
  const { control } = form;
  const { errors } = useFormState({ control });
  const { field: amountField } = useController({ control, name: 'amountText' });
  const [currency, kind, planId, paidOn] = useWatch({
    control,
    name: ['currency', 'kind', 'planId', 'paidOn'],
  });
  const plan = plans.find(({ id }) => id === planId);

  function changeCurrency(nextCurrency: string) {
    form.setValue('currency', nextCurrency, EDIT_OPTIONS);
    if (form.getValues('amountText') !== '') void form.trigger('amountText');
  }

  function changePlan(nextPlan: Plan | undefined) {
    form.setValue('planId', nextPlan?.id ?? null, EDIT_OPTIONS);
    if (!nextPlan) return;
    form.setValue('projectServiceId', nextPlan.projectServiceId, EDIT_OPTIONS);
    if (!payment && !form.getFieldState('kind').isTouched) form.setValue('kind', 'payment');
    const previousPlanAmountText = plan && formatPlanAmountInput(plan, paidOn, locale);
    if (amountField.value === '' || (!payment && amountField.value === previousPlanAmountText)) {
      form.setValue('amountText', formatPlanAmountInput(nextPlan, paidOn, locale));
    }
    changeCurrency(nextPlan.currency);
  }

  async function savePayment(values: PaymentInput) {
    // The selected plan may have been deleted elsewhere since it was chosen.
    const input = { ...values, planId: plan?.id ?? null };
    if (payment) await updatePayment(database, payment.id, pickChangedFields(payment, input));
    else await createPayment(database, input);
    showToast(`${KIND_LABELS[input.kind]} saved`);
  }

  return (
    <FormSheet
      title={
        params.paidOn && kind === 'payment'
          ? 'Mark as paid'
          : `${payment ? 'Edit' : 'New'} ${KIND_LABELS[kind].toLowerCase()}`
      }
      form={form}
      isSaveDisabled={Object.keys(errors).length > 0}
      onSave={savePayment}
    >
      <AmountField
        inputRef={amountField.ref}
        amountText={amountField.value}
        onChangeAmountText={amountField.onChange}
        currency={currency}
        onChangeCurrency={plan ? undefined : changeCurrency}
        usedCurrencies={usedCurrencies}
        error={errors.amountText?.message}
        autoFocus={!payment && !plan}
      />
      <SegmentedControl
        label="Kind"
        options={KIND_OPTIONS}
        value={kind}
        onChange={(nextKind) =>
          form.setValue('kind', nextKind, { shouldDirty: true, shouldTouch: true })
        }
      />
      <Section>
        {plans.length > 0 && (
          <PlanField data={data} plan={plan} today={today} onChange={changePlan} />
        )}
        <ServiceField
          control={control}
          name="projectServiceId"
          projectId={params.projectId}
          isReadOnly={plan !== undefined}
        />
        <DateRow
          label="Date"
          value={paidOn}
          onChange={(date) => form.setValue('paidOn', date, EDIT_OPTIONS)}
          error={errors.paidOn?.message}
        />
      </Section>
      <PaymentEffectNotice form={form} data={data} today={today} onLinkPlan={changePlan} />
      <Section>
        <TextField
          control={control}
          name="note"
          label="Note"
          placeholder="Invoice number, what it was for"
          multiline
        />
      </Section>
      {payment && <DeletePaymentSection payment={payment} />}
    </FormSheet>
  );
}
