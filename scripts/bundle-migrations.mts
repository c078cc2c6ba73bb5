// Metro cannot import .sql files, so the app reads drizzle-kit's migrations from one JSON array.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const MIGRATIONS_DIRECTORY = 'src/db/migrations';

const migrations = readdirSync(MIGRATIONS_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.sql'))
  .sort()
  .map((fileName) => readFileSync(join(MIGRATIONS_DIRECTORY, fileName), 'utf8'));

writeFileSync(
  join(MIGRATIONS_DIRECTORY, 'migrations.generated.json'),
  `${JSON.stringify(migrations, null, 2)}\n`,
);
