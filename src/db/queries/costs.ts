import { and, between, eq, isNotNull, or, sql } from 'drizzle-orm';

import type { DateRange } from '@/domain/dates/calendar-date';
import type { Payment } from '@/domain/records/payment';
import { getReplacementRange } from '@/domain/spend/spend-ranges';

import { queryJsonArray } from '../records/json-sql';
import { isVisible, listRecords } from '../records/read-records';
import { matchProjectService, type ProjectServiceFilter } from '../repositories/project-services';
import { payments, plans } from '../schema';
import type { SqlExecutor } from '../sql-executor';

interface SpendPaymentFilter extends ProjectServiceFilter {
  /** Every payment dated in this range is listed. */
  range: DateRange;
  /** So is each payment that can replace an estimate dated in one of these ranges. */
  estimateRanges: readonly DateRange[];
}

/** Lists only the payments that a total depends on, so older history costs no time. */
export function listSpendPayments(
  executor: SqlExecutor,
  { range, estimateRanges, ...filter }: SpendPaymentFilter,
): Promise<Payment[]> {
  const isDatedIn = ({ start, end }: DateRange) => between(payments.paidOn, start, end);
  const replacementConditions = estimateRanges.map((estimateRange) =>
    and(
      eq(payments.kind, 'payment'),
      isNotNull(payments.planId),
      isDatedIn(getReplacementRange(estimateRange)),
    ),
  );
  return listRecords(executor, 'payment', {
    where: and(
      // The subquery makes SQLite read the rows in file order, not in the order of their dates.
      sql`rowid in (select rowid from ${payments} where ${or(isDatedIn(range), ...replacementConditions)})`,
      matchProjectService(payments.projectServiceId, filter),
    ),
  });
}

/** Lists the currencies of all plans and payments, the most recently saved first. */
export function listUsedCurrencies(executor: SqlExecutor): Promise<string[]> {
  // The index on currency and updatedAt finds each currency's latest payment without the others.
  return queryJsonArray(
    executor,
    sql`select json_group_array(currency order by usedAt desc, currency) from (
      select currency, max(updatedAt) as usedAt from (
        select currency, updatedAt from ${plans} where ${isVisible('plan')}
        union all
        select currency, (
          select max(updatedAt) from ${payments}
          where ${payments.currency} = stored.currency and ${isVisible('payment')}
        ) from (select distinct currency from ${payments}) as stored
      ) group by currency having usedAt is not null
    )`,
  );
}
