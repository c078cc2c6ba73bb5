import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

import { FakeAppState } from '../../../dev/fakes/fake-app-state';
import { FakeClock } from '../../../test/fakes/fake-clock';
import { createAppPresence } from '../app-state/app-presence';
import { createDeviceAuthentication } from './device-authentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

function createFixture() {
  const appState = new FakeAppState(true);
  const appPresence = createAppPresence(appState, new FakeClock());
  return { appState, appPresence, authentication: createDeviceAuthentication(appPresence) };
}

test.each([
  [0, 'none'],
  [1, 'passcode'],
  [2, 'biometrics'],
  [3, 'biometrics'],
])('maps security level %i to %s', async (level, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);
  expect(await createFixture().authentication.getMethod()).toBe(expected);
});

test('prompts with the passcode fallback', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
  expect(await createFixture().authentication.authenticate('Unlock')).toBe('success');
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock',
    disableDeviceFallback: false,
  });
});

test.each([
  ['user_cancel', 'cancelled'],
  ['app_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['authentication_failed', 'failed'],
  ['invalid_context', 'failed'],
  ['lockout', 'failed'],
  ['no_space', 'failed'],
  ['not_available', 'failed'],
  ['not_enrolled', 'failed'],
  ['passcode_not_set', 'failed'],
  ['timeout', 'failed'],
  ['unable_to_process', 'failed'],
  ['unknown', 'failed'],
  ['user_fallback', 'failed'],
] as const)('maps the error %s to %s', async (error, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });
  expect(await createFixture().authentication.authenticate('Unlock')).toBe(expected);
});

test("does not report Android's passcode activity as leaving the app", async () => {
  const { appState, appPresence, authentication } = createFixture();
  jest.mocked(authenticateAsync).mockImplementation(async () => {
    appState.setStatus('background');
    return { success: true };
  });
  await authentication.authenticate('Unlock');
  expect(appPresence.isPresent()).toBe(true);
});
