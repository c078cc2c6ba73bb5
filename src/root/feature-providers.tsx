import type { PropsWithChildren } from 'react';

import { BillingProvider } from '@/features/billing/billing-provider';

/** Everything that holds state or runs in the background. Wipe Data unmounts all of it. */
export function FeatureProviders({ children }: PropsWithChildren) {
  return <BillingProvider>{children}</BillingProvider>;
}
