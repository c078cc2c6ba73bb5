import { useLocalSearchParams } from 'expo-router';

import type { ImportBillParams } from '@/features/bills/bill-routes';
import { ImportBillScreen } from '@/features/bills/import-bill-screen';

export default function ImportBillRoute() {
  return <ImportBillScreen {...useLocalSearchParams<ImportBillParams>()} />;
}
