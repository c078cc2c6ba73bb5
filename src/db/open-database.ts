import type { AppDependencies } from '@/platform/app-dependencies';
import type { SqlDriver } from '@/platform/sql/sql-driver';

import { createDatabase, type Database } from './database';
import migrations from './migrations/migrations.generated.json';

type DatabaseDependencies = Pick<
  AppDependencies,
  'clock' | 'cryptography' | 'openSqlDriver' | 'secureStorage'
>;

/** `newer`: a later version of the app wrote the database. In both cases the file is untouched. */
export class DatabaseOpenError extends Error {
  override name = 'DatabaseOpenError';

  constructor(
    readonly reason: 'newer' | 'unreadable',
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

// Deleted content is overwritten with zeros, and no write-ahead log keeps a copy of it.
// The page cache may grow to 16 MB; the default 2 MB rereads the file in each large query.
const CONNECTION_PRAGMAS = `
  pragma secure_delete = on;
  pragma journal_mode = delete;
  pragma temp_store = memory;
  pragma cache_size = -16000;
`;

/** Opens and migrates the database, or rejects with a `DatabaseOpenError`. */
export async function openDatabase(dependencies: DatabaseDependencies): Promise<Database> {
  const { clock, cryptography } = dependencies;
  try {
    const driver = await dependencies.openSqlDriver();
    const schemaVersion = await readSchemaVersion(driver);
    if (schemaVersion === 0) await discardEarlierInstall(dependencies);
    const deviceId = await loadDeviceId(dependencies);
    await driver.execute(CONNECTION_PRAGMAS);
    await applyMigrations(driver, schemaVersion);
    return createDatabase(driver, { clock, createUuid: () => cryptography.createUuid(), deviceId });
  } catch (error) {
    if (error instanceof DatabaseOpenError) throw error;
    throw new DatabaseOpenError('unreadable', 'Opening the database failed', { cause: error });
  }
}

async function readSchemaVersion(driver: SqlDriver): Promise<number> {
  const rows = await driver.query('pragma user_version', []);
  const schemaVersion = Number(rows[0]?.[0]);
  if (schemaVersion > migrations.length) {
    throw new DatabaseOpenError(
      'newer',
      `user_version ${schemaVersion} is above the latest migration, ${migrations.length}`,
    );
  }
  return schemaVersion;
}

/** The iOS keychain outlives an uninstall, so a new database can find an earlier install's items. */
async function discardEarlierInstall({ secureStorage }: DatabaseDependencies): Promise<void> {
  await secureStorage.removeItem('session');
  await secureStorage.removeItem('pending-cloud-wipe');
  await secureStorage.removeItem('device-id');
}

/** Kept out of the database, so a device restored from a backup gets an ID of its own. */
async function loadDeviceId({ cryptography, secureStorage }: DatabaseDependencies) {
  const storedDeviceId = await secureStorage.getItem('device-id');
  if (storedDeviceId !== null) return storedDeviceId;
  const deviceId = cryptography.createUuid();
  await secureStorage.setItem('device-id', deviceId);
  return deviceId;
}

async function applyMigrations(driver: SqlDriver, schemaVersion: number): Promise<void> {
  if (schemaVersion === migrations.length) return;
  await driver.execute('begin immediate');
  try {
    for (const migration of migrations.slice(schemaVersion)) await driver.execute(migration);
    await driver.execute(`pragma user_version = ${migrations.length}; commit`);
  } catch (error) {
    await driver.execute('rollback');
    throw error;
  }
}
