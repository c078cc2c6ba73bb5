import { createVariable } from '@/db/repositories/variables';

import { createStackContext } from '../../../test/create-test-stack';
import { seedPayment, seedPlan } from '../../../test/seed-costs';
import { describeDeletion } from './describe-deletion';

test('names only the finality of a deletion that affects nothing else', async () => {
  const { database, projectServiceId } = await createStackContext();
  expect(await describeDeletion(database, 'projectService', projectServiceId)).toBe(
    'You can’t undo this.',
  );
});

test('separates deleted records from unlinked ones', async () => {
  const { database, projectServiceId, envGroupId } = await createStackContext();
  await seedPlan(database, projectServiceId);
  await seedPayment(database, projectServiceId);
  await seedPayment(database, projectServiceId);
  await createVariable(database, { envGroupId, projectServiceId, key: 'REGION', value: 'eu' });

  expect(await describeDeletion(database, 'projectService', projectServiceId)).toBe(
    'This also deletes 1 plan and 2 payments. 1 variable will be kept and unlinked. You can’t undo this.',
  );
});
