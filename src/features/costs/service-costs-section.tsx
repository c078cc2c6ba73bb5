import { useRouter } from 'expo-router';

import { useQuery } from '@/db/use-query';
import { getLaterDate } from '@/domain/dates/calendar-date';
import type { Plan } from '@/domain/records/plan';
import { hasEndedBefore } from '@/domain/spend/occurrences';
import { getPlanAmount } from '@/domain/spend/plan-prices';
import { getImportBillRoute } from '@/features/bills/bill-routes';
import { loadServiceCosts, type ServiceCosts } from '@/operations/costs/load-service-costs';
import { QuerySection, Row, Section, Text } from '@/ui';

import { getPlanName, KIND_LABELS, PERIOD_LABELS } from './cost-labels';
import { getChargesRoute, getPaymentEditorRoute, getPlanEditorRoute } from './cost-routes';
import { useCostFormatters } from './use-cost-formatters';
import { useToday } from './use-today';

const RECENT_PAYMENT_COUNT = 5;

interface SectionProps {
  projectServiceId: string;
  costs: ServiceCosts;
  today: string;
}

export function ServiceCostsSection({ projectServiceId }: { projectServiceId: string }) {
  const today = useToday();
  const query = useQuery(loadServiceCosts, projectServiceId, today);
  return (
    <QuerySection title="Plans" query={query}>
      {(costs) => (
        <>
          <PlansSection projectServiceId={projectServiceId} costs={costs} today={today} />
          <PaymentsSection projectServiceId={projectServiceId} costs={costs} today={today} />
        </>
      )}
    </QuerySection>
  );
}

function PlansSection({ projectServiceId, costs, today }: SectionProps) {
  const router = useRouter();
  const { formatAmount, formatDay } = useCostFormatters(today);
  const addPlan = () => router.push(getPlanEditorRoute({ projectServiceId }));

  function describeStatus(plan: Plan): string {
    const renewal = costs.nextRenewals.find(({ planId }) => planId === plan.id);
    if (plan.startDate > today) return `Starts ${formatDay(plan.startDate)}`;
    if (renewal?.date === today) return 'Due today';
    if (renewal) return `Renews ${formatDay(renewal.date)}`;
    if (plan.endDate === today) return 'Ends today';
    return `${hasEndedBefore(plan, today) ? 'Ended' : 'Ends'} ${formatDay(plan.endDate ?? today)}`;
  }

  return (
    <Section
      title="Plans"
      action={{ label: 'Add', accessibilityLabel: 'Add plan', onPress: addPlan }}
    >
      {costs.plans.length === 0 && (
        <Row
          title="Add a plan"
          titleColor="accent"
          subtitle="Enter it once and it accrues every period."
          onPress={addPlan}
        />
      )}
      {costs.plans.map((plan) => (
        <Row
          key={plan.id}
          title={getPlanName(plan)}
          subtitle={
            plan.name
              ? `${PERIOD_LABELS[plan.period]} · ${describeStatus(plan)}`
              : describeStatus(plan)
          }
          icon="repeat"
          iconColor={hasEndedBefore(plan, today) ? 'gray' : 'blue'}
          value={formatAmount({ ...plan, amountMinor: getPlanAmount(plan, today) })}
          hasChevron
          onPress={() => router.push(getPlanEditorRoute({ planId: plan.id }))}
        />
      ))}
    </Section>
  );
}

function PaymentsSection({ projectServiceId, costs: { plans, payments }, today }: SectionProps) {
  const router = useRouter();
  const { formatAmount, formatDay } = useCostFormatters(today);
  const logPayment = () => router.push(getPaymentEditorRoute({ projectServiceId }));

  function showAllCharges() {
    const dates = [
      ...plans.map(({ startDate }) => startDate),
      ...payments.map(({ paidOn }) => paidOn),
    ];
    const start = dates.sort()[0] ?? today;
    const end = getLaterDate(payments[0]?.paidOn ?? today, today);
    router.push(getChargesRoute('projects', { start, end, projectServiceId }));
  }

  return (
    <Section
      title="Payments"
      action={{ label: 'Log', accessibilityLabel: 'Log payment', onPress: logPayment }}
    >
      {payments.length === 0 && (
        <Row
          title="Log a payment"
          titleColor="accent"
          subtitle="A real bill, a purchase or usage."
          onPress={logPayment}
        />
      )}
      {payments.slice(0, RECENT_PAYMENT_COUNT).map((payment) => {
        const plan = plans.find(({ id }) => id === payment.planId);
        const details = [KIND_LABELS[payment.kind], plan && getPlanName(plan), payment.note];
        return (
          <Row
            key={payment.id}
            title={formatDay(payment.paidOn)}
            subtitle={
              <Text variant="footnote" color="secondaryText" numberOfLines={2}>
                {details.filter(Boolean).join(' · ')}
              </Text>
            }
            value={formatAmount(payment)}
            hasChevron
            onPress={() => router.push(getPaymentEditorRoute({ paymentId: payment.id }))}
          />
        );
      })}
      {payments.length > RECENT_PAYMENT_COUNT && (
        <Row title="Show all charges" titleColor="accent" onPress={showAllCharges} />
      )}
      <Row
        title="Import a bill"
        titleColor="accent"
        subtitle="Monthly totals from a billing CSV."
        onPress={() => router.push(getImportBillRoute({ projectServiceId }))}
      />
    </Section>
  );
}
