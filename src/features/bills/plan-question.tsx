import type { Plan } from '@/domain/records/plan';
import { getPlanAmount } from '@/domain/spend/plan-prices';
import { getPlanName, PERIOD_LABELS } from '@/features/costs/cost-labels';
import { useCostFormatters } from '@/features/costs/use-cost-formatters';
import { Banner, FieldError, Row, Section } from '@/ui';

interface PlanQuestionProps {
  plans: readonly Plan[];
  /** The chosen plan. */
  plan: Plan | null;
  isAnswered: boolean;
  error: string | undefined;
  today: string;
  onAnswer: (planId: string | null) => void;
}

export function PlanQuestion({
  plans,
  plan,
  isAnswered,
  error,
  today,
  onAnswer,
}: PlanQuestionProps) {
  const { formatAmount } = useCostFormatters(today);
  const planAnswers = plans.map((candidate) => {
    const amount = formatAmount({ ...candidate, amountMinor: getPlanAmount(candidate, today) });
    return {
      planId: candidate.id,
      title: `Yes, ${getPlanName(candidate)}`,
      subtitle: `Replaces its ${amount} ${PERIOD_LABELS[candidate.period].toLowerCase()} estimate`,
    };
  });
  const usageAnswer = {
    planId: null,
    title: 'No, it’s extra usage',
    subtitle: 'Adds to the estimate',
  };

  return (
    <>
      <Section title="Is this a plan’s payment?">
        {[...planAnswers, usageAnswer].map(({ planId, title, subtitle }) => {
          const isSelected = isAnswered && planId === (plan?.id ?? null);
          return (
            <Row
              key={planId ?? 'usage'}
              title={title}
              subtitle={subtitle}
              icon={planId === null ? 'bolt' : 'repeat'}
              iconColor={planId === null ? 'amber' : 'blue'}
              selectionRole="radio"
              isSelected={isSelected}
              onPress={() => onAnswer(planId)}
            />
          );
        })}
        <FieldError message={error} />
      </Section>
      {plan?.period === 'week' && (
        <Banner message="A month’s bill replaces only one weekly estimate, so the other weeks still count. Make the plan monthly to replace them all." />
      )}
    </>
  );
}
