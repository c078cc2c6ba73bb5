import type { ComponentProps } from 'react';

import { Screen } from '@/ui';

import { LockedState } from './locked-state';
import { useCredentialGate } from './use-credential-gate';

type CredentialGateProps = Omit<ComponentProps<typeof Screen>, 'actions'>;

/** Mounts `children`, a whole screen, only while unlocked. The other props title the locked screen. */
export function CredentialGate({ children, ...headerProps }: CredentialGateProps) {
  if (useCredentialGate()) return children;
  return (
    <Screen {...headerProps}>
      <LockedState />
    </Screen>
  );
}
