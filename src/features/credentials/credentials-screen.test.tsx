import { act, screen } from '@testing-library/react-native';

import { deleteCredential } from '@/db/repositories/credentials';
import { createCredential } from '@/operations/credentials/save-credential';

import { createTestContext } from '../../../test/create-test-context';
import { createCredentialFixture } from '../../../test/credential-fixtures';
import { renderApp } from '../../../test/render-app';
import { enterText, pressRadio } from '../../../test/user-actions';

async function openList() {
  const { context, credential } = await createCredentialFixture({
    tags: ['ci'],
    expiresAt: '2027-01-10',
  });
  await createCredential(context, { name: 'DNS token', value: 'a', expiresAt: '2027-01-16' });
  await createCredential(context, { name: 'Stripe key', value: 'b', tags: ['billing'] });
  const app = await renderApp({ context, path: '/credentials' });
  await screen.findByText('Stripe key');
  return { ...app, credential };
}

function listVisibleNames() {
  return screen.queryAllByText(/^\w+ (token|key)$/).map(({ children }) => children.join(''));
}

test('offers to add the first credential', async () => {
  await renderApp({ context: await createTestContext(), path: '/credentials' });
  expect(await screen.findByRole('button', { name: 'Add a credential' })).toBeOnTheScreen();
});

test('shows expiry badges', async () => {
  await openList();
  expect(screen.getByRole('button', { name: /Deploy token.*Expired/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /DNS token.*In 5 days/ })).toBeOnTheScreen();
});

test('filters by the search text', async () => {
  await openList();
  await enterText('Search credentials', 'BILL');
  expect(listVisibleNames()).toEqual(['Stripe key']);
});

test('says when nothing matches', async () => {
  await openList();
  await enterText('Search credentials', 'zzz');
  expect(screen.getByText('No results')).toBeOnTheScreen();
});

test('filters by a tag chip', async () => {
  await openList();
  await pressRadio('ci');
  expect(listVisibleNames()).toEqual(['Deploy token']);
});

test('returns to All when the selected tag no longer exists', async () => {
  const { database, credential } = await openList();
  await pressRadio('ci');
  await act(() => deleteCredential(database, credential.id));
  expect(await screen.findByRole('radio', { name: 'All', checked: true })).toBeOnTheScreen();
});
