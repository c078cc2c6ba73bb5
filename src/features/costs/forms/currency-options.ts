import { listCurrencies } from '@/domain/money/currencies';

/** Lists every currency as a picker's option, with `usedCurrencies` first. */
export function listCurrencyOptions(usedCurrencies: readonly string[]) {
  const options = listCurrencies().map(({ code, name }) => ({
    value: code,
    label: code,
    subtitle: name,
  }));
  return [
    ...options.filter(({ value }) => usedCurrencies.includes(value)),
    ...options.filter(({ value }) => !usedCurrencies.includes(value)),
  ];
}
