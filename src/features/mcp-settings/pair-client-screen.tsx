import { useEffect, useState } from 'react';

import {
  EmptyState,
  ErrorState,
  playResultHaptic,
  Sheet,
  SkeletonRows,
  useCloseScreen,
} from '@/ui';

import { useServerStatus } from './mcp-provider';
import { PairingInstructions } from './pairing-instructions';
import { ServerUnavailableState } from './server-unavailable-state';
import { usePairing } from './use-pairing';

function PairingAttempt({ onRestart }: { onRestart: () => void }) {
  const closeSheet = useCloseScreen();
  const status = useServerStatus();
  const pairing = usePairing();

  useEffect(() => {
    if (pairing.state === 'paired') playResultHaptic('success');
  }, [pairing.state]);

  if (pairing.state === 'paired') {
    return (
      <EmptyState
        icon="checkCircle"
        title={`Paired with ${pairing.label}`}
        message="Add the setup that your terminal printed to your assistant. It’s shown only once."
        action={{ label: 'Done', onPress: closeSheet }}
        secondaryAction={{ label: 'Pair another', onPress: onRestart }}
      />
    );
  }
  if (status.state !== 'running') return <ServerUnavailableState state={status.state} />;

  switch (pairing.state) {
    case 'loading':
      return <SkeletonRows rowCount={2} />;
    case 'failed':
      return <ErrorState onRetry={onRestart} />;
    case 'waiting':
      return (
        <PairingInstructions
          address={status.address}
          token={pairing.token}
          remainingMs={pairing.remainingMs}
        />
      );
    case 'expired':
      return (
        <EmptyState
          icon="clock"
          title="Token expired"
          message="A pairing token works for 5 minutes. Get a new one when your computer is ready."
          action={{ label: 'New token', onPress: onRestart }}
        />
      );
  }
}

export function PairClientScreen() {
  const status = useServerStatus();
  // The first attempt waits for the server, and its token then outlasts a restart of the server.
  const [attemptNumber, setAttemptNumber] = useState(0);
  if (attemptNumber === 0 && status.state === 'running') setAttemptNumber(1);

  return (
    <Sheet title="Pair client">
      {attemptNumber === 0 && status.state !== 'running' ? (
        <ServerUnavailableState state={status.state} />
      ) : (
        <PairingAttempt key={attemptNumber} onRestart={() => setAttemptNumber(attemptNumber + 1)} />
      )}
    </Sheet>
  );
}
