import { useQuery } from '@/db/use-query';
import { loadPaymentEditorData } from '@/operations/costs/load-editor-data';
import { QueryScreen } from '@/ui';

import type { PaymentEditorParams } from '../cost-routes';
import { PaymentEditor } from './payment-editor';

export function PaymentEditorScreen(params: PaymentEditorParams) {
  const query = useQuery(loadPaymentEditorData, params);
  return (
    <QueryScreen query={query} recordName="payment" isSheet>
      {(data) => <PaymentEditor data={data} params={params} />}
    </QueryScreen>
  );
}
