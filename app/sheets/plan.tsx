import { useLocalSearchParams } from 'expo-router';

import type { PlanEditorParams } from '@/features/costs/cost-routes';
import { PlanEditorScreen } from '@/features/costs/plan-editor/plan-editor-screen';

export default function PlanRoute() {
  return <PlanEditorScreen {...useLocalSearchParams<PlanEditorParams>()} />;
}
