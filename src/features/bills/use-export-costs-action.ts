import { useState } from 'react';

import { exportCosts, type CostExport } from '@/operations/bills/export-costs';
import { useDependencies } from '@/platform/dependencies-context';
import { showErrorToast, type HeaderAction } from '@/ui';

/** Returns a function that builds the header button which shares `costExport` as CSV. */
export function useExportCostsAction(): (costExport: CostExport) => HeaderAction {
  const { fileSharing } = useDependencies();
  const [isExporting, setIsExporting] = useState(false);

  return (costExport) => ({
    label: 'Export costs',
    icon: 'share',
    isDisabled: isExporting,
    onPress() {
      setIsExporting(true);
      exportCosts(fileSharing, costExport)
        .catch(showErrorToast)
        .finally(() => setIsExporting(false));
    },
  });
}
