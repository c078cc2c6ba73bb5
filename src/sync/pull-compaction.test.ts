import { deleteEnvironment } from '@/db/repositories/environments';
import { createVariables } from '@/db/repositories/variables';

import { createTestStack } from '../../test/create-test-stack';
import { createDevicePair, syncInOrder } from '../../test/sync/sync-device';

test('a pull that deletes variables on several pages rebuilds the file once', async () => {
  const { deviceA, deviceB } = await createDevicePair();
  const { environmentId, envGroupId } = await createTestStack(deviceA.database);
  await createVariables(
    deviceA.database,
    Array.from({ length: 600 }, (_, index) => ({ envGroupId, key: `KEY_${index}` })),
  );
  await syncInOrder(deviceA, deviceB);
  await deleteEnvironment(deviceA.database, environmentId);
  await syncInOrder(deviceA);
  const execute = jest.spyOn(await deviceB.dependencies.openSqlDriver(), 'execute');

  await syncInOrder(deviceB);

  expect(execute.mock.calls.filter(([sql]) => sql === 'vacuum')).toHaveLength(1);
});
