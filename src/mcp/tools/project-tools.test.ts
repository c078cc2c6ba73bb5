import { listCustomServices } from '@/db/repositories/custom-services';
import { listProjectServices } from '@/db/repositories/project-services';
import {
  findProject,
  insertProject,
  listProjects,
  updateProject,
} from '@/db/repositories/projects';
import { createVariable } from '@/db/repositories/variables';

import { createToolContext } from '../../../test/mcp/create-tool-context';
import { seedPlan } from '../../../test/seed-costs';

test('create_project applies a template and adds the first environments', async () => {
  const { callTool } = await createToolContext();
  expect(await callTool('create_project', { name: 'Shop', template: 'quick-mvp' })).toMatchObject({
    project: { name: 'Shop', category: 'Side project' },
    services: [{ name: 'React' }, { name: 'Netlify' }, { name: 'Supabase' }, { name: 'PostHog' }],
    environments: [{ name: 'production' }, { name: 'staging' }],
  });
});

test('create_project refuses a name in use and gives that project’s ID', async () => {
  const { callTool, database, projectId } = await createToolContext();
  await expect(callTool('create_project', { name: 'ACME' })).rejects.toThrow(projectId);
  expect(await listProjects(database)).toHaveLength(1);
});

test('update_project keeps the fields that are omitted', async () => {
  const { callTool, database, projectId } = await createToolContext();
  const fields = {
    description: 'Billing',
    category: 'API',
    tags: ['b2b'],
    links: [{ label: 'Site', url: 'https://acme.dev' }],
  };
  await updateProject(database, projectId, fields);
  await callTool('update_project', { project: 'acme', name: 'Acme 2' });
  expect(await findProject(database, projectId)).toMatchObject({ ...fields, name: 'Acme 2' });
});

test('update_project rejects a misspelled field', async () => {
  const { callTool } = await createToolContext();
  await expect(
    callTool('update_project', { project: 'Acme', descripton: 'Billing' }),
  ).rejects.toMatchObject({
    code: -32602,
    message: expect.stringContaining('descripton'),
  });
});

test('refuses a name that two projects share', async () => {
  const { callTool, database } = await createToolContext();
  await insertProject(database, { name: 'Acme' });
  await expect(callTool('get_project', { project: 'Acme' })).rejects.toThrow(
    'Pass one of their IDs',
  );
});

test('finds a project by its ID when its name is shared', async () => {
  const { callTool, database, projectId } = await createToolContext();
  await insertProject(database, { name: 'Acme' });
  expect(await callTool('get_project', { project: projectId })).toMatchObject({
    project: { id: projectId },
  });
});

test('list_projects gives each project’s services and monthly spend', async () => {
  const { callTool, database, projectServiceId } = await createToolContext();
  await seedPlan(database, projectServiceId);
  expect(await callTool('list_projects')).toMatchObject({
    projects: [
      { name: 'Acme', services: ['Vercel'], monthlySpend: [{ amount: '20.00', currency: 'USD' }] },
    ],
  });
});

test('get_project gives a plan’s current price', async () => {
  const { callTool, database, projectServiceId } = await createToolContext();
  const priceChanges = [{ effectiveDate: '2027-01-01', amountMinor: 2500 }];
  await seedPlan(database, projectServiceId, { priceChanges });
  expect(await callTool('get_project', { project: 'Acme' })).toMatchObject({
    services: [{ name: 'Vercel', plans: [{ name: 'Pro', amount: '25.00' }] }],
  });
});

test('get_project lists variable names by environment and group', async () => {
  const { callTool, database, envGroupId } = await createToolContext();
  await createVariable(database, { envGroupId, key: 'PORT', value: '3000' });
  expect(await callTool('get_project', { project: 'Acme' })).toHaveProperty('environments', [
    { name: 'production', groups: [{ name: 'general', variableKeys: ['PORT'] }] },
  ]);
});

test('attach_service attaches once for a name and its alias', async () => {
  const { callTool, database } = await createToolContext();
  expect(await callTool('attach_service', { project: 'Acme', service: 'postgres' })).toMatchObject({
    service: { name: 'PostgreSQL' },
    wasAlreadyAttached: false,
  });
  expect(
    await callTool('attach_service', { project: 'Acme', service: 'PostgreSQL' }),
  ).toMatchObject({ wasAlreadyAttached: true });
  expect(await listProjectServices(database)).toHaveLength(2);
});

test('attach_service suggests near matches for a misspelled name', async () => {
  const { callTool } = await createToolContext();
  await expect(callTool('attach_service', { project: 'Acme', service: 'Supabse' })).rejects.toThrow(
    /isError.*"Supabase"/,
  );
});

test('attach_service shares one custom service between projects', async () => {
  const { callTool, database } = await createToolContext();
  await insertProject(database, { name: 'Shop' });
  for (const project of ['Acme', 'Shop']) {
    await callTool('attach_service', { project, service: 'Ledger API', customCategory: 'other' });
  }
  expect(await listCustomServices(database)).toMatchObject([{ name: 'Ledger API' }]);
});
