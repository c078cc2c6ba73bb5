import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

const directory = mkdtempSync(join(tmpdir(), 'stacktally-database-'));
afterAll(() => rmSync(directory, { recursive: true }));

export function createTemporaryDatabasePath(): string {
  return join(directory, `${randomUUID()}.db`);
}

/** Reads the database file and any journal beside it as Latin-1 text. */
export function readDatabaseFiles(databasePath: string): string {
  return readdirSync(directory)
    .filter((fileName) => fileName.startsWith(basename(databasePath)))
    .map((fileName) => readFileSync(join(directory, fileName), 'latin1'))
    .join('');
}
