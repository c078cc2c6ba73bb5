import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parse } from 'dotenv';
import { expand } from 'dotenv-expand';

/** Reads the text of a `.env` file the way one real parser does. */
export type DotenvParser = (text: string) => Record<string, string | undefined>;

const PRINT_ENVIRONMENT = 'JSON.stringify(process.env)';

function readChildEnvironment(text: string, command: string, commandArguments: string[]) {
  const directory = mkdtempSync(join(tmpdir(), 'dotenv-'));
  try {
    writeFileSync(join(directory, '.env'), text);
    const output = execFileSync(command, commandArguments, { cwd: directory, encoding: 'utf8' });
    return JSON.parse(output) as Record<string, string>;
  } finally {
    rmSync(directory, { recursive: true });
  }
}

export const parseWithDotenv: DotenvParser = (text) => parse(text);

export const parseWithDotenvExpand: DotenvParser = (text) =>
  expand({ parsed: parse(text), processEnv: {} }).parsed ?? {};

export const parseWithNode: DotenvParser = (text) =>
  readChildEnvironment(text, process.execPath, ['--env-file=.env', '--print', PRINT_ENVIRONMENT]);

export const parseWithBash: DotenvParser = (text) =>
  readChildEnvironment(text, 'bash', [
    '-c',
    'set -ae; . ./.env; exec "$0" --print "$1"',
    process.execPath,
    PRINT_ENVIRONMENT,
  ]);
