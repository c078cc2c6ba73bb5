import { act, screen, waitFor } from '@testing-library/react-native';

import { createRecord } from '@/db/records/write-records';
import { addCredentialValues } from '@/db/repositories/credential-values';
import { deleteCredential, findCredential } from '@/db/repositories/credentials';
import { createVariable } from '@/db/repositories/variables';
import { encryptCredentialValue } from '@/operations/credentials/credential-encryption';
import { readCurrentValues } from '@/operations/credentials/read-credential-values';
import { updateCredential } from '@/operations/credentials/save-credential';
import type { EncryptionKey } from '@/platform/key-store/key-store';

import { createTestContext } from '../../../../test/create-test-context';
import { createTestStack } from '../../../../test/create-test-stack';
import { createCredentialFixture, CREDENTIAL_VALUE } from '../../../../test/credential-fixtures';
import { renderApp } from '../../../../test/render-app';
import { pressAlertButton, selectMenuItem } from '../../../../test/system-controls';
import { goBack, navigateTo, pressButton, setSwitch } from '../../../../test/user-actions';

const MISSING_KEY_MESSAGE = 'Cannot decrypt — key unavailable on this device';

type Fixture = Awaited<ReturnType<typeof createCredentialFixture>>;

async function openCredential(prepare?: (fixture: Fixture) => unknown) {
  const fixture = await createCredentialFixture();
  await prepare?.(fixture);
  const app = await renderApp({ context: fixture.context, path: '/credentials' });
  await pressButton(/Deploy token/);
  await screen.findByText('Updated');
  return { ...app, id: fixture.credential.id };
}

async function revealValue() {
  await pressButton('Reveal');
  await screen.findByText(CREDENTIAL_VALUE);
}

function queryValue(value = CREDENTIAL_VALUE) {
  return screen.queryByText(value, { includeHiddenElements: true });
}

describe('the value', () => {
  test('is masked at first', async () => {
    await openCredential();
    expect(screen.getByLabelText('Hidden value')).toBeOnTheScreen();
    expect(queryValue()).toBeNull();
  });

  test('is masked again by Hide', async () => {
    await openCredential();
    await revealValue();
    await pressButton('Hide');
    expect(queryValue()).toBeNull();
  });

  test.each(['inactive', 'background'] as const)('is masked when the app is %s', async (status) => {
    const { dependencies } = await openCredential();
    await revealValue();
    await act(async () => dependencies.appState.setStatus(status));
    expect(queryValue()).toBeNull();
  });

  test('is masked on leaving the screen', async () => {
    await openCredential();
    await revealValue();
    await navigateTo('/settings');
    expect(queryValue()).toBeNull();
  });

  test('is masked when another version becomes current', async () => {
    const { context, id } = await openCredential();
    await revealValue();
    await act(() => updateCredential(context, id, { value: 'second' }));
    await screen.findByText('Previous values');
    expect([queryValue(), queryValue('second')]).toEqual([null, null]);
  });

  test('is copied with a 60-second lifetime', async () => {
    const { dependencies } = await openCredential();
    await pressButton('Copy');
    await screen.findByText('Copied. Clears in 60 seconds.');
    expect(dependencies.clipboard).toMatchObject({ text: CREDENTIAL_VALUE, lifetimeMs: 60_000 });
  });

  test('is protected from capture only while its screen is open', async () => {
    const { screenGuard } = (await openCredential()).dependencies;
    expect(screenGuard.captureHoldCount).toBe(1);
    await goBack();
    expect(screenGuard.captureHoldCount).toBe(0);
  });
});

describe('an unreadable value', () => {
  test('becomes readable when its key arrives', async () => {
    let key: EncryptionKey | undefined;
    const { dependencies } = await openCredential(({ dependencies: { keyStore } }) => {
      key = keyStore.keys.pop();
    });
    await screen.findByText(MISSING_KEY_MESSAGE);
    await act(() => key && dependencies.keyStore.saveKey(key));
    await revealValue();
    expect(screen.queryByText(MISSING_KEY_MESSAGE)).toBeNull();
  });

  test('becomes readable on Retry after a keychain error', async () => {
    const { dependencies } = await openCredential(({ dependencies: { keyStore } }) => {
      keyStore.isReadable = false;
    });
    await screen.findByText('Couldn’t read this device’s keychain');
    dependencies.keyStore.isReadable = true;
    await pressButton('Retry');
    expect(await screen.findByRole('button', { name: 'Reveal' })).toBeOnTheScreen();
  });

  test('becomes readable when it arrives after its credential', async () => {
    const context = await createTestContext();
    const { id } = await createRecord(context.database, 'credential', { name: 'A', createdAt: 0 });
    const { database, dependencies } = await renderApp({ context, path: `/credentials/${id}` });
    await screen.findByText('The value hasn’t synced yet');
    const value = { credentialId: id, plaintext: CREDENTIAL_VALUE };
    const encryptedValue = await encryptCredentialValue(dependencies, value);
    await act(() => addCredentialValues(database, [encryptedValue]));
    await revealValue();
    expect(queryValue()).toBeOnTheScreen();
  });
});

describe('a previous value', () => {
  function openRotatedCredential() {
    return openCredential(({ context, credential }) =>
      updateCredential(context, credential.id, { value: 'second' }),
    );
  }

  test('can be revealed', async () => {
    await openRotatedCredential();
    await selectMenuItem(/^Actions for Jan 11/, 'Reveal');
    expect(await screen.findByText(CREDENTIAL_VALUE)).toBeOnTheScreen();
  });

  test('can be restored', async () => {
    const { context, id } = await openRotatedCredential();
    await selectMenuItem(/^Actions for Jan 11/, 'Restore');
    await pressAlertButton('Restore');
    await screen.findByText('Value restored');
    expect((await readCurrentValues(context)).get(id)).toEqual({
      ok: true,
      plaintext: CREDENTIAL_VALUE,
    });
  });

  test('can be deleted', async () => {
    await openRotatedCredential();
    await selectMenuItem(/^Actions for Jan 11/, 'Delete');
    await pressAlertButton('Delete');
    await waitFor(() => expect(screen.queryByText('Previous values')).toBeNull());
  });
});

describe('the record', () => {
  async function linkVariable({ database, credential }: Fixture) {
    const { envGroupId } = await createTestStack(database);
    await createVariable(database, { envGroupId, key: 'TOKEN', credentialId: credential.id });
  }

  test('saves the assistant switch', async () => {
    const { database, id } = await openCredential();
    await setSwitch('Assistant access', false);
    await waitFor(() => expect(screen.queryByText(/^Assistants see no credentials/)).toBeNull());
    expect((await findCredential(database, id))?.aiAccess).toBe(false);
  });

  test('lists the variables that use it', async () => {
    await openCredential(linkVariable);
    expect(
      screen.getByRole('button', { name: /TOKEN.*Acme · production · general/ }),
    ).toBeOnTheScreen();
  });

  test('names its variables before it is deleted', async () => {
    await openCredential(linkVariable);
    await pressButton('Delete credential');
    expect((await pressAlertButton('Cancel')).message).toContain('1 variable uses it');
  });

  test('closes after it is deleted', async () => {
    const { getPathname } = await openCredential();
    await pressButton('Delete credential');
    await pressAlertButton('Delete');
    await screen.findByText('No credentials yet');
    expect(getPathname()).toBe('/credentials');
  });

  test('says so when it is deleted elsewhere', async () => {
    const { database, id } = await openCredential();
    await act(() => deleteCredential(database, id));
    expect(await screen.findByText('This credential is gone')).toBeOnTheScreen();
  });
});
