import { screen } from '@testing-library/react-native';

import { createCredential } from '@/operations/credentials/save-credential';

import { createTestStack } from '../../../test/create-test-stack';
import { createCredentialFixture, CREDENTIAL_NAME } from '../../../test/credential-fixtures';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';

/** The service has "Service key"; the fixture's own credential is not linked to it. */
async function openService({ isLockOn }: { isLockOn: boolean }) {
  const { context } = await createCredentialFixture({ isLockOn });
  const { projectId, projectServiceId } = await createTestStack(context.database);
  await createCredential(context, { name: 'Service key', value: 'a', projectId, projectServiceId });
  return renderApp({ context, path: `/projects/service/${projectServiceId}` });
}

test('opens a credential inside the Projects tab', async () => {
  const { getPathname } = await openService({ isLockOn: false });
  await pressButton('Service key');
  await screen.findByRole('button', { name: 'Reveal' });
  expect(getPathname()).toMatch(/^\/projects\/credential\//);
});

test('shows a count and no names while the lock is on', async () => {
  await openService({ isLockOn: true });
  await screen.findByText('1 credential');
  expect(screen.queryByText('Service key', { includeHiddenElements: true })).toBeNull();
});

test("lists only the service's credentials after unlocking", async () => {
  await openService({ isLockOn: true });
  await pressButton(/Unlock to view/);
  await screen.findByText('Service key');
  expect(screen.queryByText(CREDENTIAL_NAME)).toBeNull();
});

test('prompts once for the list and a credential opened from it', async () => {
  const { dependencies } = await openService({ isLockOn: true });
  await pressButton(/Unlock to view/);
  await pressButton(/Service key/);
  await screen.findByRole('button', { name: 'Reveal' });
  expect(dependencies.authentication.promptCount).toBe(1);
});
