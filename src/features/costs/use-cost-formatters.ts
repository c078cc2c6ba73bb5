import { formatShortDate } from '@/domain/dates/format-date';
import { formatMoney } from '@/domain/money/format-money';
import type { Money } from '@/domain/money/money';
import { useDependencies } from '@/platform/dependencies-context';

/** Formats amounts, and dates relative to the year of `today`, in the device's locale. */
export function useCostFormatters(today: string) {
  const { locale } = useDependencies().localization;
  return {
    formatAmount: ({ amountMinor, currency }: Money) => formatMoney(amountMinor, currency, locale),
    formatDay: (date: string) => formatShortDate(date, today, locale),
  };
}
