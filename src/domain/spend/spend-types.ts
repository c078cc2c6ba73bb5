import type { Money } from '../money/money';
import type { PaymentKind } from '../records/payment';
import type { PlanPeriod, PriceChange } from '../records/plan';

export interface PlanSchedule {
  period: PlanPeriod;
  startDate: string;
  endDate?: string | null;
}

export interface PlanPrices {
  /** The price before the first of `priceChanges`. */
  amountMinor: number;
  priceChanges?: readonly PriceChange[];
}

/** The fields of a plan that the spend rules read. */
export interface SpendPlan extends PlanSchedule, PlanPrices {
  id: string;
  projectServiceId: string;
  currency: string;
}

/** The fields of a payment that the spend rules read. */
export interface SpendPayment extends Money {
  id: string;
  planId?: string | null;
  projectServiceId: string;
  paidOn: string;
  kind: PaymentKind;
}

/** An item that counts toward a total: a logged payment, or a plan's unpaid occurrence. */
export interface Charge extends Money {
  date: string;
  isEstimate: boolean;
  projectServiceId: string;
  planId: string | null;
  /** Null for an estimate. */
  paymentId: string | null;
}
