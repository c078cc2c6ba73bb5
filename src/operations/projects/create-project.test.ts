import { listEnvironments } from '@/db/repositories/environments';
import { listProjectServices } from '@/db/repositories/project-services';
import { listProjects } from '@/db/repositories/projects';

import { createTestContext } from '../../../test/create-test-context';
import { createProject } from './create-project';

test('starts a blank project with production and staging, and no services', async () => {
  const { database } = await createTestContext();
  const { id: projectId } = await createProject(database, { name: 'Acme' });

  expect(await listEnvironments(database, { projectId })).toMatchObject([
    { name: 'production' },
    { name: 'staging' },
  ]);
  expect(await listProjectServices(database, { projectId })).toEqual([]);
});

test("attaches the template's services in its order", async () => {
  const { database } = await createTestContext();
  await createProject(database, { name: 'Acme', templateId: 'quick-mvp' });

  const services = await listProjectServices(database);
  expect(services.map(({ catalogServiceId }) => catalogServiceId)).toEqual([
    'react',
    'netlify',
    'supabase',
    'posthog',
  ]);
});

test.each([
  [undefined, 'SaaS'],
  ['Internal', 'Internal'],
  ['', ''],
])('saves category %p from a SaaS Starter as %p', async (category, expectedCategory) => {
  const { database } = await createTestContext();
  const project = await createProject(database, {
    name: 'Acme',
    templateId: 'saas-starter',
    category,
  });
  expect(project.category).toBe(expectedCategory);
});

test('saves nothing for an unknown templateId', async () => {
  const { database } = await createTestContext();
  await expect(createProject(database, { name: 'Acme', templateId: 'unknown' })).rejects.toThrow(
    'This template no longer exists.',
  );
  expect(await listProjects(database)).toEqual([]);
});

test('rejects a used name in any letter case, before the free limit', async () => {
  const { database } = await createTestContext();
  await createProject(database, { name: 'Acme' });
  await createProject(database, { name: 'Globex' });

  await expect(createProject(database, { name: 'acme ' })).rejects.toThrow(
    '“acme” already exists. Choose another name.',
  );
});
