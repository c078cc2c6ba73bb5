import type { Billing, Entitlement, PurchaseResult } from '@/platform/billing/billing';
import { createEmitter } from '@/platform/emitter';

export class FakeBilling implements Billing {
  purchaseResult: PurchaseResult = 'purchased';
  isReachable = true;
  private readonly changes = createEmitter<Entitlement>();
  readonly subscribe = this.changes.subscribe;

  constructor(private entitlement: Entitlement = 'free') {}

  /** Changes the entitlement outside the app, as an approval or a refund does. */
  setEntitlement(entitlement: Entitlement): void {
    this.entitlement = entitlement;
    this.changes.emit(entitlement);
  }

  async getEntitlement(): Promise<Entitlement> {
    this.assertReachable();
    return this.entitlement;
  }

  async getLocalizedPrice(): Promise<string> {
    this.assertReachable();
    return '$19.99';
  }

  async purchasePro(): Promise<PurchaseResult> {
    this.assertReachable();
    if (this.purchaseResult === 'purchased') this.setEntitlement('pro');
    return this.purchaseResult;
  }

  restore(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  private assertReachable(): void {
    if (!this.isReachable) throw new Error('FakeBilling.isReachable is false');
  }
}
