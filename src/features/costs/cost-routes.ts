import type { Href } from 'expo-router';

import type { DateRange } from '@/domain/dates/calendar-date';
import type { BreakdownDimension } from '@/domain/spend/cost-report';

export type PlanEditorParams = {
  planId?: string;
  projectServiceId?: string;
  /** Limits the choice of service. */
  projectId?: string;
};

export type PaymentEditorParams = {
  paymentId?: string;
  /** Limits the choice of plan and service. */
  projectId?: string;
  projectServiceId?: string;
  planId?: string;
  /** With `planId`, the occurrence to mark as paid. */
  paidOn?: string;
};

export type ChargesParams = Pick<DateRange, 'start' | 'end'> & {
  projectId?: string;
  projectServiceId?: string;
  currency?: string;
  /** With `groupKey`, selects one row of a breakdown. */
  dimension?: BreakdownDimension;
  groupKey?: string;
};

export function getPlanEditorRoute(params: PlanEditorParams = {}): Href {
  return { pathname: '/sheets/plan', params };
}

export function getPaymentEditorRoute(params: PaymentEditorParams = {}): Href {
  return { pathname: '/sheets/payment', params };
}

/** Both tabs have the screen, so that Back returns within the tab that opened it. */
export function getChargesRoute(tab: 'costs' | 'projects', params: ChargesParams): Href {
  return { pathname: `/${tab}/charges`, params };
}
