import { createStackContext, createTestStack } from '../../../test/create-test-stack';
import { createPayment, deletePayment, listPayments } from './payments';
import { createPlan, deletePlan, updatePlan } from './plans';

async function createPaidPlan() {
  const { database, projectServiceId } = await createStackContext();
  const price = { projectServiceId, amountMinor: 2000, currency: 'USD' };
  const plan = await createPlan(database, { ...price, period: 'month', startDate: '2027-01-01' });
  const payment = await createPayment(database, {
    ...price,
    planId: plan.id,
    kind: 'payment',
    paidOn: '2027-01-02',
  });
  return { database, plan, payment };
}

describe('plans', () => {
  test('rejects an endDate before startDate', async () => {
    const { database, plan } = await createPaidPlan();

    await expect(updatePlan(database, plan.id, { endDate: '2026-12-31' })).rejects.toMatchObject({
      field: 'endDate',
    });
  });

  test('keeps the payments of a deleted plan', async () => {
    const { database, plan } = await createPaidPlan();

    await deletePlan(database, plan.id);

    expect(await listPayments(database)).toMatchObject([{ planId: null, amountMinor: 2000 }]);
  });

  test('moves the payments with their plan', async () => {
    const { database, plan } = await createPaidPlan();
    const { projectId, projectServiceId } = await createTestStack(database, 'Other');

    await updatePlan(database, plan.id, { projectServiceId });

    expect(await listPayments(database, { projectId })).toHaveLength(1);
  });
});

describe('payments', () => {
  test("rejects a currency other than the plan's", async () => {
    const { database, payment } = await createPaidPlan();

    await expect(
      createPayment(database, { ...payment, id: undefined, currency: 'EUR' }),
    ).rejects.toThrow('This plan is paid in USD.');
  });

  test('rejects the ID of a saved payment', async () => {
    const { database, payment } = await createPaidPlan();

    await expect(createPayment(database, payment)).rejects.toThrow(
      'This payment is already saved.',
    );
  });

  test("gives a deleted payment's ID a version newer than its tombstone", async () => {
    const { database, payment } = await createPaidPlan();
    await deletePayment(database, payment.id);

    const recreated = await createPayment(database, payment);

    expect(recreated.updatedAt).toBe(payment.updatedAt + 2);
  });

  test.each([
    ['2027-01-02', '2027-01-02', 1],
    ['2027-01-03', '2027-02-01', 0],
    ['2026-01-01', '2027-01-01', 0],
  ])('filters from %s through %s', async (startDate, endDate, expectedCount) => {
    const { database } = await createPaidPlan();

    expect(await listPayments(database, { startDate, endDate })).toHaveLength(expectedCount);
  });
});
