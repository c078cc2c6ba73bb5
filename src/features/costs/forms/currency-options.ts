import { listCurrencies } from '@/domain/money/currencies';

/** The currencies in which most providers bill. */
const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP'];

/** Lists every currency as a picker's option, with `usedCurrencies` and the common ones first. */
export function listCurrencyOptions(usedCurrencies: readonly string[]) {
  const options = listCurrencies().map(({ code, name }) => ({
    value: code,
    label: code,
    subtitle: name,
  }));
  const leadingCodes = [...new Set([...usedCurrencies, ...COMMON_CURRENCIES])];
  return [
    ...leadingCodes.flatMap((code) => options.filter(({ value }) => value === code)),
    ...options.filter(({ value }) => !leadingCodes.includes(value)),
  ];
}
