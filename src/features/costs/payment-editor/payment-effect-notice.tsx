import { useWatch } from 'react-hook-form';

import { listPayments } from '@/db/repositories/payments';
import { useQuery } from '@/db/use-query';
import type { Plan } from '@/domain/records/plan';
import { matchPayment, type PaymentMatch } from '@/domain/spend/match-payment';
import type { PaymentEditorData } from '@/operations/costs/load-editor-data';
import { Banner } from '@/ui';

import { getPlanName } from '../cost-labels';
import { useCostFormatters } from '../use-cost-formatters';
import { listActivePlans, type PaymentForm } from './payment-form';

interface PaymentEffectNoticeProps {
  form: PaymentForm;
  data: PaymentEditorData;
  today: string;
  onLinkPlan: (plan: Plan) => void;
}

/** Says whether the payment replaces an estimate or adds to it. */
export function PaymentEffectNotice({ form, data, today, onLinkPlan }: PaymentEffectNoticeProps) {
  const [planId, projectServiceId, kind, paidOn] = useWatch({
    control: form.control,
    name: ['planId', 'projectServiceId', 'kind', 'paidOn'],
  });
  const plan = data.plans.find(({ id }) => id === planId);

  if (plan && kind !== 'payment') {
    const message = 'This adds to the plan’s estimate. Only a payment replaces it.';
    return <Banner tone="accent" icon="info" message={message} />;
  }
  if (plan) {
    return (
      <ReplacementNotice
        key={plan.id}
        plan={plan}
        paymentId={data.payment?.id}
        paidOn={paidOn}
        today={today}
        onChangeDate={(date) => form.setValue('paidOn', date, { shouldDirty: true })}
      />
    );
  }

  const [firstPlan, secondPlan] = listActivePlans(data.plans, projectServiceId, paidOn);
  if (kind !== 'payment' || !firstPlan) return null;
  return (
    <Banner
      message="Without a plan, this payment adds to the service’s estimates instead of replacing one."
      action={
        secondPlan
          ? undefined
          : { label: `Link to ${getPlanName(firstPlan)}`, onPress: () => onLinkPlan(firstPlan) }
      }
    />
  );
}

interface ReplacementNoticeProps {
  plan: Plan;
  paymentId: string | undefined;
  paidOn: string;
  today: string;
  onChangeDate: (date: string) => void;
}

function ReplacementNotice({
  plan,
  paymentId,
  paidOn,
  today,
  onChangeDate,
}: ReplacementNoticeProps) {
  const { formatAmount, formatDay } = useCostFormatters(today);
  const query = useQuery(listPayments, { planId: plan.id });
  if (query.status !== 'success') return null;

  const otherPayments = query.data.filter(({ id }) => id !== paymentId);
  const match = matchPayment(plan, otherPayments, paidOn);
  const { nearer } = match;

  function describeMatch({ current, isCurrentPaid }: PaymentMatch): string {
    if (!current) return 'This date is outside the plan’s periods, so it replaces no estimate.';
    return isCurrentPaid
      ? `The period from ${formatDay(current.date)} already has a payment. This one adds to it.`
      : `Replaces the ${formatAmount(current)} estimate of ${formatDay(current.date)}.`;
  }

  return (
    <Banner
      tone="accent"
      icon="info"
      message={describeMatch(match)}
      action={
        nearer
          ? {
              label: `Apply to the ${formatDay(nearer.date)} renewal instead`,
              onPress: () => onChangeDate(nearer.date),
            }
          : undefined
      }
    />
  );
}
