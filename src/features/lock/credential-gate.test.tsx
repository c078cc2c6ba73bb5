import { act, screen, waitFor } from '@testing-library/react-native';

import { getSettings } from '@/db/repositories/settings';

import { createCredentialFixture, CREDENTIAL_NAME } from '../../../test/credential-fixtures';
import { renderApp } from '../../../test/render-app';
import { pressAlertButton } from '../../../test/system-controls';
import {
  enterText,
  goBack,
  leaveAndResumeApp,
  navigateTo,
  pressButton,
  setSwitch,
} from '../../../test/user-actions';

const LOCKED_TITLE = 'Credentials are locked';

async function launchLocked(path: string, authenticationState = {}) {
  const { context, dependencies, credential } = await createCredentialFixture({ isLockOn: true });
  const { authentication } = dependencies;
  Object.assign(authentication, authenticationState);
  const app = await renderApp({ context, path: path.replace(':id', credential.id) });
  return { ...app, authentication, credential };
}

describe('the Credentials tab', () => {
  test('shows Unlock after a cancelled prompt and does not prompt again', async () => {
    const { authentication } = await launchLocked('/credentials', { result: 'cancelled' });
    await screen.findByRole('button', { name: 'Unlock' });
    await act(() => jest.advanceTimersByTimeAsync(5_000));
    expect(authentication.promptCount).toBe(1);
    expect(screen.queryByText(CREDENTIAL_NAME)).toBeNull();
  });

  test('opens with Unlock after a failed prompt', async () => {
    const { authentication } = await launchLocked('/credentials', { result: 'failed' });
    await screen.findByText(/That didn’t work/);
    authentication.result = 'success';
    await pressButton('Unlock');
    expect(await screen.findByText(CREDENTIAL_NAME)).toBeOnTheScreen();
  });

  test('stays locked and says why when the passcode was removed', async () => {
    await launchLocked('/credentials', { method: 'none' });
    expect(await screen.findByText(/This device has no passcode/)).toBeOnTheScreen();
  });

  test('prompts once for the list, a credential and its editor', async () => {
    const { authentication } = await launchLocked('/credentials');
    await pressButton(/Deploy token/);
    await screen.findByRole('button', { name: 'Reveal' });
    await pressButton('Edit credential');
    await screen.findByText('Replace value');
    await pressButton('Close');
    await goBack();
    await screen.findByText('All credentials');
    expect(authentication.promptCount).toBe(1);
  });

  test('does not prompt on leaving the tab', async () => {
    const { authentication } = await launchLocked('/credentials');
    await screen.findByText(CREDENTIAL_NAME);
    await navigateTo('/settings');
    expect(authentication.promptCount).toBe(1);
    expect(screen.queryByText(CREDENTIAL_NAME, { includeHiddenElements: true })).toBeNull();
  });

  test.each(['success', 'cancelled'])('prompts on the next entry after %s', async (result) => {
    const { authentication } = await launchLocked('/credentials', { result });
    await waitFor(() => expect(authentication.promptCount).toBe(1));
    await navigateTo('/settings');
    await navigateTo('/credentials');
    await waitFor(() => expect(authentication.promptCount).toBe(2));
  });

  test('locks without a prompt while the app is in the background', async () => {
    const { authentication, dependencies } = await launchLocked('/credentials');
    await screen.findByText(CREDENTIAL_NAME);
    await act(async () => dependencies.appState.setStatus('background'));
    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
    expect(authentication.promptCount).toBe(1);
  });

  test('prompts once on returning to the app', async () => {
    const { authentication, dependencies } = await launchLocked('/credentials');
    await screen.findByText(CREDENTIAL_NAME);
    await leaveAndResumeApp(dependencies);
    await screen.findByText(CREDENTIAL_NAME);
    expect(authentication.promptCount).toBe(2);
  });
});

describe('other ways to a credential', () => {
  test.each([
    '/credentials/:id',
    '/projects/credential/:id',
    '/projects/credential?query=deploy',
    '/sheets/credential?credentialId=:id',
  ])('the link %s prompts once and shows nothing on cancel', async (path) => {
    const { authentication } = await launchLocked(path, { result: 'cancelled' });
    await waitFor(() => expect(authentication.promptCount).toBe(1));
    await screen.findAllByText(LOCKED_TITLE);
    expect(screen.queryByText(CREDENTIAL_NAME, { includeHiddenElements: true })).toBeNull();
    expect(screen.queryByDisplayValue(CREDENTIAL_NAME)).toBeNull();
  });

  test('a tapped notification prompts before it opens the credential', async () => {
    const { authentication, dependencies, credential } = await launchLocked('/settings');
    await act(async () => dependencies.notifications.emitTap(`/credentials/${credential.id}`));
    await screen.findByRole('button', { name: 'Reveal' });
    expect(authentication.promptCount).toBe(1);
  });

  test('unlocking the tab does not unlock a credential in Projects', async () => {
    const { authentication, credential } = await launchLocked('/credentials');
    await screen.findByText(CREDENTIAL_NAME);
    authentication.result = 'cancelled';
    await navigateTo(`/projects/credential/${credential.id}`);
    await waitFor(() => expect(authentication.promptCount).toBe(2));
    expect(screen.queryByRole('button', { name: 'Reveal' })).toBeNull();
  });

  test('the editor keeps its input while the user is in another app', async () => {
    const { dependencies } = await launchLocked('/sheets/credential');
    await enterText('Value', 'typed value');
    await leaveAndResumeApp(dependencies);
    expect(await screen.findByLabelText('Value')).toHaveDisplayValue('typed value');
  });
});

describe('the lock switch', () => {
  async function launchUnlocked(authenticationState = {}) {
    const { context, dependencies } = await createCredentialFixture();
    Object.assign(dependencies.authentication, authenticationState);
    return renderApp({ context, path: '/settings' });
  }

  test('turns the lock on', async () => {
    const { dependencies } = await launchUnlocked();
    await setSwitch('Lock credentials', true);
    await navigateTo('/credentials');
    await waitFor(() => expect(dependencies.authentication.promptCount).toBe(1));
  });

  test('refuses to turn the lock on without a passcode', async () => {
    const { database } = await launchUnlocked({ method: 'none' });
    await setSwitch('Lock credentials', true);
    expect((await pressAlertButton('Cancel')).title).toBe('Set a device passcode first');
    expect((await getSettings(database)).lockCredentials).toBe(false);
  });

  test.each([
    ['success', false],
    ['cancelled', true],
    ['failed', true],
  ])(
    'turning it off with the prompt result %s leaves lockCredentials %s',
    async (result, expected) => {
      const { authentication, database } = await launchLocked('/settings', { result });
      await setSwitch('Lock credentials', false);
      await act(() => jest.advanceTimersByTimeAsync(100));
      expect(authentication.promptCount).toBe(1);
      expect((await getSettings(database)).lockCredentials).toBe(expected);
    },
  );
});
