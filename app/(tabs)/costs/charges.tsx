import { useLocalSearchParams } from 'expo-router';

import { ChargesScreen } from '@/features/costs/charges/charges-screen';

export default function ChargesRoute() {
  return <ChargesScreen params={useLocalSearchParams()} />;
}
