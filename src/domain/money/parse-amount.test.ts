import * as fc from 'fast-check';

import amountCases from '../../../test/cases/amounts.json';
import { MAX_AMOUNT_MINOR } from './currencies';
import { formatAmountInput, formatMoney } from './format-money';
import { parseAmount } from './parse-amount';

describe('parseAmount', () => {
  test.each(amountCases)(
    'reads "$text" in $currency and $locale as $amountMinor',
    ({ text, currency, locale, amountMinor }) => {
      const parsed = parseAmount(text, currency, locale);

      expect(parsed.ok ? parsed.amountMinor : null).toBe(amountMinor);
    },
  );

  test.each([
    ['.5', 'USD', 'en-US', 50],
    ['20.', 'USD', 'en-US', 2000],
    ['1.234', 'EUR', 'de-DE', 123400],
    ['1,234,567', 'USD', 'de-DE', 123456700],
    ['12,34,567.50', 'INR', 'en-IN', 123456750],
    ['1’234.50', 'CHF', 'de-CH', 123450],
    ['7,49 €', 'EUR', 'de-DE', 749],
    ['20 usd', 'USD', 'en-US', 2000],
    ['US$20', 'USD', 'en-US', 2000],
    ['$20', 'CAD', 'en-US', 2000],
    ['￥１，２００', 'JPY', 'ja-JP', 1200],
    ['1200.00', 'JPY', 'en-US', 1200],
    ['1.250', 'KWD', 'en-US', 1250],
    ['١٢٫٥', 'EGP', 'ar-EG', 1250],
  ])('reads "%s" in %s and %s as %d', (text, currency, locale, amountMinor) => {
    expect(parseAmount(text, currency, locale)).toEqual({ ok: true, amountMinor });
  });

  test.each([
    ['', 'USD', 'Enter an amount.'],
    ['-5', 'USD', 'The amount can’t be negative.'],
    ['$-5', 'USD', 'The amount can’t be negative.'],
    ['12.345', 'USD', 'Use at most 2 decimals.'],
    ['12.340', 'USD', 'Use at most 2 decimals.'],
    ['0,123', 'USD', 'Use at most 2 decimals.'],
    ['1.234', 'KWD', 'Use at most 2 decimals.'],
    ['12.5', 'JPY', 'JPY amounts have no decimals.'],
    ['€20', 'USD', 'Enter a number in USD.'],
    ['20 EUR', 'USD', 'Enter a number in USD.'],
    ['1e3', 'USD', 'Enter a number, like 19.99.'],
    ['1.2.3', 'USD', 'Enter a number, like 19.99.'],
    ['12 34', 'USD', 'Enter a number, like 19.99.'],
    ['.', 'USD', 'Enter a number, like 19.99.'],
    ['100000000000.01', 'USD', 'That amount is too large.'],
  ])('rejects "%s" in %s with "%s"', (text, currency, reason) => {
    expect(parseAmount(text, currency, 'en-US')).toEqual({ ok: false, reason });
  });

  test.each([
    ['formatMoney', formatMoney],
    ['formatAmountInput', formatAmountInput],
  ])('reads back the output of %s', async (_name, format) => {
    const property = fc.property(
      fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }),
      fc.constantFrom('USD', 'EUR', 'JPY', 'INR', 'CHF', 'DKK'),
      fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'ja-JP', 'en-IN', 'de-CH', 'da-DK', 'ar-EG'),
      (amountMinor, currency, locale) => {
        const text = format(amountMinor, currency, locale);

        expect(parseAmount(text, currency, locale)).toEqual({ ok: true, amountMinor });
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
