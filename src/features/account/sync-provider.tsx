import { useEffect, useState, type PropsWithChildren } from 'react';

import { useOperationContext } from '@/operations/operation-context';
import { createSyncApi } from '@/sync/sync-api';
import { createSyncEngine } from '@/sync/sync-engine';

import { CloudWipeAlerts } from './cloud-wipe-alerts';
import { SyncEngineContext } from './sync-context';

export function SyncProvider({ children }: PropsWithChildren) {
  const context = useOperationContext();
  const [engine] = useState(() =>
    createSyncEngine({ ...context, api: createSyncApi(context.dependencies) }),
  );

  useEffect(() => engine.start(), [engine]);

  return (
    <SyncEngineContext value={engine}>
      {children}
      <CloudWipeAlerts />
    </SyncEngineContext>
  );
}
