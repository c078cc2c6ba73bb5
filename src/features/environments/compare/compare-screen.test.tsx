import { screen } from '@testing-library/react-native';

import { renderEnvironment } from '../../../../test/render-environment';
import { selectMenuItem } from '../../../../test/system-controls';

async function openComparison() {
  const environment = await renderEnvironment(
    { API_KEY: 'abc', MODE: 'fast', PORT: '3000' },
    ({ addValues, stagingId }) => addValues({ PORT: '4000' }, 'general', stagingId),
  );
  await selectMenuItem('Environment actions', 'Compare');
  return environment;
}

test('shows missing keys and different values', async () => {
  await openComparison();

  expect(await screen.findByRole('heading', { name: 'Missing in staging' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add API_KEY' })).toBeOnTheScreen();
  expect(screen.getByText('4000')).toBeOnTheScreen();
});

test('adds every missing key without values', async () => {
  const { stagingId, readValues } = await openComparison();

  await selectMenuItem('Add all to staging', 'Add without values');

  expect(await screen.findByText(/No missing keys/)).toBeOnTheScreen();
  expect(await readValues(stagingId)).toEqual({ API_KEY: '', MODE: '', PORT: '4000' });
});

test('copies one missing variable', async () => {
  const { stagingId, readValues } = await openComparison();

  await selectMenuItem('Add MODE', 'Copy from production');

  await screen.findByText('Added 1 key to staging.');
  expect(await readValues(stagingId)).toEqual({ MODE: 'fast', PORT: '4000' });
});

test('swaps the sides when one is set to the other', async () => {
  await openComparison();

  await selectMenuItem('First environment: production', 'staging');

  expect(
    await screen.findByRole('button', { name: 'Second environment: production' }),
  ).toBeOnTheScreen();
});
