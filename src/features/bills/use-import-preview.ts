import { useMemo, useState } from 'react';

import { useQuery } from '@/db/use-query';
import type { Bill } from '@/domain/cost-import/bill';
import { deriveImportedPaymentId } from '@/domain/cost-import/imported-payment-id';
import {
  isRowSelected,
  listPayablePlans,
  previewImport,
  type ImportRow,
  type RowSelection,
} from '@/domain/cost-import/preview-import';
import { loadImportTarget, type ImportTarget } from '@/operations/bills/load-import-target';

/** A plan's ID, null for "not a plan's payment", or undefined while unanswered. */
export type PlanAnswer = string | null | undefined;

/** The target while no service is loaded, so the totals render immediately. */
const EMPTY_TARGET: ImportTarget = { projectServiceId: '', plans: [], payments: [] };

/** Holds the user's choices, and derives what importing `bill` into the service would save. */
export function useImportPreview({ totals }: Bill, projectServiceId: string | null, today: string) {
  const query = useQuery(loadImportTarget, projectServiceId, totals);
  const loadedTarget = query.status === 'success' ? query.data : null;
  const hasService = loadedTarget?.projectServiceId === projectServiceId;
  const target = hasService ? loadedTarget : EMPTY_TARGET;
  const [answersByServiceId, setAnswersByServiceId] = useState<Record<string, PlanAnswer>>({});
  const [selection, setSelection] = useState<RowSelection>({});

  const answer = answersByServiceId[target.projectServiceId];
  const preview = useMemo(() => {
    const plans = listPayablePlans(target.plans, totals, today);
    const planId = answer === undefined ? findPreviousAnswer(target, totals) : answer;
    const plan = plans.find(({ id }) => id === planId) ?? null;
    return {
      plans,
      plan,
      isAnswered: plans.length === 0 || plan !== null || planId === null,
      rows: previewImport({ ...target, totals, plan, today }),
    };
  }, [target, totals, today, answer]);

  return {
    ...preview,
    query,
    target,
    hasService,
    selection,
    selectedRows: preview.rows.filter((row) => isRowSelected(row, selection)),
    answerPlanQuestion: (planId: string | null) =>
      setAnswersByServiceId({ ...answersByServiceId, [target.projectServiceId]: planId }),
    toggleRow: (row: ImportRow) =>
      setSelection({ ...selection, [row.payment.id]: !isRowSelected(row, selection) }),
  };
}

/** Only a plan is carried over: earlier usage may predate the plan, and so was never asked about. */
function findPreviousAnswer(target: ImportTarget, totals: Bill['totals']): PlanAnswer {
  const ids = new Set(
    totals.map((total) => deriveImportedPaymentId(target.projectServiceId, total)),
  );
  const payment = target.payments.find(({ id, kind }) => ids.has(id) && kind === 'payment');
  return payment?.planId ?? undefined;
}
