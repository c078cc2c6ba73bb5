import assert from 'node:assert';

import { deletePayment, listPayments } from '@/db/repositories/payments';
import { listPlans } from '@/db/repositories/plans';
import { listProjectServices } from '@/db/repositories/project-services';

import { createToolContext } from '../../../test/mcp/create-tool-context';

const USAGE = { project: 'Acme', service: 'Vercel', kind: 'usage', amount: '5', currency: 'USD' };
const PLAN = {
  ...USAGE,
  kind: 'plan',
  plan: 'Pro',
  amount: '20',
  period: 'month',
  date: '2026-11-20',
};
const PAYMENT = { ...USAGE, kind: 'payment', amount: '34.50', date: '2026-12-21' };

test.each([
  ['19.99', 'USD', 1999],
  [19.99, 'usd', 1999],
  [1.15, 'EUR', 115],
  ['1200', 'JPY', 1200],
  ['1.25', 'KWD', 1250],
])(
  'log_cost stores %j %s as %d minor units, dated today',
  async (amount, currency, amountMinor) => {
    const { callTool, database } = await createToolContext();
    await callTool('log_cost', { ...USAGE, amount, currency });
    expect(await listPayments(database)).toMatchObject([{ amountMinor, paidOn: '2027-01-11' }]);
  },
);

test.each([
  ['amount', { ...USAGE, amount: '1.999' }],
  ['amount', { ...USAGE, amount: '1,250' }],
  ['amount', { ...USAGE, amount: -1 }],
  ['amount', { ...USAGE, amount: 1e21 }],
  ['amount', { ...USAGE, amount: '1.5', currency: 'JPY' }],
  ['currency', { ...USAGE, currency: 'dollars' }],
  ['currency', { ...USAGE, currency: '$' }],
  ['date', { ...USAGE, date: '2027-02-30' }],
  ['period', { ...USAGE, period: 'month' }],
  ['period', { ...PLAN, period: undefined }],
  ['note', { ...PLAN, note: 'Team seats' }],
  ['endDate', { ...PLAN, endDate: '2026-11-19' }],
])('log_cost rejects the %s of %j', async (field, input) => {
  const { callTool } = await createToolContext();
  await expect(callTool('log_cost', input)).rejects.toMatchObject({
    code: -32602,
    message: expect.stringContaining(`${field}:`),
  });
});

test('log_cost records a plan and attaches its service', async () => {
  const { callTool, database } = await createToolContext();
  await callTool('log_cost', { ...PLAN, service: 'Sentry' });
  const [, service] = await listProjectServices(database);
  expect(service?.catalogServiceId).toBe('sentry');
  expect(await listPlans(database)).toMatchObject([
    { projectServiceId: service?.id, name: 'Pro', amountMinor: 2000, startDate: '2026-11-20' },
  ]);
});

test('a failed log_cost attaches no service', async () => {
  const { callTool, database } = await createToolContext();
  await expect(
    callTool('log_cost', { ...PAYMENT, service: 'Sentry', plan: 'Missing' }),
  ).rejects.toThrow('isError');
  expect(await listProjectServices(database)).toHaveLength(1);
});

test('a payment replaces the estimate of the service’s only plan', async () => {
  const { callTool } = await createToolContext();
  await callTool('log_cost', PLAN);
  await callTool('log_cost', PAYMENT);
  expect(await callTool('get_spend_summary')).toMatchObject({
    totals: [{ amount: '34.50', currency: 'USD' }],
    estimatedTotals: [],
  });
});

describe('with several plans', () => {
  async function createTwoPlans() {
    const context = await createToolContext();
    await context.callTool('log_cost', PLAN);
    await context.callTool('log_cost', { ...PLAN, plan: 'Analytics' });
    return context;
  }

  test('a payment that names no plan is refused with their names', async () => {
    const { callTool } = await createTwoPlans();
    await expect(callTool('log_cost', PAYMENT)).rejects.toThrow(/isError.*"Pro".*"Analytics"/);
  });

  test('a payment is linked to the plan that it names', async () => {
    const { callTool, database } = await createTwoPlans();
    await callTool('log_cost', { ...PAYMENT, plan: 'analytics' });
    const [, plan] = await listPlans(database);
    expect(await listPayments(database)).toMatchObject([{ planId: plan?.id }]);
  });
});

