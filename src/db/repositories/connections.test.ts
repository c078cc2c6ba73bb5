import { createStackContext } from '../../../test/create-test-stack';
import { listStoredRecords } from '../records/stored-records';
import { createConnection, listConnections } from './connections';
import { createInstance, deleteInstance } from './instances';

async function createConnectedInstances() {
  const { database, environmentId, projectId } = await createStackContext();
  const { id: webId } = await createInstance(database, { environmentId, name: 'web' });
  const { id: apiId } = await createInstance(database, { environmentId, name: 'api' });
  await createConnection(database, { fromInstanceId: webId, toInstanceId: apiId });
  return { database, projectId, webId, apiId };
}

test('rejects a connection from an instance to itself', async () => {
  const { database, webId } = await createConnectedInstances();

  await expect(
    createConnection(database, { fromInstanceId: webId, toInstanceId: webId }),
  ).rejects.toThrow('An instance cannot connect to itself.');
});

test('rejects a duplicate connection', async () => {
  const { database, webId, apiId } = await createConnectedInstances();

  await expect(
    createConnection(database, { fromInstanceId: webId, toInstanceId: apiId }),
  ).rejects.toThrow('These instances are already connected.');
});

test('accepts a connection in the opposite direction', async () => {
  const { database, projectId, webId, apiId } = await createConnectedInstances();

  await createConnection(database, { fromInstanceId: apiId, toInstanceId: webId });

  expect(await listConnections(database, { projectId })).toHaveLength(2);
});

test("deletes an instance's connections with it", async () => {
  const { database, apiId } = await createConnectedInstances();

  await deleteInstance(database, apiId);

  expect(await listStoredRecords(database, 'connection')).toMatchObject([{ data: null }]);
});
