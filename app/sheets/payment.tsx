import { useLocalSearchParams } from 'expo-router';

import type { PaymentEditorParams } from '@/features/costs/cost-routes';
import { PaymentEditorScreen } from '@/features/costs/payment-editor/payment-editor-screen';

export default function PaymentRoute() {
  return <PaymentEditorScreen {...useLocalSearchParams<PaymentEditorParams>()} />;
}
