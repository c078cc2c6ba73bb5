import { useState } from 'react';

import { useDatabase } from '@/db/database-context';
import { createConnection } from '@/db/repositories/connections';
import type { ArchitectureMap, MapConnection } from '@/domain/architecture-map/architecture-map';
import { playSelectionHaptic, showErrorToast, showToast } from '@/ui';

/** Connects instances in pairs: the first one selected is the source, and the second the target. */
export function useConnectMode(map: ArchitectureMap) {
  const database = useDatabase();
  // The connections at the start of connect mode, or null outside it. They determine the row order,
  // so that a new connection does not move instances between taps.
  const [initialConnections, setInitialConnections] = useState<readonly MapConnection[] | null>(
    null,
  );
  const [sourceId, setSourceId] = useState<string | null>(null);
  const source = map.instances.find(({ id }) => id === sourceId);

  function toggleConnecting(): void {
    playSelectionHaptic();
    setSourceId(null);
    setInitialConnections(initialConnections ? null : map.connections);
  }

  function selectInstance(instanceId: string): void {
    if (!source || source.id === instanceId) {
      playSelectionHaptic();
      setSourceId(source ? null : instanceId);
      return;
    }
    setSourceId(null);
    createConnection(database, { fromInstanceId: source.id, toInstanceId: instanceId }).then(
      () => showToast('Connected. Tap the arrow to label it.'),
      showErrorToast,
    );
  }

  return {
    isConnecting: initialConnections !== null,
    orderingConnections: initialConnections ?? map.connections,
    source,
    toggleConnecting,
    selectInstance,
  };
}
