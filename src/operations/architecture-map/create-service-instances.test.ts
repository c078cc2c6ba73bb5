import { deleteEnvironment } from '@/db/repositories/environments';
import { listInstances } from '@/db/repositories/instances';
import { NotFoundError } from '@/domain/errors';

import { createStackContext } from '../../../test/create-test-stack';
import { createServiceInstances } from './create-service-instances';

describe('createServiceInstances', () => {
  test('adds an instance named after each service', async () => {
    const { context, projectId, environmentId, projectServiceId } = await createStackContext();

    await createServiceInstances(context, projectId);

    expect(await listInstances(context.database)).toMatchObject([
      { name: 'Vercel', environmentId, projectServiceId },
    ]);
  });

  test('adds each instance once when called twice', async () => {
    const { context, projectId } = await createStackContext();

    await Promise.all([1, 2].map(() => createServiceInstances(context, projectId)));

    expect(await listInstances(context.database)).toHaveLength(1);
  });

  test('rejects a project without environments', async () => {
    const { context, projectId, environmentId } = await createStackContext();
    await deleteEnvironment(context.database, environmentId);

    await expect(createServiceInstances(context, projectId)).rejects.toThrow(NotFoundError);
  });
});
