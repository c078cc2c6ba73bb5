import type { Unsubscribe } from '../unsubscribe';

export type Entitlement = 'free' | 'pro';

/** `pending` awaits approval or payment; the subscription reports its completion. */
export type PurchaseResult = 'purchased' | 'pending' | 'cancelled' | 'failed';

/** The app store's billing. Every method rejects when the store is unreachable. */
export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  /** Resolves to Pro's price as the store formats it. */
  getLocalizedPrice(): Promise<string>;
  purchasePro(): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  subscribe(listener: (entitlement: Entitlement) => void): Unsubscribe;
}