test('a payment in another currency than its plan says what to do', async () => {
  const { callTool } = await createToolContext();
  await callTool('log_cost', PLAN);
  await expect(callTool('log_cost', { ...PAYMENT, currency: 'EUR' })).rejects.toThrow(
    /use the kind "purchase".*"USD"/,
  );
});

test('a payment for a service without a plan has no plan', async () => {
  const { callTool } = await createToolContext();
  expect(await callTool('log_cost', PAYMENT)).toMatchObject({ cost: { planId: null } });
});

test.each([USAGE, PLAN])('simultaneous retries with one key record one $kind', async (cost) => {
  const { callTool, database } = await createToolContext();
  const input = { ...cost, idempotencyKey: 'INV-1' };
  const results = await Promise.all([callTool('log_cost', input), callTool('log_cost', input)]);
  expect(results).toMatchObject([{ wasAlreadyLogged: false }, { wasAlreadyLogged: true }]);
  expect([...(await listPayments(database)), ...(await listPlans(database))]).toHaveLength(1);
});

test('a retry on the next day records nothing new', async () => {
  const { callTool, dependencies } = await createToolContext();
  await callTool('log_cost', { ...USAGE, idempotencyKey: 'INV-1' });
  dependencies.clock.advance(86_400_000);
  expect(await callTool('log_cost', { ...USAGE, idempotencyKey: 'INV-1' })).toMatchObject({
    wasAlreadyLogged: true,
  });
});

test('log_cost refuses a used key for a different amount', async () => {
  const { callTool } = await createToolContext();
  await callTool('log_cost', { ...USAGE, idempotencyKey: 'INV-1' });
  await expect(
    callTool('log_cost', { ...USAGE, amount: '6', idempotencyKey: 'INV-1' }),
  ).rejects.toThrow('Use a new key');
});

test('log_cost refuses the key of a payment for a plan', async () => {
  const { callTool } = await createToolContext();
  await callTool('log_cost', { ...USAGE, idempotencyKey: 'INV-1' });
  await expect(callTool('log_cost', { ...PLAN, idempotencyKey: 'INV-1' })).rejects.toThrow(
    'Use a new key',
  );
});

test('a plan does not reuse the ID of a deleted payment that had its key', async () => {
  const { callTool, database } = await createToolContext();
  await callTool('log_cost', { ...USAGE, idempotencyKey: 'INV-1' });
  const [payment] = await listPayments(database);
  assert(payment);
  await deletePayment(database, payment.id);

  await callTool('log_cost', { ...PLAN, idempotencyKey: 'INV-1' });

  const [plan] = await listPlans(database);
  assert(plan);
  expect(plan.id).not.toBe(payment.id);
});

test('get_spend_summary keeps currencies apart and lists renewals', async () => {
  const { callTool } = await createToolContext();
  await callTool('log_cost', PLAN);
  await callTool('log_cost', { ...USAGE, service: 'Sentry', currency: 'EUR' });
  expect(
    await callTool('get_spend_summary', { project: 'Acme', startDate: '2026-11-01' }),
  ).toMatchObject({
    totals: [
      { amount: '5.00', currency: 'EUR' },
      { amount: '40.00', currency: 'USD' },
    ],
    breakdown: [
      { name: 'Sentry', amount: '5.00', currency: 'EUR' },
      { name: 'Vercel', amount: '40.00', currency: 'USD' },
    ],
    renewals: [{ date: '2027-01-20', project: 'Acme', service: 'Vercel', amount: '20.00' }],
  });
});

test('get_spend_summary rejects a reversed range', async () => {
  const { callTool } = await createToolContext();
  await expect(
    callTool('get_spend_summary', { startDate: '2027-01-02', endDate: '2027-01-01' }),
  ).rejects.toMatchObject({ code: -32602 });
});
