import { updateSettings } from '@/db/repositories/settings';
import type { Entitlement, PurchaseResult } from '@/platform/billing/billing';
import type { Unsubscribe } from '@/platform/unsubscribe';

import type { OperationContext } from '../operation-context';

/** Keeps the cached entitlement equal to the store's: at once, on resume and on each update. */
export function watchEntitlement({ database, dependencies }: OperationContext): Unsubscribe {
  const { appPresence, billing } = dependencies;

  function cacheEntitlement(entitlement: Entitlement | Promise<Entitlement>): void {
    Promise.resolve(entitlement)
      .then((value) => updateSettings(database, { entitlement: value }))
      // An unreachable store leaves the cached entitlement, and the next resume asks again.
      .catch(() => undefined);
  }

  cacheEntitlement(billing.getEntitlement());
  const unsubscribeFromStore = billing.subscribe(cacheEntitlement);
  const unsubscribeFromPresence = appPresence.subscribe((isPresent) => {
    if (isPresent) cacheEntitlement(billing.getEntitlement());
  });
  return () => {
    unsubscribeFromStore();
    unsubscribeFromPresence();
  };
}

export async function purchasePro({
  database,
  dependencies,
}: OperationContext): Promise<PurchaseResult> {
  const result = await dependencies.billing.purchasePro();
  if (result === 'purchased') await updateSettings(database, { entitlement: 'pro' });
  return result;
}

export async function restorePurchase({
  database,
  dependencies,
}: OperationContext): Promise<Entitlement> {
  const entitlement = await dependencies.billing.restore();
  await updateSettings(database, { entitlement });
  return entitlement;
}
