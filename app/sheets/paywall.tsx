import { useLocalSearchParams } from 'expo-router';

import { PaywallScreen } from '@/features/billing/paywall-screen';
import type { PaywallReason } from '@/features/billing/use-paywall';

export default function PaywallRoute() {
  const { reason } = useLocalSearchParams<{ reason?: PaywallReason }>();
  return <PaywallScreen reason={reason} />;
}
