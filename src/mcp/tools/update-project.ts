import { z } from 'zod/v4';

import { updateProject } from '@/db/repositories/projects';

import { defineTool } from './define-tool';
import { projectFields, projectResultSchema } from './project-schemas';
import { projectReferenceSchema, resolveProject } from './resolve-project';

export const updateProjectTool = defineTool({
  name: 'update_project',
  title: 'Update a project',
  description:
    'Changes a project’s name, description, category, tags or links. Omitted fields stay as they are. tags and links replace the whole list, so read the current ones with get_project before adding to them.',
  annotations: { readOnlyHint: false, destructiveHint: true, idempotentHint: true },
  inputSchema: z.strictObject({
    project: projectReferenceSchema,
    ...projectFields,
    name: projectFields.name.optional().describe('A new name, at most 80 characters.'),
  }),
  outputSchema: z.object({ project: projectResultSchema }),
  run: ({ database }, { project, ...changes }) =>
    database.transaction(async (transaction) => {
      const { id } = await resolveProject(transaction, project);
      return { project: await updateProject(transaction, id, changes) };
    }),
});
