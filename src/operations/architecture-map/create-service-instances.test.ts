import { deleteEnvironment } from '@/db/repositories/environments';
import { listInstances } from '@/db/repositories/instances';
import { NotFoundError } from '@/domain/errors';

import { createTestContext } from '../../../test/create-test-context';
import { createTestStack } from '../../../test/create-test-stack';
import { createServiceInstances } from './create-service-instances';

describe('createServiceInstances', () => {
  test('adds an instance named after each service', async () => {
    const context = await createTestContext();
    const { projectId, environmentId, projectServiceId } = await createTestStack(context.database);

    await createServiceInstances(context, projectId);

    expect(await listInstances(context.database)).toMatchObject([
      { name: 'Vercel', environmentId, projectServiceId },
    ]);
  });

  test('adds each instance once when called twice', async () => {
    const context = await createTestContext();
    const { projectId } = await createTestStack(context.database);

    await Promise.all([1, 2].map(() => createServiceInstances(context, projectId)));

    expect(await listInstances(context.database)).toHaveLength(1);
  });

  test('rejects a project without environments', async () => {
    const context = await createTestContext();
    const { projectId, environmentId } = await createTestStack(context.database);
    await deleteEnvironment(context.database, environmentId);

    await expect(createServiceInstances(context, projectId)).rejects.toThrow(NotFoundError);
  });
});
