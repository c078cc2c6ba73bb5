import { parseInput } from '@/domain/errors';
import { omitUndefined } from '@/domain/records/changed-fields';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/domain/records/settings';

import { settings } from '../schema';
import type { SqlExecutor } from '../sql-executor';

export async function getSettings(executor: SqlExecutor): Promise<Settings> {
  const row = await executor.orm.select().from(settings).get();
  return settingsSchema.parse(row ?? DEFAULT_SETTINGS);
}

export function updateSettings(executor: SqlExecutor, changes: Partial<Settings>): Promise<void> {
  return executor.transaction(async (transaction) => {
    const previous = await getSettings(transaction);
    const next = parseInput(settingsSchema, { ...previous, ...omitUndefined(changes) });
    if (JSON.stringify(next) === JSON.stringify(previous)) return;
    await transaction.orm
      .insert(settings)
      .values({ id: 1, ...next })
      .onConflictDoUpdate({ target: settings.id, set: next });
  });
}
