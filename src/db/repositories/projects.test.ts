import { createTestContext } from '../../../test/create-test-context';
import { createStackContext, insertTestCredential } from '../../../test/create-test-stack';
import { summarizeDeletion } from '../records/delete-records';
import { listStoredRecords } from '../records/stored-records';
import { projects } from '../schema';
import { listCredentials } from './credentials';
import { createCustomService, deleteCustomService } from './custom-services';
import { attachServices, listProjectServices } from './project-services';
import { deleteProject, findProject, insertProject, listProjects, updateProject } from './projects';
import { createVariable } from './variables';

describe('insertProject', () => {
  test('stores text as text', async () => {
    const { database } = await createTestContext();
    const input = {
      name: `'); drop table "projects"; --`,
      description: '{"a": 1}',
      category: '007',
      tags: ['é 😀'],
    };

    const { id } = await insertProject(database, input);

    expect(await findProject(database, id)).toMatchObject(input);
  });

  test('names the invalid field', async () => {
    const { database } = await createTestContext();

    await expect(insertProject(database, { name: '  ' })).rejects.toMatchObject({
      field: 'name',
      message: 'Enter a name.',
    });
  });

  test('allows 2 projects on the free tier, also for concurrent saves', async () => {
    const { database } = await createTestContext();

    const results = await Promise.allSettled(
      ['A', 'B', 'C'].map((name) => insertProject(database, { name })),
    );

    expect(results[2]).toMatchObject({ reason: { limit: 'projects' } });
    expect(await listProjects(database)).toHaveLength(2);
  });
});

describe('updateProject', () => {
  test('writes nothing when no field changes', async () => {
    const { database, dependencies } = await createTestContext();
    const project = await insertProject(database, { name: 'Acme', tags: ['api'] });
    const listener = jest.fn();
    database.subscribe(listener);
    dependencies.clock.advance(1000);

    const saved = await updateProject(database, project.id, { name: ' Acme ', tags: ['api'] });

    expect(saved).toEqual(project);
    expect(listener).not.toHaveBeenCalled();
  });

  test('keeps the fields that are omitted or undefined', async () => {
    const { database } = await createTestContext();
    const { id } = await insertProject(database, { name: 'Acme', category: 'SaaS', tags: ['api'] });

    await updateProject(database, id, { name: 'Beta', category: undefined });

    expect(await findProject(database, id)).toMatchObject({
      name: 'Beta',
      category: 'SaaS',
      tags: ['api'],
    });
  });

  test('rejects a deleted project', async () => {
    const { database } = await createTestContext();
    const { id } = await insertProject(database, { name: 'Acme' });
    await deleteProject(database, id);

    await expect(updateProject(database, id, { name: 'Beta' })).rejects.toThrow(
      'This project no longer exists.',
    );
  });
});

describe('deleteProject', () => {
  async function createFilledProject() {
    const { database, projectId, projectServiceId, envGroupId } = await createStackContext();
    await createVariable(database, { envGroupId, projectServiceId, key: 'PORT', value: '80' });
    await insertTestCredential(database, { projectId, projectServiceId });
    return { database, projectId };
  }

  test('is summarized by its deleted and unlinked records', async () => {
    const { database, projectId } = await createFilledProject();

    expect(await summarizeDeletion(database, 'project', projectId)).toEqual({
      deletedCounts: { projectService: 1, environment: 1, envGroup: 1, variable: 1 },
      unlinkedCounts: { credential: 1 },
    });
  });

  test('leaves pending tombstones without content', async () => {
    const { database, projectId } = await createFilledProject();

    await deleteProject(database, projectId);

    expect(await database.orm.select().from(projects)).toMatchObject([
      { name: '', isPending: true },
    ]);
    expect(await listStoredRecords(database, 'variable')).toMatchObject([{ data: null }]);
  });

  test('unlinks credentials without changing their Updated date', async () => {
    const { database, projectId } = await createFilledProject();
    const [credential] = await listCredentials(database);

    await deleteProject(database, projectId);

    expect(await listCredentials(database)).toEqual([
      { ...credential, projectId: null, projectServiceId: null },
    ]);
  });
});

describe('attachServices', () => {
  test('attaches each service once', async () => {
    const { database, projectId } = await createStackContext();

    await attachServices(database, projectId, ['vercel', 'postgresql', 'postgresql']);

    expect(await listProjectServices(database, { projectId })).toMatchObject([
      { catalogService: { name: 'Vercel' } },
      { catalogService: { name: 'PostgreSQL' } },
    ]);
  });

  test('rejects an ID that is not in the catalog', async () => {
    const { database, projectId } = await createStackContext();

    await expect(attachServices(database, projectId, ['no-such-id'])).rejects.toThrow(
      'This service no longer exists.',
    );
  });

  test('keeps an attached custom service from being deleted', async () => {
    const { database, projectId } = await createStackContext();
    const { id } = await createCustomService(database, { name: 'Billing API', category: 'other' });
    await attachServices(database, projectId, [id]);

    await expect(deleteCustomService(database, id)).rejects.toThrow(
      'Remove this service from its projects first.',
    );
  });
});

describe('project names', () => {
  test("updateProject rejects another project's name", async () => {
    const { database } = await createTestContext();
    await insertProject(database, { name: 'Acme' });
    const { id } = await insertProject(database, { name: 'Globex' });

    await expect(updateProject(database, id, { name: 'ACME' })).rejects.toMatchObject({
      field: 'name',
    });
    expect(await findProject(database, id)).toMatchObject({ name: 'Globex' });
  });

  test('updateProject saves other fields of a project whose name is already duplicated', async () => {
    const { database } = await createTestContext();
    await insertProject(database, { name: 'Acme' });
    const { id } = await insertProject(database, { name: 'Acme' });

    await updateProject(database, id, { name: 'Acme', category: 'API' });

    expect(await findProject(database, id)).toMatchObject({ category: 'API' });
  });
});
