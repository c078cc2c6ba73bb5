import { useEffect, useRef, useState } from 'react';

import type { DotenvTarget } from '@/domain/dotenv/dotenv-target';
import { useRequestUnlock } from '@/features/lock/use-request-unlock';
import { exportDotenv, type ExportResult } from '@/operations/dotenv/export-dotenv';
import { readExportTarget } from '@/operations/dotenv/export-target';
import { useOperationContext } from '@/operations/operation-context';
import { useOnAppLeave } from '@/platform/app-state/use-on-app-leave';
import { useCloseScreen, useSave } from '@/ui';

/** Runs exports for one sheet. One unlock lasts until the user leaves the app. */
export function useExport(projectId: string) {
  const context = useOperationContext();
  const { preferences } = context.dependencies;
  const requestUnlock = useRequestUnlock();
  const closeScreen = useCloseScreen();
  const { runSave, isSaving: isExporting, errorMessage } = useSave();
  const isUnlocked = useRef(false);
  const [target, setTarget] = useState<DotenvTarget | null>(null);
  const [result, setResult] = useState<ExportResult | null>(null);

  useOnAppLeave(() => {
    isUnlocked.current = false;
  });
  useEffect(() => {
    // When the preference cannot be read, the sheet asks again.
    readExportTarget(preferences, projectId).then(setTarget, () => setTarget(null));
  }, [preferences, projectId]);

  function startExport(environmentId: string) {
    void runSave(async () => {
      if (!isUnlocked.current && !(await requestUnlock('Unlock to export .env'))) return;
      isUnlocked.current = true;
      const exportResult = await exportDotenv(context, { environmentId, target });
      if (exportResult.status === 'shared') closeScreen();
      else setResult(exportResult);
    });
  }

  return {
    startExport,
    isExporting,
    errorMessage,
    target,
    setTarget,
    result,
    clearResult: () => setResult(null),
  };
}
