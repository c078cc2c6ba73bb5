import { inspect } from 'node:util';

import { createTestContext } from '../create-test-context';
import { createTestStack } from '../create-test-stack';
import { FAKE_API_BASE_URL } from '../sync/sync-device';
import { createTemporaryDatabasePath, readDatabaseFiles } from '../temporary-database';

/** Every secret in these tests starts with this text. */
export const MARKER = 'zq7marker7qz';

const ENCODED_MARKERS = (['utf8', 'base64', 'hex'] as const).map((encoding) =>
  Buffer.from(MARKER).toString(encoding),
);
const CONSOLE_METHODS = ['debug', 'info', 'log', 'warn', 'error'] as const;

/** Returns the names of the `locations` that hold one of `markers`, by default `MARKER` in any encoding. */
export function findMarker(
  locations: Record<string, unknown>,
  markers = ENCODED_MARKERS,
): string[] {
  return Object.entries(locations)
    .filter(([, content]) => {
      const text = inspect(content, { depth: null, maxArrayLength: null, maxStringLength: null });
      return markers.some((marker) => text.includes(marker));
    })
    .map(([name]) => name);
}

/** Creates a Pro device with a database file and one project, and records the console. */
export async function createMarkerDevice() {
  const databasePath = createTemporaryDatabasePath();
  const context = await createTestContext({
    isPro: true,
    databasePath,
    apiBaseUrl: FAKE_API_BASE_URL,
  });
  const { fileStore, notifications, preferences, secureStorage } = context.dependencies;
  const consoleSpies = CONSOLE_METHODS.map((method) => jest.spyOn(console, method).mockClear());
  notifications.permission = 'granted';

  return {
    ...context,
    ...(await createTestStack(context.database)),
    /** Returns the names of the device's stores that hold the marker. */
    findLeaks: (markers?: string[]) =>
      findMarker(
        {
          database: readDatabaseFiles(databasePath),
          preferences: preferences.items,
          secureStorage: secureStorage.items,
          files: [...fileStore.files].map(([path, bytes]) => [path, Buffer.from(bytes).toString()]),
          notifications: notifications.scheduled,
          log: consoleSpies.map((spy) => spy.mock.calls),
        },
        markers,
      ),
  };
}
