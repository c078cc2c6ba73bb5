import { createPayments, updatePayment } from '@/db/repositories/payments';
import type { SqlExecutor } from '@/db/sql-executor';
import type { Bill } from '@/domain/cost-import/bill';
import { BILL_FORMAT_LABELS } from '@/domain/cost-import/bill-formats';
import {
  isRowSelected,
  previewImport,
  type RowSelection,
} from '@/domain/cost-import/preview-import';
import { toCalendarDate } from '@/domain/dates/calendar-date';
import { NotFoundError } from '@/domain/errors';

import { loadImportTarget } from './load-import-target';

export interface BillImport {
  bill: Bill;
  projectServiceId: string;
  /** The plan that the bill pays, or null when the bill is usage. */
  planId: string | null;
  selection?: RowSelection;
}

/** Saves the selected months in one transaction, and resolves to the number of distinct months. */
export function importBill(
  executor: SqlExecutor,
  { bill, projectServiceId, planId, selection = {} }: BillImport,
): Promise<number> {
  return executor.transaction(async (transaction) => {
    const target = await loadImportTarget(transaction, projectServiceId, bill.totals);
    if (!target) throw new NotFoundError('service');
    const plan = planId === null ? null : target.plans.find(({ id }) => id === planId);
    if (plan === undefined) throw new NotFoundError('plan');

    const today = toCalendarDate(transaction.clock.now());
    const rows = previewImport({ ...target, totals: bill.totals, plan, today }).filter((row) =>
      isRowSelected(row, selection),
    );

    const note = `${BILL_FORMAT_LABELS[bill.formatId]} import`;
    const newRows = rows.filter(({ savedPayment }) => !savedPayment);
    await createPayments(
      transaction,
      newRows.map(({ payment }) => ({ ...payment, note })),
    );
    // An update omits `note`, since the user may have edited it.
    for (const { payment, savedPayment } of rows) {
      if (savedPayment) await updatePayment(transaction, payment.id, payment);
    }
    return new Set(rows.map(({ total }) => total.month)).size;
  });
}
