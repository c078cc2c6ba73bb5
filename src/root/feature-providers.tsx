import type { PropsWithChildren } from 'react';

import { SyncProvider } from '@/features/account/sync-provider';
import { BillingProvider } from '@/features/billing/billing-provider';
import { LockProvider } from '@/features/lock/lock-provider';
import { McpProvider } from '@/features/mcp-settings/mcp-provider';
import { AvatarColorsProvider } from '@/features/projects/avatar-colors';
import { RemindersProvider } from '@/features/reminders/reminders-provider';

/** Everything that holds state or runs in the background. Wipe Data unmounts all of it. */
export function FeatureProviders({ children }: PropsWithChildren) {
  return (
    <BillingProvider>
      <LockProvider>
        <RemindersProvider>
          <McpProvider>
            <SyncProvider>
              <AvatarColorsProvider>{children}</AvatarColorsProvider>
            </SyncProvider>
          </McpProvider>
        </RemindersProvider>
      </LockProvider>
    </BillingProvider>
  );
}
