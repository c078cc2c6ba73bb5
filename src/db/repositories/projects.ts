import { sql } from 'drizzle-orm';

import type { Project, ProjectInput } from '@/domain/records/project';

import { deleteRecords } from '../records/delete-records';
import { findRecord, listRecords } from '../records/read-records';
import { createRecord, updateRecord } from '../records/write-records';
import { projects } from '../schema';
import type { SqlExecutor } from '../sql-executor';
import { assertWithinFreeTier } from './free-tier';
import { assertUniqueName } from './unique-name';

export function listProjects(executor: SqlExecutor): Promise<Project[]> {
  return listRecords(executor, 'project', { orderBy: sql`${projects.name} collate nocase` });
}

export function findProject(executor: SqlExecutor, id: string): Promise<Project | null> {
  return findRecord(executor, 'project', id);
}

/** Saves only the project's own record, without environments or services. */
export function insertProject(executor: SqlExecutor, input: ProjectInput): Promise<Project> {
  return executor.transaction(async (transaction) => {
    await assertWithinFreeTier(transaction, 'projects', 1);
    return createRecord(transaction, 'project', { ...input, createdAt: transaction.clock.now() });
  });
}

/** Two projects that synced with one name stay editable; only a new name must be unused. */
export function updateProject(
  executor: SqlExecutor,
  id: string,
  changes: Partial<ProjectInput>,
): Promise<Project> {
  return executor.transaction(async (transaction) => {
    const { previous, current } = await updateRecord(transaction, 'project', id, changes);
    if (current.name !== previous.name) assertUniqueName(current, await listProjects(transaction));
    return current;
  });
}

/** Deletes everything in the project except its credentials, which become unlinked. */
export function deleteProject(executor: SqlExecutor, id: string): Promise<void> {
  return deleteRecords(executor, 'project', [id]);
}
