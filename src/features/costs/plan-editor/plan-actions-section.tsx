import { useDatabase } from '@/db/database-context';
import { deletePlan, updatePlan } from '@/db/repositories/plans';
import { pickChangedFields } from '@/domain/records/changed-fields';
import type { Plan } from '@/domain/records/plan';
import { isPlanActive } from '@/domain/spend/occurrences';
import { DeleteRow, Row, Section, useConfirm, useEditorAction, type SaveResult } from '@/ui';

import { getPlanName } from '../cost-labels';
import type { PlanForm, PlanValues } from './plan-form';
import { useResumePlan } from './use-resume-plan';

interface PlanActionsSectionProps {
  form: PlanForm;
  plan: Plan;
  paymentCount: number;
  today: string;
}

function describeDeletion(paymentCount: number): string {
  if (paymentCount === 0) return 'Its estimates are removed from every total.';
  const keptPayments = paymentCount === 1 ? '1 payment is' : `${paymentCount} payments are`;
  return `Its estimates are removed from every total. Its ${keptPayments} kept.`;
}

export function PlanActionsSection({ form, plan, paymentCount, today }: PlanActionsSectionProps) {
  const database = useDatabase();
  const confirm = useConfirm();
  const runEditorAction = useEditorAction();
  const resumePlan = useResumePlan(plan, today);
  const isResumable = plan.endDate !== null && plan.endDate <= today;
  const isCancellable = isPlanActive(plan, today) && plan.endDate !== today;

  async function cancelPlan(values: PlanValues): Promise<SaveResult> {
    const isConfirmed = await confirm({
      title: `Cancel ${getPlanName(plan)}?`,
      message: 'It ends today and its history stays. Cancel it with the provider too.',
      confirmLabel: 'End today',
      cancelLabel: 'Keep plan',
    });
    if (!isConfirmed) return 'keep-open';
    await updatePlan(database, plan.id, { ...pickChangedFields(plan, values), endDate: today });
  }

  /** Passes `action` the form's other edits to save, since the sheet closes afterwards. */
  function submitWith(action: (values: PlanValues) => Promise<SaveResult>) {
    void form.handleSubmit((values) => runEditorAction(() => action(values)))();
  }

  return (
    <Section>
      {isCancellable && (
        <Row title="Cancel plan" titleColor="accent" onPress={() => submitWith(cancelPlan)} />
      )}
      {isResumable && (
        <Row title="Resume plan" titleColor="accent" onPress={() => submitWith(resumePlan)} />
      )}
      <DeleteRow
        label="Delete plan"
        confirmation={{
          title: `Delete ${getPlanName(plan)}?`,
          message: describeDeletion(paymentCount),
        }}
        onDelete={() => deletePlan(database, plan.id)}
      />
    </Section>
  );
}
