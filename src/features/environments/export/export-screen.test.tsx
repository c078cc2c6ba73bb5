import { screen, waitFor } from '@testing-library/react-native';

import { saveExportTarget } from '@/operations/dotenv/export-target';

import { enableLock, renderEnvironment } from '../../../../test/render-environment';
import { leaveAndResumeApp, pressButton, pressRadio } from '../../../../test/user-actions';

async function startExport() {
  await pressButton('Export .env');
  await pressButton('Export production');
}

test('exports without a question when every parser reads the file alike', async () => {
  const { listSharedTexts } = await renderEnvironment({ API_KEY: 'abc' });

  await startExport();

  await waitFor(() => expect(listSharedTexts()).toEqual(['API_KEY=abc\n']));
});

test('names the keys that depend on the reader', async () => {
  await renderEnvironment({ PRICE: '$5', PORT: '3000' });

  await startExport();

  expect(await screen.findByText(/how these are written: PRICE\.$/)).toBeOnTheScreen();
});

test('uses the remembered reader', async () => {
  const { listSharedTexts } = await renderEnvironment(
    { PRICE: '$5' },
    ({ dependencies, projectId }) =>
      saveExportTarget(dependencies.preferences, projectId, 'node-expand'),
  );

  await pressButton('Export .env');
  await screen.findByRole('button', { name: 'Read by: Next.js, Vite or Expo' });
  await pressButton('Export production');

  await waitFor(() => expect(listSharedTexts()).toEqual(["PRICE='\\$5'\n"]));
});

test('names a value that the reader would change', async () => {
  await renderEnvironment({ NOTE: 'a\r\nb' });

  await startExport();
  await pressRadio(/^Node\.js/);
  await pressButton('Export production');

  expect(await screen.findByText(/^NOTE\. Choose another reader/)).toBeOnTheScreen();
});

test('says when the encryption key is unavailable', async () => {
  await renderEnvironment({ API_KEY: 'abc' }, ({ dependencies }) =>
    dependencies.keyStore.deleteAllKeys(),
  );

  await startExport();

  expect(
    await screen.findByText('Cannot decrypt — key unavailable on this device'),
  ).toBeOnTheScreen();
});

test('shows a failure of the share sheet', async () => {
  const { dependencies } = await renderEnvironment({ PORT: '3000' });
  jest.spyOn(dependencies.fileSharing, 'shareFile').mockRejectedValue(new Error('ENOSPC'));

  await startExport();

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
});

describe('with the lock on', () => {
  test('shares nothing after a failed prompt', async () => {
    const { dependencies, listSharedTexts } = await renderEnvironment({ PORT: '3000' }, enableLock);
    dependencies.authentication.result = 'failed';

    await startExport();

    await screen.findByText(/Couldn’t confirm it’s you/);
    expect(listSharedTexts()).toEqual([]);
  });

  test('prompts once for an export that asks for the reader', async () => {
    const { dependencies, listSharedTexts } = await renderEnvironment({ PRICE: '$5' }, enableLock);

    await startExport();
    await pressRadio(/^A shell/);
    await pressButton('Export production');

    await waitFor(() => expect(listSharedTexts()).toHaveLength(1));
    expect(dependencies.authentication.promptCount).toBe(1);
  });

  test('prompts again after the user left the app', async () => {
    const { dependencies } = await renderEnvironment({ PRICE: '$5' }, enableLock);
    await startExport();
    await pressRadio(/^A shell/);

    await leaveAndResumeApp(dependencies);
    await pressButton('Export production');

    await waitFor(() => expect(dependencies.authentication.promptCount).toBe(2));
  });
});
