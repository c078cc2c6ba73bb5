import { createHash, randomInt, randomUUID } from 'node:crypto';

import { isNewerVersion } from '@/domain/records/versioned-record';
import { createEmitter } from '@/platform/emitter';
import type { Problem } from '@/sync/api-error';
import type { components } from '@/sync/api-types.generated';
import type { PullQuery } from '@/sync/sync-api';
import { parseWireRecord, type WireRecord } from '@/sync/wire-records';

const MAX_PUSH_RECORD_COUNT = 500;
const MAX_CODE_ATTEMPT_COUNT = 5;

export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(status: number, code: Problem['code'], details: Partial<Problem> = {}) {
    super(code);
    this.problem = { title: code, status, code, detail: code, ...details };
  }
}

/** One account's data, with the rules of server/openapi.yaml. */
export class FakeAccount {
  readonly id = randomUUID();
  generation = 1;
  /** By ID, in cursor order. */
  readonly entries = new Map<string, { record: WireRecord; cursor: number }>();
  readonly files = new Map<string, Uint8Array>();
  /** Records that get a 422 although the app considers them valid. */
  readonly refusedIds = new Set<string>();
  readonly events = createEmitter();
  private cursor = 0;
  private readonly idempotencyKeys = new Set<string>();

  pull({ since, generation, limit = 1000 }: PullQuery): components['schemas']['PullResponse'] {
    if (since > 0 && generation === undefined) throw new ProblemError(400, 'invalid_request');
    this.assertGeneration(generation);
    const changed = [...this.entries.values()].filter(({ cursor }) => cursor > since);
    const page = changed.slice(0, limit);
    return {
      records: page.map(({ record }) => record),
      cursor: page.at(-1)?.cursor ?? since,
      hasMore: changed.length > limit,
      generation: this.generation,
    };
  }

  push({ generation, records }: components['schemas']['PushRequest']) {
    if (records.length > MAX_PUSH_RECORD_COUNT) throw new ProblemError(413, 'payload_too_large');
    this.assertGeneration(generation);
    const invalidRecords = records.flatMap((record, index) =>
      parseWireRecord(record) && !this.refusedIds.has(record.id)
        ? []
        : { index, id: record.id, reason: 'invalid' },
    );
    if (invalidRecords.length > 0)
      throw new ProblemError(422, 'invalid_records', { invalidRecords });
    return { appliedCount: this.store(records) };
  }

  /** Merges `records` without validating them, as a newer server would accept them. */
  store(records: readonly WireRecord[]): number {
    const winners = records.filter((record) =>
      isNewerVersion(record, this.entries.get(record.id)?.record),
    );
    for (const record of winners) {
      this.cursor += 1;
      this.entries.delete(record.id);
      this.entries.set(record.id, { record, cursor: this.cursor });
    }
    if (winners.length > 0) this.events.emit();
    return winners.length;
  }

  wipe(idempotencyKey: string): void {
    if (this.idempotencyKeys.has(idempotencyKey)) return;
    this.idempotencyKeys.add(idempotencyKey);
    this.entries.clear();
    this.files.clear();
    this.generation += 1;
    this.events.emit();
  }

  putFile(sha256: string, bytes: Uint8Array, generation: number | undefined): void {
    this.assertGeneration(generation);
    if (createHash('sha256').update(bytes).digest('hex') !== sha256)
      throw new ProblemError(422, 'hash_mismatch');
    this.files.set(sha256, bytes);
  }

  getFile(sha256: string): Uint8Array {
    const bytes = this.files.get(sha256);
    if (!bytes) throw new ProblemError(404, 'not_found');
    return bytes;
  }

  private assertGeneration(generation: number | undefined): void {
    if (generation === undefined || generation === this.generation) return;
    throw new ProblemError(409, 'stale_generation', { generation: this.generation });
  }
}

/** An in-memory sync server. Each device reaches it through its own `FakeConnection`. */
export class FakeSyncServer {
  /** The valid sign-in code of each address. Deleting an entry expires it. */
  readonly codes = new Map<string, { code: string; attemptCount: number }>();
  /** The address of each valid token. */
  readonly sessions = new Map<string, string>();
  private readonly accounts = new Map<string, FakeAccount>();

  getAccount(email: string): FakeAccount {
    const account = this.accounts.get(email) ?? new FakeAccount();
    this.accounts.set(email, account);
    return account;
  }

  requestCode(email: string): void {
    if (!email.includes('@')) throw new ProblemError(400, 'invalid_email');
    this.codes.set(email, { code: String(randomInt(100_000, 1_000_000)), attemptCount: 0 });
  }

  verifyCode(email: string, code: string): components['schemas']['Session'] {
    const entry = this.codes.get(email);
    if (!entry || entry.attemptCount >= MAX_CODE_ATTEMPT_COUNT)
      throw new ProblemError(400, 'code_expired');
    entry.attemptCount += 1;
    if (entry.code !== code) throw new ProblemError(400, 'code_incorrect');
    this.codes.delete(email);
    const token = randomUUID();
    this.sessions.set(token, email);
    return { token, accountId: this.getAccount(email).id };
  }

  authenticate(token: string): FakeAccount {
    const email = this.sessions.get(token);
    if (email === undefined) throw new ProblemError(401, 'unauthorized');
    return this.getAccount(email);
  }

  deleteAccount(account: FakeAccount): void {
    for (const [token, email] of this.sessions) {
      if (this.accounts.get(email) === account) this.sessions.delete(token);
    }
    for (const [email, candidate] of this.accounts) {
      if (candidate === account) this.accounts.delete(email);
    }
  }
}
