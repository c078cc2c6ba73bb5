import { act, screen, waitFor, within } from '@testing-library/react-native';

import { createInstance } from '@/db/repositories/instances';
import { updateSettings } from '@/db/repositories/settings';
import { createVariable } from '@/db/repositories/variables';
import { createCredential } from '@/operations/credentials/save-credential';

import { createTestContext } from '../../../test/create-test-context';
import { createTestStack } from '../../../test/create-test-stack';
import { renderApp } from '../../../test/render-app';
import { enterText, goBack, pressButton } from '../../../test/user-actions';

async function renderSearch(searchText: string, { lockCredentials = false } = {}) {
  const context = await createTestContext();
  const { database } = context;
  const stack = await createTestStack(database, 'Acme');
  await updateSettings(database, { lockCredentials });
  await createInstance(database, { environmentId: stack.environmentId, name: 'mail-worker' });
  await createVariable(database, { envGroupId: stack.envGroupId, key: 'MAIL_FROM' });
  await createCredential(context, { name: 'Mail token', tags: ['staging'], value: 'secret' });

  const app = await renderApp({ context, path: '/projects' });
  await enterText('Search', searchText);
  return { ...app, ...stack };
}

/** Scopes queries to the results, because the mounted Credentials tab lists the same names. */
function withinResults() {
  let element = screen.getByLabelText('Search');
  while (element.type !== 'RCTScrollView' && element.parent) element = element.parent;
  return within(element);
}

describe('search', () => {
  test("shows a credential's tags, which tell apart credentials with one name", async () => {
    await renderSearch('mail');

    await screen.findByText('MAIL_FROM');

    expect(withinResults().getByText('staging')).toBeOnTheScreen();
  });

  test('lists matches under a heading for each kind', async () => {
    await renderSearch('mail');

    await screen.findByText('MAIL_FROM');
    const results = withinResults().getAllByText(/^(Instances|Variables|mail.*)$/i);

    expect(results.map(({ children }) => children[0])).toEqual([
      'Instances',
      'mail-worker',
      'Variables',
      'MAIL_FROM',
      'Mail token',
    ]);
  });

  test('says when nothing matches', async () => {
    await renderSearch('%');

    expect(await screen.findByText('No results')).toBeOnTheScreen();
  });

  test('opens an instance in its editor', async () => {
    await renderSearch('worker');

    await pressButton(/mail-worker/);

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('mail-worker');
  });

  test('returns to the results after Back', async () => {
    const { getPathname, projectServiceId } = await renderSearch('verc');
    await pressButton(/^Vercel/);
    await waitFor(() => expect(getPathname()).toBe(`/projects/service/${projectServiceId}`));

    await goBack();

    expect(screen.getByLabelText('Search')).toHaveDisplayValue('verc');
  });

  test('shows a record that is added during the search', async () => {
    const { database, envGroupId } = await renderSearch('port');
    await screen.findByText('No results');

    await act(() => createVariable(database, { envGroupId, key: 'PORT' }));

    expect(await screen.findByText('PORT')).toBeOnTheScreen();
  });

  test('hides credential names while the lock is on', async () => {
    await renderSearch('mail', { lockCredentials: true });

    await screen.findByText('MAIL_FROM');

    expect(screen.queryByText('Mail token')).not.toBeOnTheScreen();
  });

  test('continues in the credentials list after one prompt', async () => {
    const { dependencies, getPathname } = await renderSearch('mail', { lockCredentials: true });

    await pressButton(/Search credentials too/);

    await waitFor(() =>
      expect(screen.getAllByDisplayValue('mail', { includeHiddenElements: true })).toHaveLength(2),
    );
    expect(getPathname()).toBe('/projects/credential');
    expect(dependencies.authentication.promptCount).toBe(1);
  });
});
