import { insertProject } from '@/db/repositories/projects';

import { createTestContext, type TestContext } from '../../../test/create-test-context';
import { deleteUnusedLogos, pickLogo } from './project-logos';

function pickImage(context: TestContext, text: string) {
  context.dependencies.filePicker.image = new TextEncoder().encode(text);
  return pickLogo(context);
}

test('stores a picked image under a relative path named by its SHA-256', async () => {
  const context = await createTestContext();
  const expectedPath = 'logos/ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad.png';

  expect(await pickImage(context, 'abc')).toBe(expectedPath);
  expect(await context.dependencies.fileStore.listFiles('logos')).toEqual([expectedPath]);
});

test('returns null when the picker is cancelled', async () => {
  expect(await pickLogo(await createTestContext())).toBeNull();
});

test('deletes only the logos that no project uses', async () => {
  const context = await createTestContext();
  const usedPath = await pickImage(context, 'used');
  await pickImage(context, 'unused');
  await insertProject(context.database, { name: 'Acme', logoUri: usedPath });

  await deleteUnusedLogos(context);
  expect(await context.dependencies.fileStore.listFiles('logos')).toEqual([usedPath]);
});
