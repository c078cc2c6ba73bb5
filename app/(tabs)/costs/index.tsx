import { CostsScreen } from '@/features/costs/overview/costs-screen';

export default function CostsRoute() {
  return <CostsScreen />;
}
