import { act, screen, waitFor } from '@testing-library/react-native';

import { createCredentialFixture } from '../../../test/credential-fixtures';
import { renderApp } from '../../../test/render-app';
import { goBack, leaveAndResumeApp, pressButton } from '../../../test/user-actions';

const DENIED_TITLE = 'Notifications are off';

async function launchApp(notificationState: object, path = '/credentials') {
  const { context, dependencies } = await createCredentialFixture({ expiresAt: '2027-03-01' });
  Object.assign(dependencies.notifications, notificationState);
  return renderApp({ context, path });
}

test('leads from the denied banner to system settings', async () => {
  const { dependencies } = await launchApp({ permission: 'denied' });
  const openSystemSettings = jest.spyOn(dependencies.linkOpener, 'openSystemSettings');
  await screen.findByText(DENIED_TITLE);
  await pressButton('Open system settings');
  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test('removes the banner and schedules once permission is granted in system settings', async () => {
  const { dependencies } = await launchApp({ permission: 'denied' });
  await screen.findByText(DENIED_TITLE);
  dependencies.notifications.permission = 'granted';
  await leaveAndResumeApp(dependencies);
  await waitFor(() => expect(dependencies.notifications.scheduled).toHaveLength(1));
  expect(screen.queryByText(DENIED_TITLE)).toBeNull();
});

test('shows the denied banner after the user refuses the prompt', async () => {
  await launchApp({ promptResult: 'denied' });
  await pressButton('Allow notifications');
  expect(await screen.findByText(DENIED_TITLE)).toBeOnTheScreen();
});

test('requests permission from Settings', async () => {
  await launchApp({}, '/settings');
  await pressButton(/Reminders.*Turn on/);
  expect(await screen.findByText('Allowed')).toBeOnTheScreen();
});

test('offers another attempt after scheduling fails', async () => {
  const replaceScheduled = jest.fn(async () => {}).mockRejectedValueOnce(new Error('refused'));
  await launchApp({ permission: 'granted', replaceScheduled });
  await pressButton('Try again');
  await waitFor(() => expect(screen.queryByText(/couldn’t be scheduled/)).toBeNull());
  expect(replaceScheduled).toHaveBeenCalledTimes(2);
});

test('opens the credential whose notification launched the app', async () => {
  const { context, dependencies, credential } = await createCredentialFixture();
  dependencies.notifications.launchPath = `/credentials/${credential.id}`;
  const { getPathname } = await renderApp({ context });
  await screen.findByRole('button', { name: 'Reveal' });
  expect(getPathname()).toBe(`/credentials/${credential.id}`);
});

test('closes an open sheet for a tapped notification and leaves the list below it', async () => {
  const { context, dependencies, credential } = await createCredentialFixture();
  const { getPathname } = await renderApp({ context, path: '/settings' });
  await pressButton(/Stacktally Pro/);
  await act(async () => dependencies.notifications.emitTap(`/credentials/${credential.id}`));
  await screen.findByRole('button', { name: 'Reveal' });
  await goBack();
  expect(getPathname()).toBe('/credentials');
  expect(screen.getAllByText('All credentials', { includeHiddenElements: true })).toHaveLength(1);
});
