import { z } from 'zod/v4';

import { createNameSchema } from '@/domain/records/fields';
import { SEARCH_KINDS, type SearchEntry } from '@/domain/search/search-entry';
import { searchRecordsForAssistant } from '@/operations/search/search-records';

import { defineTool, READ_ONLY } from './define-tool';

const matchSchema = z.object({
  kind: z.enum(SEARCH_KINDS),
  name: z.string(),
  projectId: z.string().optional(),
  projectName: z.string().optional(),
  environmentName: z.string().optional(),
  groupName: z.string().optional(),
});

function describeMatch(entry: SearchEntry): z.input<typeof matchSchema> {
  // A credential's project is not among the fields that an assistant may see.
  if (entry.kind === 'credential') return { kind: entry.kind, name: entry.name };
  return entry.kind === 'project' ? { ...entry, projectId: entry.id } : entry;
}

export const searchTool = defineTool({
  name: 'search',
  title: 'Search by name',
  description:
    'Finds projects, attached services, instances, variables and shared credentials whose name contains the query, ignoring case and accents, best match first. Returns where each one is. Values are neither searched nor returned.',
  annotations: READ_ONLY,
  inputSchema: z.strictObject({
    query: createNameSchema(256).describe('Part of one name, such as "stripe" or "DATABASE_URL".'),
    kind: z.enum(SEARCH_KINDS).optional().describe('Omit it to search every kind.'),
    limit: z.int().min(1).max(200).default(50),
  }),
  outputSchema: z.object({
    matchCount: z.int().describe('Includes the matches beyond the limit.'),
    matches: z.array(matchSchema),
  }),
  async run({ database }, { query, kind, limit }) {
    const groups = await database.read((executor) => searchRecordsForAssistant(executor, query));
    const entries = groups
      .filter((group) => kind === undefined || group.kind === kind)
      .flatMap((group) => group.entries);
    return { matchCount: entries.length, matches: entries.slice(0, limit).map(describeMatch) };
  },
});
