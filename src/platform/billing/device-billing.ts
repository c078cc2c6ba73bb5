import { getStoreBillingModule } from '../../../modules/store-billing';
import type { AppPresence } from '../app-state/app-presence';
import type { Billing, Entitlement } from './billing';

/** The non-consumable product, under the same ID in App Store Connect and the Play Console. */
const PRO_PRODUCT_ID = 'stacktally.pro';

export function createDeviceBilling(appPresence: AppPresence): Billing {
  const store = getStoreBillingModule();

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
