import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

/** Allows for a first build of the Go module. */
export const DEV_SERVER_START_TIMEOUT_MS = 300_000;

const POSTGRES_URL = process.env.DATABASE_URL ?? 'postgres://localhost:5432/postgres';
const MAX_DUMP_BYTE_COUNT = 256 * 1024 * 1024;

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

/** Starts the Go server on a free loopback port, with a database that `stop` drops. */
export async function startDevServer() {
  const directory = mkdtempSync(join(tmpdir(), 'stacktally-server-'));
  const executablePath = join(directory, 'server');
  execFileSync('go', ['build', '-C', 'server', '-o', executablePath, './dev']);

  const databaseName = `stacktally_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = new URL(POSTGRES_URL);
  databaseUrl.pathname = databaseName;
  runSql(POSTGRES_URL, `create database ${databaseName}`);

  const child = spawn(executablePath, {
    env: { ...process.env, DATABASE_URL: databaseUrl.href, HOST: '127.0.0.1', PORT: '0' },
  });
  const exit = once(child, 'close');
  let log = '';
  child.stderr.on('data', (chunk) => (log += chunk));

  async function stop(): Promise<void> {
    child.kill();
    await exit;
    runSql(POSTGRES_URL, `drop database ${databaseName} with (force)`);
    rmSync(directory, { recursive: true });
  }

  const baseUrl = await readBaseUrl(child.stdout);
  if (baseUrl === null) {
    await stop();
    throw new Error(`The sync server exited before it listened:\n${log}`);
  }

  return {
    baseUrl,
    stop,
    /** Returns the content of every table as one text. */
    dumpDatabase: () => runSql(databaseUrl.href, "select database_to_xml(false, false, '')"),
    async readCode(email: string): Promise<string> {
      const response = await fetch(`${baseUrl}/dev/inbox?email=${encodeURIComponent(email)}`);
      return ((await response.json()) as { code: string }).code;
    },
  };
}

function runSql(databaseUrl: string, statement: string): string {
  const psqlArguments = ['--no-psqlrc', '--no-align', '--command', statement, databaseUrl];
  return execFileSync('psql', psqlArguments, { encoding: 'utf8', maxBuffer: MAX_DUMP_BYTE_COUNT });
}

function readBaseUrl(output: Readable): Promise<string | null> {
  return new Promise((resolve) => {
    createInterface({ input: output })
      .on('line', (line) => {
        const baseUrl = /^Sync server: (\S+)/.exec(line)?.[1];
        if (baseUrl) resolve(baseUrl);
      })
      .on('close', () => resolve(null));
  });
}
