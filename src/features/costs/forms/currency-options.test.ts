import { listCurrencyOptions } from './currency-options';

test('lists the used currencies, then the common ones, then the rest', () => {
  const codes = listCurrencyOptions(['JPY', 'EUR']).map(({ value }) => value);
  expect(codes.slice(0, 5)).toEqual(['JPY', 'EUR', 'USD', 'GBP', 'AED']);
});
