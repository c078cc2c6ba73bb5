import { z } from 'zod/v4';

import { listProjects } from '@/db/repositories/projects';
import { isSameName } from '@/db/repositories/unique-name';
import type { SqlExecutor } from '@/db/sql-executor';
import { createNameSchema } from '@/domain/records/fields';
import type { Project } from '@/domain/records/project';

import { ToolError } from './define-tool';

const MAX_LISTED_NAME_COUNT = 25;

export const projectReferenceSchema = createNameSchema().describe(
  'The name or ID of an existing project.',
);

export const namedRecordSchema = z.object({ id: z.string(), name: z.string() });

export function formatNames(records: readonly { name: string }[]): string {
  const names = records.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => JSON.stringify(name));
  const omittedCount = records.length - names.length;
  return (names.join(', ') || 'none') + (omittedCount > 0 ? ` and ${omittedCount} more` : '');
}

/** Matches an ID, or a name in any letter case. Names are not unique. */
export function filterByReference<Named extends { id: string; name: string }>(
  records: readonly Named[],
  reference: string,
): Named[] {
  return records.filter(({ id, name }) => id === reference || isSameName(name, reference));
}

export async function resolveProject(executor: SqlExecutor, reference: string): Promise<Project> {
  const projects = await listProjects(executor);
  const matches = filterByReference(projects, reference);
  const [project] = matches;
  if (!project) {
    throw new ToolError(
      `No project has this name or ID. Existing projects: ${formatNames(projects)}. Use one of them, or call create_project.`,
    );
  }
  if (matches.length > 1) {
    const ids = matches.map(({ id }) => id).join(', ');
    throw new ToolError(
      `Several projects have this name. Pass one of their IDs: ${ids}. list_projects describes them.`,
    );
  }
  return project;
}
