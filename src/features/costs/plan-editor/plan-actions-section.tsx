import { useDatabase } from '@/db/database-context';
import { deletePlan, updatePlan } from '@/db/repositories/plans';
import { pickChangedFields } from '@/domain/records/changed-fields';
import type { Plan } from '@/domain/records/plan';
import { isPlanActive } from '@/domain/spend/occurrences';
import { DeleteRow, Row, Section, useConfirm, useEditorAction, type SaveResult } from '@/ui';

import { getPlanName } from '../cost-labels';
import type { PlanForm } from './plan-form';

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
  const isCancellable = isPlanActive(plan, today) && plan.endDate !== today;

  /** Saves the form's other edits with the end date, since the sheet closes afterwards. */
  async function cancelPlan(): Promise<SaveResult> {
    let result: SaveResult = 'keep-open';
    await form.handleSubmit(async (input) => {
      const isConfirmed = await confirm({
        title: `Cancel ${getPlanName(plan)}?`,
        message: 'It ends today and its history stays. Cancel it with the provider too.',
        confirmLabel: 'End today',
        cancelLabel: 'Keep plan',
      });
      if (!isConfirmed) return;
      await updatePlan(database, plan.id, { ...pickChangedFields(plan, input), endDate: today });
      result = undefined;
    })();
    return result;
  }

  return (
    <Section>
      {isCancellable && (
        <Row
          title="Cancel plan"
          titleColor="accent"
          onPress={() => void runEditorAction(cancelPlan)}
        />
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
