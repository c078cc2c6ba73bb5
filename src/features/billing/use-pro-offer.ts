import { useEffect, useState } from 'react';

import { purchasePro, restorePurchase } from '@/operations/billing/entitlement';
import { useOperationContext } from '@/operations/operation-context';

export type OfferNotice = 'unreachable' | 'failed' | 'pending' | 'nothing-to-restore';

/** The price, the store actions, and the outcome of the last one. */
export function useProOffer() {
  const context = useOperationContext();
  const { billing } = context.dependencies;
  const [price, setPrice] = useState<string | null>(null);
  const [notice, setNotice] = useState<OfferNotice | null>(null);
  const [runningAction, setRunningAction] = useState<'purchase' | 'restore' | null>(null);
  const [priceAttemptCount, setPriceAttemptCount] = useState(0);

  useEffect(() => {
    billing.getLocalizedPrice().then(setPrice, () => setNotice('unreachable'));
  }, [billing, priceAttemptCount]);

  function runAction(name: 'purchase' | 'restore', action: () => Promise<OfferNotice | null>) {
    setNotice(null);
    setRunningAction(name);
    void action()
      .then(setNotice, () => setNotice('unreachable'))
      .finally(() => setRunningAction(null));
  }

  return {
    price,
    notice,
    runningAction,
    reloadPrice() {
      setNotice(null);
      setPrice(null);
      setPriceAttemptCount((count) => count + 1);
    },
    startPurchase: () =>
      runAction('purchase', async () => {
        const result = await purchasePro(context);
        return result === 'failed' || result === 'pending' ? result : null;
      }),
    startRestore: () =>
      runAction('restore', async () =>
        (await restorePurchase(context)) === 'pro' ? null : 'nothing-to-restore',
      ),
  };
}
