import { requireNativeModule } from 'expo';

import type { AppPresence } from '../app-state/app-presence';
import type { Billing, Entitlement, PurchaseResult } from './billing';

/** The non-consumable product, under the same ID in App Store Connect and the Play Console. */
const PRO_PRODUCT_ID = 'stacktally.pro';

/** Implemented in modules/store-billing. */
interface StoreBillingModule {
  getLocalizedPrice(productId: string): Promise<string>;
  isOwned(productId: string): Promise<boolean>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** iOS only: Play has no separate restore step. */
  refreshPurchases?(): Promise<void>;
  addListener(event: 'onPurchasesChanged', listener: () => void): { remove(): void };
}

export function createDeviceBilling(appPresence: AppPresence): Billing {
  const store = requireNativeModule<StoreBillingModule>('StoreBilling');

  async function getEntitlement(): Promise<Entitlement> {
    return (await store.isOwned(PRO_PRODUCT_ID)) ? 'pro' : 'free';
  }

  return {
    getEntitlement,
    getLocalizedPrice: () => store.getLocalizedPrice(PRO_PRODUCT_ID),
    purchasePro: () => appPresence.runWithOverlay(() => store.purchase(PRO_PRODUCT_ID)),
    async restore() {
      await store.refreshPurchases?.();
      return getEntitlement();
    },
    subscribe(listener) {
      const subscription = store.addListener('onPurchasesChanged', () => {
        // An unreachable store reports nothing, so the cached entitlement stays.
        getEntitlement().then(listener, () => undefined);
      });
      return () => subscription.remove();
    },
  };
}
