import type { Payment } from '@/domain/records/payment';

import { createPaymentFormSchema, createSavedPaymentValues } from './payment-form';

const IMPORTED_PAYMENT: Payment = {
  id: '2026124b-5744-8a3d-9e81-5f2c7a40d6b3',
  projectServiceId: '0b9d6f1e-7c52-4a3d-9e81-5f2c7a40d6b3',
  planId: null,
  amountMinor: 1235,
  currency: 'KWD',
  paidOn: '2026-12-31',
  kind: 'usage',
  note: '',
  updatedAt: 1,
};

test.each(['en-US', 'de-DE', 'ar-KW'])(
  'editing the note keeps an imported amount with three decimals in %s',
  (locale) => {
    const values = { ...createSavedPaymentValues(IMPORTED_PAYMENT, locale), note: 'Invoice 12' };

    expect(createPaymentFormSchema(IMPORTED_PAYMENT, locale).parse(values)).toMatchObject({
      amountMinor: 1235,
      note: 'Invoice 12',
    });
  },
);
