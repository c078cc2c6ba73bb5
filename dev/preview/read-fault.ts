import type { Database } from '@/db/database';

export type ReadFault = 'stall' | 'fail';

/** Makes every query stall or fail, except those of the settings, which the providers wait for. */
export function injectReadFault(database: Database, fault: ReadFault): void {
  const { read } = database;
  database.read = async (load, readTables = new Set()) => {
    const result = await read(load, readTables);
    if ([...readTables].every((tableName) => tableName === 'settings')) return result;
    if (fault === 'fail') throw new Error('readFault is "fail"');
    return new Promise<never>(() => undefined);
  };
}
