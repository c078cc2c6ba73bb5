import {
  createPayment,
  deletePayment,
  listPayments,
  updatePayment,
} from '@/db/repositories/payments';
import { deriveImportedPaymentId } from '@/domain/cost-import/imported-payment-id';
import type { PlanInput } from '@/domain/records/plan';

import { buildSheet, parseValidBill } from '../../../test/bill-fixtures';
import { createStackContext, createTestStack } from '../../../test/create-test-stack';
import { seedPlan } from '../../../test/seed-costs';
import { loadSpend } from '../costs/load-spend';
import { importBill, type BillImport } from './import-bill';

const DECEMBER = { start: '2026-12-01', end: '2026-12-31' };

/** The clock reads 2027-01-11. */
async function createService() {
  const { database, projectServiceId } = await createStackContext();
  return {
    database,
    projectServiceId,
    decemberId: deriveImportedPaymentId(projectServiceId, { month: '2026-12', currency: 'USD' }),
    importRows: (rows: string[], options: Partial<BillImport> = {}) =>
      importBill(database, {
        bill: parseValidBill(buildSheet(...rows)),
        projectServiceId,
        planId: null,
        ...options,
      }),
    async createPlanId(overrides: Partial<PlanInput> = {}) {
      const fields = { amountMinor: 5000, startDate: '2026-11-01', ...overrides };
      return (await seedPlan(database, projectServiceId, fields)).id;
    },
    async getDecemberTotal() {
      const spend = await loadSpend(database, { range: DECEMBER, today: '2027-01-11' });
      return spend.totalsByCurrency.USD;
    },
  };
}

test('derives a fixed ID from the service, month and currency', () => {
  const projectServiceId = '0b9d6f1e-7c52-4a3d-9e81-5f2c7a40d6b3';

  expect(deriveImportedPaymentId(projectServiceId, { month: '2026-12', currency: 'USD' })).toBe(
    '20261255-5344-8a3d-9e81-5f2c7a40d6b3',
  );
});

describe('a first import', () => {
  test('saves one usage row per month on its last covered day', async () => {
    const { database, importRows } = await createService();

    await importRows(['2026-11-20,5', '2026-12-03,10', '2026-12-28,2.50']);

    expect(await listPayments(database)).toMatchObject([
      { paidOn: '2026-12-28', amountMinor: 1250, kind: 'usage', planId: null },
      { paidOn: '2026-11-20', amountMinor: 500, kind: 'usage', planId: null },
    ]);
  });

  test('dates a month in progress no later than today', async () => {
    const { database, importRows } = await createService();

    await importRows(['2027-01,5']);

    expect(await listPayments(database)).toMatchObject([{ paidOn: '2027-01-11' }]);
  });

  test('skips a month that nets below zero', async () => {
    const { database, importRows } = await createService();

    await importRows(['2026-11-20,5', '2026-11-21,-8', '2026-12-03,10']);

    expect(await listPayments(database)).toMatchObject([{ paidOn: '2026-12-03' }]);
  });
});

