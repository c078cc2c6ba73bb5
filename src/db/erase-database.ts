import { sql } from 'drizzle-orm';

import type { Database } from './database';
import * as schema from './schema';

/** Deletes every row of every table, then rebuilds the file so that no content stays in it. */
export async function eraseDatabase(database: Database): Promise<void> {
  await database.transaction(async (transaction) => {
    for (const table of Object.values(schema)) await transaction.orm.delete(table);
  });
  await database.orm.run(sql`vacuum`);
}
