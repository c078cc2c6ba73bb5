import type { MonthlyTotal } from '@/domain/cost-import/bill';
import type { Plan } from '@/domain/records/plan';
import { isPlanActive } from '@/domain/spend/occurrences';
import { getPlanName } from '@/features/costs/cost-labels';
import { Banner } from '@/ui';

export function BlankRowsNotice({ rowNumbers }: { rowNumbers: readonly number[] }) {
  const [firstRowNumber] = rowNumbers;
  if (firstRowNumber === undefined) return null;
  const message =
    rowNumbers.length === 1
      ? `Row ${firstRowNumber} has no amount and isn’t counted.`
      : `Row ${firstRowNumber} and ${rowNumbers.length - 1} more have no amount and aren’t counted.`;
  return <Banner message={message} />;
}

interface OtherCurrencyNoticeProps {
  plans: readonly Plan[];
  totals: readonly MonthlyTotal[];
  today: string;
}

/** Explains why an active plan is missing from the question. */
export function OtherCurrencyNotice({ plans, totals, today }: OtherCurrencyNoticeProps) {
  const plan = plans.find(
    (candidate) =>
      isPlanActive(candidate, today) &&
      totals.every(({ currency }) => currency !== candidate.currency),
  );
  if (!plan) return null;
  return (
    <Banner
      message={`${getPlanName(plan)} is in ${plan.currency}, so this bill can’t replace its estimate. Both will count.`}
    />
  );
}
