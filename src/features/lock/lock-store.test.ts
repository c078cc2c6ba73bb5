import { FakeAppState } from '../../../dev/fakes/fake-app-state';
import { FakeAuthentication } from '../../../dev/fakes/fake-authentication';
import { createLockStore } from './lock-store';

function createFixture() {
  const authentication = new FakeAuthentication(new FakeAppState());
  const store = createLockStore(authentication);
  return { ...store.getState(), authentication, getStatus: () => store.getState().status };
}

test.each([
  ['success', 'unlocked'],
  ['cancelled', 'cancelled'],
  ['failed', 'failed'],
] as const)('maps the prompt result %s to the status %s', async (result, expected) => {
  const { authentication, unlock, getStatus } = createFixture();
  authentication.result = result;
  await unlock();
  expect(getStatus()).toBe(expected);
});

test('prompts once for concurrent and repeated unlock calls', async () => {
  const { authentication, unlock } = createFixture();
  await Promise.all([unlock(), unlock()]);
  await unlock();
  expect(authentication.promptCount).toBe(1);
});

test('unlocks with a passcode and no biometrics', async () => {
  const { authentication, unlock, getStatus } = createFixture();
  authentication.method = 'passcode';
  await unlock();
  expect(getStatus()).toBe('unlocked');
});

test('does not prompt or unlock without a passcode', async () => {
  const { authentication, unlock, getStatus } = createFixture();
  authentication.method = 'none';
  await unlock();
  expect([getStatus(), authentication.promptCount]).toEqual(['no-passcode', 0]);
});

test('treats a rejected prompt as failed', async () => {
  const { authentication, unlock, getStatus } = createFixture();
  jest.spyOn(authentication, 'authenticate').mockRejectedValue(new Error('MissingActivity'));
  await unlock();
  expect(getStatus()).toBe('failed');
});

test('discards the success of a prompt that started before lock', async () => {
  const { unlock, lock, getStatus } = createFixture();
  const pendingUnlock = unlock();
  lock();
  await pendingUnlock;
  expect(getStatus()).toBe('locked');
});

test('does not open the gates after authenticating one action', async () => {
  const { authenticate, getStatus } = createFixture();
  expect(await authenticate('Export')).toBe('success');
  expect(getStatus()).toBe('locked');
});

test('shares one prompt between concurrent actions', async () => {
  const { authentication, authenticate } = createFixture();
  await Promise.all([authenticate('Export'), authenticate('Export')]);
  expect(authentication.promptCount).toBe(1);
});
