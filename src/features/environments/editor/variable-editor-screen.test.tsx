import { act, screen, waitFor } from '@testing-library/react-native';

import { deleteCredential, listCredentials } from '@/db/repositories/credentials';
import { createVariable, updateVariable } from '@/db/repositories/variables';

import {
  enableLock,
  renderEnvironment,
  type TestEnvironment,
} from '../../../../test/render-environment';
import { pressAlertButton } from '../../../../test/system-controls';
import { enterText, pressButton, pressRadio, setSwitch } from '../../../../test/user-actions';

async function enterVariable(key: string, value: string) {
  await pressButton('Add variable');
  await enterText('Key', key);
  await enterText('Value', value);
}

async function replaceSecret(value: string) {
  await pressButton(/^API_KEY.*(Encrypted|missing)/);
  await pressButton('Enter a new value');
  await enterText('Value', value);
  await pressButton('Save');
}

async function shareCredential({ database, envGroupId, getVariable }: TestEnvironment) {
  const { credentialId } = await getVariable('API_KEY');
  await createVariable(database, { envGroupId, key: 'OTHER', credentialId });
}

function waitForClosedEditor() {
  return waitFor(() => expect(screen.queryByLabelText('Key')).toBeNull());
}

test('saves a plain value exactly and lists it', async () => {
  const { readValues } = await renderEnvironment();

  await enterVariable('GREETING', ' two\nlines ');
  await pressButton('Save');

  expect(await screen.findByText('GREETING')).toBeOnTheScreen();
  expect(await readValues()).toEqual({ GREETING: ' two\nlines ' });
});

test('encrypts a secret-looking value by default', async () => {
  const { readValues } = await renderEnvironment();

  await enterVariable('DB_PASS', 'hunter2');
  await pressButton('Save');

  await waitForClosedEditor();
  expect(await readValues()).toEqual({ DB_PASS: 'encrypted:hunter2' });
});

test('warns when encryption is turned off for a secret', async () => {
  await renderEnvironment();
  await enterVariable('DB_PASS', 'hunter2');

  await setSwitch('Store encrypted', false);

  expect(await screen.findByText(/This looks like a secret/)).toBeOnTheScreen();
});

test('offers a valid form of an invalid key', async () => {
  await renderEnvironment();
  await enterVariable('db.host', 'localhost');

  await pressButton('Use DB_HOST');

  expect(screen.getByLabelText('Key')).toHaveDisplayValue('DB_HOST');
});

test('refuses a key that the group has', async () => {
  await renderEnvironment({ PORT: '3000' });

  await enterVariable('PORT', '4000');
  await pressButton('Save');

  expect(await screen.findByText('PORT is already in this group.')).toBeOnTheScreen();
});

test('encrypts a plain variable', async () => {
  const { readValues } = await renderEnvironment({ NOTE: 'private words' });

  await pressButton(/^NOTE/);
  await setSwitch('Store encrypted', true);
  await pressButton('Save');

  expect(await screen.findByText('Encrypted')).toBeOnTheScreen();
  expect(screen.queryByText('This variable is gone')).toBeNull();
  expect(await readValues()).toEqual({ NOTE: 'encrypted:private words' });
});

test('offers the credential that has the same value', async () => {
  const { database } = await renderEnvironment({ API_KEY: 'hunter2' });

  await enterVariable('DB_PASS', 'hunter2');
  await pressButton('Save');
  await pressAlertButton('Link it');

  await waitForClosedEditor();
  expect(await listCredentials(database)).toHaveLength(1);
});

test('links a chosen credential', async () => {
  const { readValues } = await renderEnvironment({ API_KEY: 'hunter2' });
  await enterVariable('OTHER', '');

  await pressButton('Link a credential');
  await pressRadio(/^API_KEY/);
  await pressButton('Save');

  await waitForClosedEditor();
  expect(await readValues()).toMatchObject({ OTHER: 'encrypted:hunter2' });
});

test.each([
  ['Only this variable', 'encrypted:old'],
  ['Rotate for all', 'encrypted:new'],
])('answers a change to a shared credential with “%s”', async (choice, expectedOtherValue) => {
  const { readValues } = await renderEnvironment({ API_KEY: 'old' }, shareCredential);

  await replaceSecret('new');
  await pressAlertButton(choice);

  await waitForClosedEditor();
  expect(await readValues()).toEqual({ API_KEY: 'encrypted:new', OTHER: expectedOtherValue });
});

test('keeps the secret when its replacement is left empty', async () => {
  const { readValues } = await renderEnvironment({ API_KEY: 'old' });

  await replaceSecret('');

  await waitForClosedEditor();
  expect(await readValues()).toEqual({ API_KEY: 'encrypted:old' });
});

test('shows the paywall at the free limit and stores no plaintext', async () => {
  const secrets = Array.from({ length: 10 }, (_, index) => [`SECRET_${index}`, `value ${index}`]);
  const { getPathname, readValues } = await renderEnvironment(Object.fromEntries(secrets));

  await enterVariable('DB_PASS', 'hunter2');
  await pressButton('Save');

  await waitFor(() => expect(getPathname()).toBe('/sheets/paywall'));
  expect(await readValues()).not.toHaveProperty('DB_PASS');
});

test('explains a deleted credential', async () => {
  await renderEnvironment({ API_KEY: 'abc' }, async ({ database, getVariable }) =>
    deleteCredential(database, (await getVariable('API_KEY')).credentialId ?? ''),
  );

  await pressButton(/^API_KEY.*(Encrypted|missing)/);

  expect(await screen.findByText(/credential was deleted/)).toBeOnTheScreen();
});

test('a rename keeps a value that changed while the editor was open', async () => {
  const { database, getVariable, readValues } = await renderEnvironment({ PORT: '3000' });
  await pressButton(/^PORT/);
  await enterText('Key', 'HTTP_PORT');

  await act(async () => updateVariable(database, (await getVariable('PORT')).id, { value: '80' }));
  await pressButton('Save');

  await waitForClosedEditor();
  expect(await readValues()).toEqual({ HTTP_PORT: '80' });
});

test('deletes a variable', async () => {
  const { readValues } = await renderEnvironment({ PORT: '3000' });

  await pressButton(/^PORT/);
  await pressButton('Delete variable');
  await pressAlertButton('Delete');

  expect(await screen.findByText('Add the first variable')).toBeOnTheScreen();
  expect(await readValues()).toEqual({});
});

describe('when the lock refuses', () => {
  async function renderLockedEnvironment() {
    const environment = await renderEnvironment({ API_KEY: 'old' }, enableLock);
    const { authentication } = environment.dependencies;
    authentication.result = 'failed';
    return environment;
  }

  test('does not replace a secret', async () => {
    const { readValues } = await renderLockedEnvironment();

    await replaceSecret('new');

    await screen.findByText(/Couldn’t confirm it’s you/);
    expect(await readValues()).toEqual({ API_KEY: 'encrypted:old' });
  });

  test('does not list credentials', async () => {
    await renderLockedEnvironment();

    await pressButton('Add variable');
    await pressButton('Link a credential');

    await screen.findByText(/Couldn’t confirm it’s you/);
    expect(screen.queryByRole('radio')).toBeNull();
  });
});
