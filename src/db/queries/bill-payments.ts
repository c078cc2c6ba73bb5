import { eq, or } from 'drizzle-orm';

import type { Payment } from '@/domain/records/payment';

import { isAnyOf } from '../records/json-sql';
import { listRecords } from '../records/read-records';
import { payments } from '../schema';
import type { SqlExecutor } from '../sql-executor';

/** Lists the service's payments, and those with one of `paymentIds` wherever they now belong. */
export function listBillPayments(
  executor: SqlExecutor,
  projectServiceId: string,
  paymentIds: string[],
): Promise<Payment[]> {
  return listRecords(executor, 'payment', {
    where: or(eq(payments.projectServiceId, projectServiceId), isAnyOf(payments.id, paymentIds)),
  });
}