describe('importing again', () => {
  test('writes nothing for the same file', async () => {
    const { database, importRows } = await createService();
    await importRows(['2026-12-03,10']);
    const payments = await listPayments(database);

    await importRows(['2026-12-03,10']);

    expect(await listPayments(database)).toEqual(payments);
  });

  test('updates a month that grew and keeps its edited note', async () => {
    const { database, importRows, decemberId } = await createService();
    await importRows(['2026-12-03,10']);
    await updatePayment(database, decemberId, { note: 'Launch' });

    await importRows(['2026-12-03,10', '2026-12-30,52']);

    expect(await listPayments(database)).toMatchObject([
      { amountMinor: 6200, paidOn: '2026-12-30', note: 'Launch' },
    ]);
  });

  test.each([
    [false, 6200],
    [true, 1000],
  ])('saves a lower total only when it is selected (%s)', async (isSelected, expected) => {
    const { importRows, decemberId, getDecemberTotal } = await createService();
    await importRows(['2026-12-30,62']);

    await importRows(['2026-12-03,10'], { selection: isSelected ? { [decemberId]: true } : {} });

    expect(await getDecemberTotal()).toBe(expected);
  });

  test('restores a deleted month', async () => {
    const { database, importRows, decemberId } = await createService();
    await importRows(['2026-12-03,10']);
    await deletePayment(database, decemberId);

    await importRows(['2026-12-03,10']);

    expect(await listPayments(database)).toMatchObject([{ id: decemberId, amountMinor: 1000 }]);
  });

  test('leaves a month that was moved to another service', async () => {
    const { database, importRows, decemberId } = await createService();
    const { projectServiceId } = await createTestStack(database, 'Other');
    await importRows(['2026-12-03,10']);
    await updatePayment(database, decemberId, { projectServiceId });

    await importRows(['2026-12-03,99']);

    expect(await listPayments(database)).toMatchObject([{ projectServiceId, amountMinor: 1000 }]);
  });

  test('skips a month that was moved here from another service', async () => {
    const { database, importRows, decemberId, getDecemberTotal } = await createService();
    const { projectServiceId } = await createTestStack(database, 'Other');
    await importRows(['2026-12-03,10']);
    await updatePayment(database, decemberId, { projectServiceId });

    await importRows(['2026-12-03,10'], { projectServiceId });

    expect(await getDecemberTotal()).toBe(1000);
  });

  test('saves no month when one write fails', async () => {
    const { database, projectServiceId, importRows } = await createService();
    await importRows(['2026-12-03,10']);
    const bill = parseValidBill(buildSheet('2026-11-03,5', '2026-12-03,20'));
    // December is updated after November is created, and only its amount is invalid.
    const totals = bill.totals.map((total, index) => ({
      ...total,
      amountMinor: total.amountMinor + index / 2,
    }));

    await expect(
      importBill(database, { bill: { ...bill, totals }, projectServiceId, planId: null }),
    ).rejects.toThrow('Enter an amount.');

    expect(await listPayments(database)).toMatchObject([{ amountMinor: 1000 }]);
  });
});

describe('a service with a plan of 50.00', () => {
  test.each([
    ['2026-11-01', '2026-12-31'],
    ['2026-11-15', '2026-12-31'],
    ['2026-11-15', '2026-12-05'],
    ['2026-10-31', '2026-12-28'],
  ])('totals 62.00 for a plan from %s and a bill through %s', async (startDate, billDate) => {
    const { importRows, createPlanId, getDecemberTotal } = await createService();

    await importRows([`${billDate},62`], { planId: await createPlanId({ startDate }) });

    expect(await getDecemberTotal()).toBe(6200);
  });

  test('never moves a payment to a billing day in the future', async () => {
    const { database, importRows, createPlanId } = await createService();

    await importRows(['2027-01-10,62'], {
      planId: await createPlanId({ startDate: '2026-11-15' }),
    });

    expect(await listPayments(database)).toMatchObject([{ paidOn: '2027-01-10', kind: 'payment' }]);
  });

  test('follows the latest answer to the plan question', async () => {
    const { importRows, createPlanId, getDecemberTotal } = await createService();
    const planId = await createPlanId();
    const totals = [];

    for (const answer of [null, planId, null]) {
      await importRows(['2026-12-31,62'], { planId: answer });
      totals.push(await getDecemberTotal());
    }

    expect(totals).toEqual([11200, 6200, 11200]);
  });

  test('saves a month before the plan, or in another currency, as usage', async () => {
    const { database, importRows, createPlanId } = await createService();

    await importRows(['2026-10-31,5', '2026-12-31,€5'], { planId: await createPlanId() });

    expect(await listPayments(database)).toMatchObject([{ kind: 'usage' }, { kind: 'usage' }]);
  });

  test.each([
    ['the user', '0b9d6f1e-7c52-4a3d-9e81-5f2c7a40d6b3'],
    ['an assistant with an idempotency key', '0b9d6f1e-7c52-8a3d-9e81-5f2c7a40d6b3'],
  ])('skips a period whose payment was logged by %s', async (_, id) => {
    const { database, projectServiceId, importRows, createPlanId, getDecemberTotal } =
      await createService();
    const planId = await createPlanId();
    await createPayment(database, {
      id,
      projectServiceId,
      kind: 'payment',
      currency: 'USD',
      planId,
      paidOn: '2026-12-02',
      amountMinor: 6200,
    });

    await importRows(['2026-12-31,62'], { planId });

    expect(await getDecemberTotal()).toBe(6200);
  });

  test("adds a second imported month to a quarterly plan's period", async () => {
    const { database, importRows, createPlanId } = await createService();
    const planId = await createPlanId({ period: 'quarter' });
    await importRows(['2026-11-30,20'], { planId });

    await importRows(['2026-12-31,22'], { planId });

    expect(await listPayments(database, { planId })).toHaveLength(2);
  });
});
