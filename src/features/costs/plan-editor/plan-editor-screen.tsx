import { useQuery } from '@/db/use-query';
import { loadPlanEditorData } from '@/operations/costs/load-editor-data';
import { QueryScreen } from '@/ui';

import type { PlanEditorParams } from '../cost-routes';
import { PlanEditor } from './plan-editor';

export function PlanEditorScreen(params: PlanEditorParams) {
  const query = useQuery(loadPlanEditorData, params.planId);
  return (
    <QueryScreen query={query} recordName="plan" isSheet>
      {(data) => <PlanEditor data={data} params={params} />}
    </QueryScreen>
  );
}
