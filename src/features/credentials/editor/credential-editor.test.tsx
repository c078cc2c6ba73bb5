import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { listCredentialValues } from '@/db/repositories/credential-values';
import {
  findCredential,
  listCredentials,
  updateCredentialFields,
} from '@/db/repositories/credentials';
import { readCurrentValues } from '@/operations/credentials/read-credential-values';
import { createCredential } from '@/operations/credentials/save-credential';

import { createTestContext, type TestContext } from '../../../../test/create-test-context';
import { createStackContext } from '../../../../test/create-test-stack';
import { createCredentialFixture, CREDENTIAL_VALUE } from '../../../../test/credential-fixtures';
import { renderApp } from '../../../../test/render-app';
import { enterText, pressButton } from '../../../../test/user-actions';

async function openEditor(context: TestContext, params = {}) {
  const app = await renderApp({ context, path: '/credentials' });
  await act(async () => router.push({ pathname: '/sheets/credential', params }));
  await screen.findByLabelText('Name');
  return {
    ...app,
    async saveAndClose() {
      await pressButton('Save');
      await waitFor(() => expect(app.getPathname()).toBe('/credentials'));
    },
    readValues: async () => [...(await readCurrentValues(app.context)).values()],
  };
}

describe('a new credential', () => {
  async function openFilledEditor(context?: TestContext, params = {}) {
    const editor = await openEditor(context ?? (await createTestContext()), params);
    await enterText('Name', 'API key');
    await enterText('Value', 'typed');
    return editor;
  }

  test('keeps a pasted multi-line value unchanged', async () => {
    const { dependencies, saveAndClose, readValues } = await openFilledEditor();
    dependencies.clipboard.text = ' first\r\nsecond\n';
    await pressButton('Paste value');
    await saveAndClose();
    expect(await readValues()).toEqual([{ ok: true, plaintext: ' first\r\nsecond\n' }]);
  });

  test('needs a name and a value', async () => {
    await openEditor(await createTestContext());
    await pressButton('Save');
    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a value.')).toBeOnTheScreen();
  });

  test('takes the service that it was opened from', async () => {
    const { context, projectId, projectServiceId } = await createStackContext();
    const { database, saveAndClose } = await openFilledEditor(context, { projectServiceId });
    await saveAndClose();
    expect(await listCredentials(database)).toMatchObject([{ projectId, projectServiceId }]);
  });

  test('asks for permission and schedules a reminder 7 days before its expiry', async () => {
    const { dependencies, saveAndClose } = await openFilledEditor();
    await pressButton('Expires: Never');
    await saveAndClose();
    await waitFor(() =>
      expect(dependencies.notifications.scheduled).toMatchObject([
        { body: 'API key expires in 7 days.', deliverAt: new Date(2027, 3, 4, 9).getTime() },
      ]),
    );
  });

  test.each(['', '366', '1.5', '-1'])('rejects %j reminder days', async (text) => {
    await openFilledEditor();
    await pressButton('Expires: Never');
    await enterText('Remind me, days before', text);
    await pressButton('Save');
    expect(await screen.findByText('Enter a number of days from 0 to 365.')).toBeOnTheScreen();
  });

  test('drops invalid reminder days with the expiry date', async () => {
    const { database, saveAndClose } = await openFilledEditor();
    await pressButton('Expires: Never');
    await enterText('Remind me, days before', '999');
    await pressButton('Clear Expires');
    await saveAndClose();
    expect(await listCredentials(database)).toMatchObject([{ remindDaysBefore: 7 }]);
  });

  test('shows a keychain error and keeps the input', async () => {
    const { dependencies } = await openFilledEditor();
    dependencies.keyStore.isReadable = false;
    await pressButton('Save');
    await screen.findByText('Something went wrong. Try again.');
    expect(screen.getByLabelText('Value')).toHaveDisplayValue('typed');
  });

  test('is saved after a purchase at the free limit', async () => {
    const context = await createTestContext();
    const input = { name: 'Key', value: 'a' };
    await Promise.all(Array.from({ length: 10 }, () => createCredential(context, input)));
    const { database, getPathname } = await openFilledEditor(context);
    await pressButton('Save');
    await pressButton(/^Unlock Pro/);
    await waitFor(() => expect(getPathname()).toBe('/credentials'));
    expect(await listCredentials(database)).toHaveLength(11);
  });
});

describe('an existing credential', () => {
  async function openExistingEditor() {
    const { context, credential } = await createCredentialFixture();
    context.dependencies.clock.advance(60_000);
    return { ...(await openEditor(context, { credentialId: credential.id })), credential };
  }

  test('keeps updatedAt when it is saved unchanged', async () => {
    const { database, credential, saveAndClose } = await openExistingEditor();
    await pressButton('Edit current value');
    await screen.findByDisplayValue(CREDENTIAL_VALUE);
    await saveAndClose();
    expect((await findCredential(database, credential.id))?.updatedAt).toBe(credential.updatedAt);
  });

  test('takes a replacement value', async () => {
    const { saveAndClose, readValues } = await openExistingEditor();
    await pressButton('Replace value');
    await enterText('Value', 'second');
    await saveAndClose();
    expect(await readValues()).toEqual([{ ok: true, plaintext: 'second' }]);
  });

  test('keeps its ciphertext when it is renamed without the key', async () => {
    const { database, dependencies, saveAndClose } = await openExistingEditor();
    const valuesBefore = await listCredentialValues(database);
    dependencies.keyStore.keys = [];
    await enterText('Name', 'Renamed');
    await saveAndClose();
    expect(await screen.findByText('Renamed')).toBeOnTheScreen();
    expect(await listCredentialValues(database)).toEqual(valuesBefore);
  });

  test('keeps a field that changed elsewhere during the edit', async () => {
    const { database, credential, saveAndClose } = await openExistingEditor();
    await act(() => updateCredentialFields(database, credential.id, { aiAccess: false }));
    await enterText('Name', 'Renamed');
    await saveAndClose();
    expect(await findCredential(database, credential.id)).toMatchObject({
      name: 'Renamed',
      aiAccess: false,
    });
  });
});
