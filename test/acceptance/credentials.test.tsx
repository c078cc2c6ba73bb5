import { screen } from '@testing-library/react-native';

import { findCredential } from '@/db/repositories/credentials';

import { createCredentialFixture, CREDENTIAL_NAME } from '../credential-fixtures';
import { renderApp } from '../render-app';
import { goBack, navigateTo, pressButton } from '../user-actions';

test('acceptance 6: with the lock on, opening Credentials prompts once and shows the list', async () => {
  const { context, dependencies } = await createCredentialFixture({ isLockOn: true });
  await renderApp({ context, path: '/projects' });
  expect(dependencies.authentication.promptCount).toBe(0);

  await navigateTo('/credentials');

  expect(await screen.findByText(CREDENTIAL_NAME)).toBeOnTheScreen();
  expect(dependencies.authentication.promptCount).toBe(1);
});

test('acceptance 7: opening a credential and going back leaves updatedAt unchanged', async () => {
  const { context, dependencies, credential } = await createCredentialFixture();
  dependencies.clock.advance(60_000);
  const { database, getPathname } = await renderApp({ context, path: '/credentials' });

  await pressButton(/Deploy token/);
  await screen.findByRole('button', { name: 'Reveal' });
  await goBack();

  expect(getPathname()).toBe('/credentials');
  expect((await findCredential(database, credential.id))?.updatedAt).toBe(credential.updatedAt);
});
