import { useEffect, useState, type PropsWithChildren } from 'react';

import { watchEntitlement } from '@/operations/billing/entitlement';
import { useOperationContext } from '@/operations/operation-context';
import { createEmitter, type Emitter } from '@/platform/emitter';
import { createRequiredContext } from '@/platform/required-context';

/** The paywall emits here when it has left the screen. */
const [PaywallClosuresContext, usePaywallClosures] =
  createRequiredContext<Emitter<void>>('PaywallClosuresContext');

export { usePaywallClosures };

export function BillingProvider({ children }: PropsWithChildren) {
  const context = useOperationContext();
  const [paywallClosures] = useState(() => createEmitter());

  useEffect(() => watchEntitlement(context), [context]);

  return <PaywallClosuresContext value={paywallClosures}>{children}</PaywallClosuresContext>;
}
