import { useRouter } from 'expo-router';

import { getImportBillRoute } from '@/features/bills/bill-routes';
import type { MenuItem } from '@/ui';

import { getPaymentEditorRoute, getPlanEditorRoute } from './cost-routes';

/** The items of an Add menu. `projectId` limits the editor's choices to that project. */
export function useAddCostItems(params: { projectId?: string } = {}): MenuItem[] {
  const router = useRouter();
  return [
    { label: 'Plan', icon: 'repeat', onSelect: () => router.push(getPlanEditorRoute(params)) },
    { label: 'One-off', icon: 'cart', onSelect: () => router.push(getPaymentEditorRoute(params)) },
    {
      label: 'Import a bill',
      icon: 'import',
      onSelect: () => router.push(getImportBillRoute(params)),
    },
  ];
}
