import { listUsedCurrencies } from '@/db/queries/costs';
import { deletePlan, updatePlan } from '@/db/repositories/plans';
import { deleteProject } from '@/db/repositories/projects';
import { projects } from '@/db/schema';
import { getLast30DaysRange } from '@/domain/spend/spend-ranges';

import { createTestContext } from '../../../test/create-test-context';
import { createTestStack } from '../../../test/create-test-stack';
import { seedPayment, seedPlan } from '../../../test/seed-costs';
import { listPlanNotifications } from './list-plan-notifications';
import { loadCostOverview } from './load-cost-overview';
import { loadMonthlySpendByProject } from './load-monthly-spend';
import { loadProjectSpend } from './load-project-spend';
import { loadSpend } from './load-spend';

const today = '2027-01-11';
const range = getLast30DaysRange(today);

async function createTwoProjects() {
  const { database, dependencies } = await createTestContext();
  const acme = await createTestStack(database, 'Acme');
  const blog = await createTestStack(database, 'Blog');
  return { database, dependencies, acme, blog };
}

describe('loadSpend', () => {
  test('a payment 11 months after the range replaces a yearly estimate inside it', async () => {
    const { database, acme } = await createTwoProjects();
    const { id: planId } = await seedPlan(database, acme.projectServiceId, {
      period: 'year',
      startDate: '2025-01-31',
    });
    await seedPayment(database, acme.projectServiceId, { planId, paidOn: '2026-01-30' });

    const spend = await loadSpend(database, {
      range: { start: '2025-01-01', end: '2025-01-31' },
      today,
    });

    expect(spend.charges).toEqual([]);
  });

  test('omits a prepaid renewal while an old range is viewed', async () => {
    const { database, acme } = await createTwoProjects();
    const { id: planId } = await seedPlan(database, acme.projectServiceId);
    await seedPayment(database, acme.projectServiceId, { planId, paidOn: '2027-01-12' });

    const spend = await loadSpend(database, {
      range: { start: '2020-01-01', end: '2020-01-31' },
      today,
    });

    expect(spend.renewals).toEqual([]);
  });

  test('keeps the payments of a deleted plan', async () => {
    const { database, acme } = await createTwoProjects();
    const { id: planId } = await seedPlan(database, acme.projectServiceId);
    await seedPayment(database, acme.projectServiceId, { planId });
    await deletePlan(database, planId);

    expect((await loadSpend(database, { range, today })).totalsByCurrency).toEqual({ USD: 700 });
  });

  test('a currency filter does not restore an estimate paid in another currency', async () => {
    const { database, acme } = await createTwoProjects();
    const { id: planId } = await seedPlan(database, acme.projectServiceId);
    await seedPayment(database, acme.projectServiceId, { planId });
    await updatePlan(database, planId, { currency: 'EUR' });

    expect((await loadSpend(database, { range, today, currency: 'EUR' })).charges).toEqual([]);
  });
});

describe('loadCostOverview', () => {
  test('counts only the filtered project', async () => {
    const { database, acme, blog } = await createTwoProjects();
    await seedPlan(database, acme.projectServiceId);
    await seedPayment(database, blog.projectServiceId);

    const overview = await loadCostOverview(
      database,
      { range, projectId: blog.projectId, currency: null },
      today,
    );

    expect(overview.totalsByCurrency).toEqual({ USD: 700 });
  });

  test('ignores a filter whose project and currency no longer exist', async () => {
    const { database, acme, blog } = await createTwoProjects();
    await seedPlan(database, acme.projectServiceId);
    await seedPlan(database, blog.projectServiceId, { currency: 'EUR' });
    await deleteProject(database, blog.projectId);

    const overview = await loadCostOverview(
      database,
      { range, projectId: blog.projectId, currency: 'EUR' },
      today,
    );

    expect(overview).toMatchObject({
      filter: { projectId: null, currency: null },
      totalsByCurrency: { USD: 2000 },
    });
  });
});

test('listUsedCurrencies puts the most recently saved currency first', async () => {
  const { database, dependencies, acme } = await createTwoProjects();
  await seedPlan(database, acme.projectServiceId, { currency: 'EUR' });
  dependencies.clock.advance(1000);
  await seedPayment(database, acme.projectServiceId, { currency: 'JPY' });

  expect(await listUsedCurrencies(database)).toEqual(['JPY', 'EUR']);
});

test('loadMonthlySpendByProject keeps projects separate', async () => {
  const { database, acme, blog } = await createTwoProjects();
  await seedPlan(database, acme.projectServiceId);
  await seedPayment(database, blog.projectServiceId, { kind: 'usage' });

  expect(await loadMonthlySpendByProject(database, today)).toEqual(
    new Map([
      [acme.projectId, { USD: 2000 }],
      [blog.projectId, { USD: 700 }],
    ]),
  );
});

test('loadProjectSpend reports the monthly spend beside the last 30 days', async () => {
  const { database, acme } = await createTwoProjects();
  await seedPlan(database, acme.projectServiceId, { amountMinor: 9000, period: 'year' });
  await seedPlan(database, acme.projectServiceId, { amountMinor: 1000 });

  expect(await loadProjectSpend(database, acme.projectId, today)).toMatchObject({
    monthlySpend: { totalsByCurrency: { USD: 1750 } },
    last30DaysTotals: { USD: 1000 },
    nextRenewal: { date: '2027-01-12' },
  });
});

test('listPlanNotifications delivers at 09:00 local time, remindDaysBefore days early', async () => {
  const { database, acme } = await createTwoProjects();
  const { id } = await seedPlan(database, acme.projectServiceId, {
    remindDaysBefore: 3,
    endDate: '2027-02-12',
  });

  expect(await listPlanNotifications(database, { today, locale: 'en-US', minCount: 64 })).toEqual([
    {
      id: `plan-${id}-2027-02-12`,
      title: 'Vercel Pro renews in 3 days',
      body: '$20.00 for Acme',
      deliverAt: new Date(2027, 1, 9, 9).getTime(),
      path: `/sheets/plan?planId=${id}`,
    },
  ]);
});

test("listPlanNotifications does not count today's reminder toward minCount", async () => {
  const { database } = await createTestContext();
  const { projectServiceId } = await createTestStack(database);
  await seedPlan(database, projectServiceId, { startDate: '2027-01-14', remindDaysBefore: 3 });

  const notifications = await listPlanNotifications(database, {
    today,
    locale: 'en-US',
    minCount: 1,
  });

  expect(notifications.map(({ deliverAt }) => deliverAt)).toEqual([
    new Date(2027, 0, 11, 9).getTime(),
    new Date(2027, 1, 11, 9).getTime(),
  ]);
});

test('listUsedCurrencies leaves out a currency whose only payment is hidden', async () => {
  const { database } = await createTestContext();
  const { projectServiceId } = await createTestStack(database);
  await seedPayment(database, projectServiceId, { currency: 'EUR' });
  await database.orm.delete(projects);

  expect(await listUsedCurrencies(database)).toEqual([]);
});
