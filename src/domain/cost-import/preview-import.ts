import {
  clampToMonth,
  getEarlierDate,
  getLaterDate,
  MIN_CALENDAR_DATE,
} from '../dates/calendar-date';
import { groupBy } from '../group-by';
import { indexById } from '../index-by-id';
import { createEstimate } from '../spend/estimates';
import { findCurrentOccurrence, listOccurrences } from '../spend/occurrences';
import type { Charge, SpendPayment, SpendPlan } from '../spend/spend-types';
import type { MonthlyTotal } from './bill';
import { deriveImportedPaymentId, getMonthPrefix, isImportedInto } from './imported-payment-id';

export interface ImportInput {
  totals: readonly MonthlyTotal[];
  projectServiceId: string;
  /** The plan that the bill pays, or null when the bill is usage. */
  plan: SpendPlan | null;
  /** The service's payments, and any imported payment that has since been moved to another. */
  payments: readonly SpendPayment[];
  today: string;
}

/** Why saving a month could lose or double an amount. `payment` is the affected saved payment. */
export interface ImportConflict {
  type: 'lowerTotal' | 'reassigned' | 'alreadyPaid';
  payment: SpendPayment;
}

export interface ImportRow {
  total: MonthlyTotal;
  /** What importing this row saves. */
  payment: Required<SpendPayment>;
  /** The result of an earlier import of this month. */
  savedPayment: SpendPayment | null;
  /** The estimate that `payment` replaces. */
  estimate: Charge | null;
  /** A row with a conflict is saved only when the user selects it. */
  conflict: ImportConflict | null;
}

/** The user's choices by payment ID. */
export type RowSelection = Readonly<Record<string, boolean>>;

/** Computes the payment and the conflict of each monthly total. */
export function previewImport(input: ImportInput): ImportRow[] {
  const { totals, projectServiceId, plan, payments, today } = input;
  const paymentsById = indexById(payments);
  const paymentsByMonthPrefix = groupBy(payments, ({ id }) => getMonthPrefix(id));
  const loggedPayments = plan ? listLoggedPayments(plan, payments) : [];

  return totals.map((total) => {
    const match = plan && matchPlan(plan, total, today);
    const payment: Required<SpendPayment> = {
      id: deriveImportedPaymentId(projectServiceId, total),
      projectServiceId,
      amountMinor: total.amountMinor,
      currency: total.currency,
      paidOn: match?.paidOn ?? getLastCoveredDay(total, today),
      kind: match ? 'payment' : 'usage',
      planId: match?.estimate.planId ?? null,
    };
    const savedPayment = paymentsById.get(payment.id) ?? null;
    const estimate = match?.estimate ?? null;
    const logged = loggedPayments.find(({ occurrence }) => occurrence === estimate?.date);
    // An import into another service keeps its ID when the user moves it to this one.
    const [movedPayment] = paymentsByMonthPrefix.get(getMonthPrefix(payment.id)) ?? [];
    const duplicate = movedPayment ?? logged?.payment;
    const paidConflict = duplicate ? { type: 'alreadyPaid' as const, payment: duplicate } : null;
    const conflict = savedPayment ? findOverwriteConflict(payment, savedPayment) : paidConflict;
    return { total, payment, savedPayment, estimate, conflict };
  });
}

export function isRowSelected({ payment, conflict }: ImportRow, selection: RowSelection): boolean {
  return payment.amountMinor >= 0 && (selection[payment.id] ?? conflict === null);
}

/** Lists the plans that a month of the bill can be a payment of. */
export function listPayablePlans<Plan extends SpendPlan>(
  plans: readonly Plan[],
  totals: readonly MonthlyTotal[],
  today: string,
): Plan[] {
  return plans.filter((plan) => totals.some((total) => matchPlan(plan, total, today)));
}

/** A month in progress can be reported through its end, but is covered only through today. */
export function getLastCoveredDay({ coverage }: MonthlyTotal, today: string): string {
  return getLaterDate(coverage.start, getEarlierDate(coverage.end, today));
}

/**
 * A payment replaces the estimate of the period that contains its date. When the month's billing
 * day has passed but the bill ends before it, the payment takes that day; otherwise it would
 * replace the previous month's estimate, and its own month would count both.
 */
function matchPlan(plan: SpendPlan, total: MonthlyTotal, today: string) {
  if (plan.currency !== total.currency) return null;
  const lastCoveredDay = getLastCoveredDay(total, today);
  const elapsedDays = clampToMonth({ start: MIN_CALENDAR_DATE, end: today }, total.month);
  const [billingDay = lastCoveredDay] = listOccurrences(plan, elapsedDays);
  const paidOn = getLaterDate(lastCoveredDay, billingDay);

  const occurrence = findCurrentOccurrence(plan, paidOn);
  return occurrence === null ? null : { paidOn, estimate: createEstimate(plan, occurrence) };
}

/** Lists the plan's payments that were not imported, each with the occurrence that it pays. */
function listLoggedPayments(plan: SpendPlan, payments: readonly SpendPayment[]) {
  return payments
    .filter(
      ({ id, planId, kind }) =>
        planId === plan.id && kind === 'payment' && !isImportedInto(id, plan.projectServiceId),
    )
    .map((payment) => ({ payment, occurrence: findCurrentOccurrence(plan, payment.paidOn) }));
}

/** A lower total often comes from an older file, or from one that covers part of the month. */
function findOverwriteConflict(payment: SpendPayment, saved: SpendPayment): ImportConflict | null {
  if (saved.projectServiceId !== payment.projectServiceId || saved.currency !== payment.currency) {
    return { type: 'reassigned', payment: saved };
  }
  return payment.amountMinor < saved.amountMinor ? { type: 'lowerTotal', payment: saved } : null;
}
