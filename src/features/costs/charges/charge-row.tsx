import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { formatRelativeDate } from '@/domain/dates/format-date';
import { getChargeTitle } from '@/domain/spend/cost-report';
import type { Charge } from '@/domain/spend/spend-types';
import { ServiceLogo } from '@/features/catalog/service-logo';
import type { ChargeDetails } from '@/operations/costs/load-spend';
import { Row, sizes, spacing, Text, useIsLargeText, type MenuItem } from '@/ui';

import { KIND_LABELS } from '../cost-labels';
import { getPaymentEditorRoute, getPlanEditorRoute } from '../cost-routes';
import { useCostFormatters } from '../use-cost-formatters';

const MAX_INLINE_AMOUNT_LENGTH = 10;

interface ChargeRowProps {
  charge: Charge;
  details: ChargeDetails;
  today: string;
  /** Says how soon the charge is due, instead of marking it as an estimate. */
  isRenewal?: boolean;
}

export function getChargeKey({ paymentId, planId, date }: Charge): string {
  return paymentId ?? `${planId}:${date}`;
}

/** Opens a payment in its editor, and an estimate as a new payment. */
export function ChargeRow({ charge, details, today, isRenewal }: ChargeRowProps) {
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const { formatAmount, formatDay } = useCostFormatters(today);
  const source = details.sources.get(charge.projectServiceId);
  const plan = details.plansById.get(charge.planId);
  const payment = details.paymentsById.get(charge.paymentId);

  const title = getChargeTitle(source, plan);
  const subtitle = `${formatDay(charge.date)} · ${source?.project.name}`;
  const amount = formatAmount(charge);
  const estimateStatus = isRenewal ? formatRelativeDate(charge.date, today) : 'Estimate';
  const isStacked = isLargeText || amount.length > MAX_INLINE_AMOUNT_LENGTH;
  const status = payment ? KIND_LABELS[payment.kind] : estimateStatus;

  function openPaymentEditor() {
    const params = payment ? { paymentId: payment.id } : { planId: plan?.id, paidOn: charge.date };
    router.push(getPaymentEditorRoute(params));
  }

  const estimateActions: MenuItem[] = [
    { label: 'Mark as paid', icon: 'checkCircle', onSelect: openPaymentEditor },
    {
      label: 'Edit plan',
      icon: 'edit',
      onSelect: () => router.push(getPlanEditorRoute({ planId: plan?.id })),
    },
  ];

  return (
    <Row
      title={title}
      subtitle={
        isStacked ? (
          `${subtitle}\n${amount} · ${status}`
        ) : (
          <Text variant="footnote" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </Text>
        )
      }
      leading={source && <ServiceLogo service={source.service} size={sizes.rowLogo} />}
      trailing={
        !isStacked && (
          <View style={[styles.amount, payment && styles.beforeChevron]}>
            <Text isTabular>{amount}</Text>
            <Text variant="footnote" color={payment || isRenewal ? 'secondaryText' : 'accent'}>
              {status}
            </Text>
          </View>
        )
      }
      hasChevron={payment !== undefined}
      menuItems={payment ? undefined : estimateActions}
      onPress={openPaymentEditor}
    />
  );
}

const styles = StyleSheet.create({
  amount: { alignItems: 'flex-end', gap: spacing.xxs },
  // Aligns the amount with those of rows that have the wider menu button.
  beforeChevron: { marginRight: spacing.sm },
});
