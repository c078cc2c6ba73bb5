import { formatMoney } from '@/domain/money/format-money';
import { listTotals, type TotalsByCurrency } from '@/domain/money/money';

/** Returns one line per currency, or an empty string when there are no totals. */
export function formatMonthlyTotals(totals: TotalsByCurrency, locale: string): string {
  return listTotals(totals)
    .map(({ amountMinor, currency }) => formatMoney(amountMinor, currency, locale))
    .join('\n');
}
