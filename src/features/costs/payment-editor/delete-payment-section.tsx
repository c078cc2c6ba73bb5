import { useDatabase } from '@/db/database-context';
import { deletePayment } from '@/db/repositories/payments';
import type { Payment } from '@/domain/records/payment';
import { DeleteRow, Section } from '@/ui';

import { KIND_LABELS } from '../cost-labels';

export function DeletePaymentSection({ payment }: { payment: Payment }) {
  const database = useDatabase();
  const noun = KIND_LABELS[payment.kind].toLowerCase();
  const message =
    payment.planId !== null && payment.kind === 'payment'
      ? 'If no other payment covers its period, the estimate counts again.'
      : 'It is removed from every total.';
  return (
    <Section>
      <DeleteRow
        label={`Delete ${noun}`}
        confirmation={{ title: `Delete this ${noun}?`, message }}
        onDelete={() => deletePayment(database, payment.id)}
      />
    </Section>
  );
}
