import { attachServices } from '@/db/repositories/project-services';
import { createVariables, deleteVariables } from '@/db/repositories/variables';

import { createStackContext } from '../../../test/create-test-stack';
import { seedPlan } from '../../../test/seed-costs';
import { loadProjectDetail } from './load-project-detail';

test('lists services that cost money first', async () => {
  const { database, projectId } = await createStackContext();
  for (const { id } of await attachServices(database, projectId, ['stripe']))
    await seedPlan(database, id);

  const detail = await loadProjectDetail(database, projectId, '2027-01-11');
  expect(detail?.services.map(({ service }) => service.catalogServiceId)).toEqual([
    'stripe',
    'vercel',
  ]);
});

test("omits an ended plan from its service's active plans", async () => {
  const { database, projectId, projectServiceId } = await createStackContext();
  await seedPlan(database, projectServiceId, { endDate: '2026-12-31' });

  const detail = await loadProjectDetail(database, projectId, '2027-01-11');
  expect(detail?.services).toMatchObject([{ activePlans: [] }]);
});

test("counts a service's variables, without deleted ones", async () => {
  const { database, projectId, projectServiceId, envGroupId } = await createStackContext();
  const variables = await createVariables(
    database,
    ['A', 'B', 'C'].map((key) => ({ key, envGroupId, projectServiceId })),
  );
  await deleteVariables(
    database,
    variables.slice(2).map(({ id }) => id),
  );

  const detail = await loadProjectDetail(database, projectId, '2027-01-11');
  expect(detail?.services).toMatchObject([{ variableCount: 2 }]);
});
