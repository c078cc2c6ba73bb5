import { screen, waitFor } from '@testing-library/react-native';

import { listCredentials } from '@/db/repositories/credentials';

import { enableLock, renderEnvironment } from '../../../../test/render-environment';
import { selectMenuItem } from '../../../../test/system-controls';
import { enterText, pressButton, setSwitch } from '../../../../test/user-actions';

function openImport() {
  return selectMenuItem('Environment actions', 'Import .env');
}

async function previewText(text: string) {
  await openImport();
  await enterText('.env text', text);
  await pressButton('Preview');
}

async function confirmImport() {
  await pressButton('Import');
  await screen.findByText(/^Imported \d+ variable/);
}

test('previews new, changed, secret and skipped lines without saving', async () => {
  const { readValues } = await renderEnvironment({ PORT: '3000' });

  await previewText('PORT=4000\nAPI_KEY=hunter2\nMODE=fast\njust words');

  for (const label of ['2 new', '1 changed', '1 secret', '1 skipped']) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
  expect(screen.queryByText(/hunter2/)).toBeNull();
  expect(await readValues()).toEqual({ PORT: '3000' });
});

test('imports a picked file with a byte order mark and CRLF', async () => {
  const { dependencies, readValues } = await renderEnvironment();
  const bytes = new TextEncoder().encode('\uFEFFNAME = "Café"\r\nAPI_KEY=abc\r\n');
  dependencies.filePicker.document = { name: '.env', bytes };

  await openImport();
  await pressButton(/^Choose a file/);
  await confirmImport();

  expect(await readValues()).toEqual({ API_KEY: 'encrypted:abc', NAME: 'Café' });
});

test('imports the clipboard', async () => {
  const { dependencies, readValues } = await renderEnvironment();
  dependencies.clipboard.text = 'PORT=3000';

  await openImport();
  await pressButton(/^Paste/);
  await confirmImport();

  expect(await readValues()).toEqual({ PORT: '3000' });
});

test('explains text that has no variables', async () => {
  await renderEnvironment();

  await previewText('just words');

  expect(await screen.findByText(/No variables found/)).toBeOnTheScreen();
});

test('converts keys on request', async () => {
  const { readValues } = await renderEnvironment();
  await previewText('db.host=localhost');

  await setSwitch('Convert 1 key', true);
  await confirmImport();

  expect(await readValues()).toEqual({ DB_HOST: 'localhost' });
});

test('keeps saved values on request', async () => {
  const { readValues } = await renderEnvironment({ PORT: '3000' });
  await previewText('PORT=4000\nMODE=fast');

  await setSwitch('Replace 1 saved value', false);
  await confirmImport();

  expect(await readValues()).toEqual({ MODE: 'fast', PORT: '3000' });
});

test('encrypts a line that does not look secret on request', async () => {
  const { readValues } = await renderEnvironment();
  await previewText('NOTE=words');

  await pressButton('Encrypt NOTE');
  await confirmImport();

  expect(await readValues()).toEqual({ NOTE: 'encrypted:words' });
});

test('links the credential that already holds a secret', async () => {
  const { database } = await renderEnvironment({ API_KEY: 'hunter2' });
  await previewText('DB_PASS=hunter2');

  await screen.findByText('Links to “API_KEY”');
  await confirmImport();

  expect(await listCredentials(database)).toHaveLength(1);
});

test('shows the paywall when the secrets exceed the free limit', async () => {
  const { getPathname, readValues } = await renderEnvironment();
  await previewText(Array.from({ length: 11 }, (_, index) => `SECRET_${index}=abc`).join('\n'));

  await pressButton('Import');

  await waitFor(() => expect(getPathname()).toBe('/sheets/paywall'));
  expect(await readValues()).toEqual({});
});

test('compares with no secret when the lock refuses', async () => {
  const { dependencies } = await renderEnvironment({ API_KEY: 'hunter2' }, enableLock);
  dependencies.authentication.result = 'failed';

  await previewText('API_KEY=hunter2');

  await screen.findByText(/Couldn’t confirm it’s you/);
  expect(screen.queryByText('Already up to date')).toBeNull();
});

test('imports all but the secrets above the free limit on request', async () => {
  const { readValues } = await renderEnvironment({ API_KEY: 'hunter2' });
  const secretLines = Array.from({ length: 11 }, (_, index) => `SECRET_${index}=abc`);
  await previewText([...secretLines, 'PORT=3000'].join('\n'));

  await setSwitch('Skip 2 secrets', true);
  await confirmImport();

  const values = await readValues();
  expect(values).toMatchObject({ SECRET_8: 'encrypted:abc', PORT: '3000' });
  expect(Object.keys(values)).toHaveLength(11);
});

test('assigns a new key to the service that it names', async () => {
  const { getVariable, projectServiceId } = await renderEnvironment();
  await previewText('VERCEL_TOKEN=abc\nPORT=3000');

  await confirmImport();

  expect(await getVariable('VERCEL_TOKEN')).toMatchObject({ projectServiceId });
  expect(await getVariable('PORT')).toMatchObject({ projectServiceId: null });
});

test('assigns no service on request', async () => {
  const { getVariable } = await renderEnvironment();
  await previewText('VERCEL_TOKEN=abc');

  await setSwitch('Match 1 key to services', false);
  await confirmImport();

  expect(await getVariable('VERCEL_TOKEN')).toMatchObject({ projectServiceId: null });
});
