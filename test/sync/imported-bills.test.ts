import { deletePayment, listPayments } from '@/db/repositories/payments';
import { deriveImportedPaymentId } from '@/domain/cost-import/imported-payment-id';
import { importBill } from '@/operations/bills/import-bill';

import { buildSheet, parseValidBill } from '../bill-fixtures';
import { createSharedStack, syncInOrder, type SyncDevice } from './sync-device';

function importRows({ database }: SyncDevice, projectServiceId: string, ...rows: string[]) {
  const bill = parseValidBill(buildSheet(...rows));
  return importBill(database, { bill, projectServiceId, planId: null });
}

async function listAmounts(...devices: SyncDevice[]) {
  const paymentLists = await Promise.all(devices.map(({ database }) => listPayments(database)));
  return paymentLists.map((payments) => payments.map(({ amountMinor }) => amountMinor));
}

test('a month that two offline devices import syncs as one row', async () => {
  const { deviceA, deviceB, projectServiceId } = await createSharedStack();
  await importRows(deviceA, projectServiceId, '2026-12-31,62.00');
  await importRows(deviceB, projectServiceId, '2026-12-31,62.00');

  await syncInOrder(deviceA, deviceB, deviceA);

  expect(await listAmounts(deviceA, deviceB)).toEqual([[6200], [6200]]);
});

test('a later import on another device updates the synced row', async () => {
  const { deviceA, deviceB, projectServiceId } = await createSharedStack();
  await importRows(deviceA, projectServiceId, '2026-12-15,30.00');
  await syncInOrder(deviceA, deviceB);

  await importRows(deviceB, projectServiceId, '2026-12-15,30.00', '2026-12-31,32.00');
  await syncInOrder(deviceB, deviceA);

  expect(await listAmounts(deviceA, deviceB)).toEqual([[6200], [6200]]);
});

test('an import wins over the synced tombstone of its month', async () => {
  const { deviceA, deviceB, projectServiceId } = await createSharedStack();
  const month = { month: '2026-12', currency: 'USD' };
  await importRows(deviceA, projectServiceId, '2026-12-31,62.00');
  await deletePayment(deviceA.database, deriveImportedPaymentId(projectServiceId, month));
  await syncInOrder(deviceA, deviceB);

  await importRows(deviceB, projectServiceId, '2026-12-31,62.00');
  await syncInOrder(deviceB, deviceA);

  expect(await listAmounts(deviceA, deviceB)).toEqual([[6200], [6200]]);
});
