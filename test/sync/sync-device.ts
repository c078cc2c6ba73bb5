import { createHash } from 'node:crypto';

import { listStoredRecords } from '@/db/records/stored-records';
import type { SqlExecutor } from '@/db/sql-executor';
import { RECORD_TYPES } from '@/domain/records/record-types';
import type { VersionedRecord } from '@/domain/records/versioned-record';
import { signIn } from '@/sync/account';
import { runSync } from '@/sync/run-sync';
import type { Session } from '@/sync/session';
import { createSyncApi } from '@/sync/sync-api';
import type { SyncContext } from '@/sync/sync-run';

import { createTestContext } from '../create-test-context';
import { createTestStack } from '../create-test-stack';
import { FakeConnection } from './fake-connection';
import { FakeSyncServer } from './fake-sync-server';

export const TEST_EMAIL = 'dev@example.com';
export const FAKE_API_BASE_URL = 'https://sync.invalid';

/** A PNG of one pixel. */
export const LOGO_BYTES = new Uint8Array(
  Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    'base64',
  ),
);
export const LOGO_SHA256 = createHash('sha256').update(LOGO_BYTES).digest('hex');
export const LOGO_URI = `logos/${LOGO_SHA256}.png`;

export type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>;

/** A signed-out device that can reach `server`. */
export async function createSyncDevice(server: FakeSyncServer, { isPro = true } = {}) {
  const context = await createTestContext({ apiBaseUrl: FAKE_API_BASE_URL, isPro });
  const connection = new FakeConnection(server);
  return { ...context, connection, api: createSyncApi(context.dependencies, connection) };
}

export function createFakeSession(server: FakeSyncServer, email = TEST_EMAIL): Session {
  server.requestCode(email);
  return { ...server.verifyCode(email, server.codes.get(email)?.code ?? ''), email };
}

export async function createSignedInDevice(
  server: FakeSyncServer,
  options = {},
): Promise<SyncDevice> {
  const device = await createSyncDevice(server, options);
  await signIn(device, createFakeSession(server));
  return device;
}

/** Two empty devices that are signed in to one account. */
export async function createDevicePair() {
  const server = new FakeSyncServer();
  const deviceA = await createSignedInDevice(server);
  const deviceB = await createSignedInDevice(server);
  return { server, account: server.getAccount(TEST_EMAIL), deviceA, deviceB };
}

/** A device pair that has synced the records of `createTestStack`. */
export async function createSharedStack() {
  const pair = await createDevicePair();
  const stack = await createTestStack(pair.deviceA.database);
  await syncInOrder(pair.deviceA, pair.deviceB);
  return { ...pair, ...stack };
}

export function syncDevice(device: SyncContext) {
  return runSync({ ...device, signal: new AbortController().signal });
}

/** Syncs each device in turn, and throws unless every run succeeds. */
export async function syncInOrder(...devices: SyncContext[]): Promise<void> {
  for (const device of devices) {
    const { status } = await syncDevice(device);
    if (status !== 'synced') throw new Error(`The run ended with status ${status}`);
  }
}

/** Every stored version, tombstones included, sorted by ID. */
export async function listAllRecords(executor: SqlExecutor): Promise<VersionedRecord[]> {
  const records = await Promise.all(RECORD_TYPES.map((type) => listStoredRecords(executor, type)));
  return records.flat().sort((first, second) => first.id.localeCompare(second.id));
}
