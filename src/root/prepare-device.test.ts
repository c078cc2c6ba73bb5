import { saveWipeRequest } from '@/operations/wipe/wipe-device';

import { createTestContext } from '../../test/create-test-context';
import { prepareDevice } from './prepare-device';

async function requestWipe(includesCloudCopy: boolean) {
  const context = await createTestContext();
  await context.dependencies.cloudKeyStore.saveKey({ keyId: 'key-1', bytes: new Uint8Array(32) });
  await saveWipeRequest(context.dependencies, { includesCloudCopy });
  return context;
}

test.each([
  [true, 0],
  [false, 1],
])('a wipe with includesCloudCopy %s leaves %i cloud keys', async (includesCloudCopy, keyCount) => {
  const context = await requestWipe(includesCloudCopy);
  await prepareDevice(context);
  expect(await context.dependencies.cloudKeyStore.listKeys()).toHaveLength(keyCount);
});

test('reports cloud keys that it could not delete', async () => {
  const context = await requestWipe(true);
  jest.spyOn(context.dependencies.cloudKeyStore, 'deleteAllKeys').mockRejectedValue(new Error());
  expect(await prepareDevice(context)).toBe('cloud-keys-remain');
});

test('wipes once for one request', async () => {
  const context = await requestWipe(false);
  await prepareDevice(context);
  expect(await prepareDevice(context)).toBe('not-requested');
});
