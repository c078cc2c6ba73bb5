import { z } from 'zod/v4';

import { listProjects } from '@/db/repositories/projects';
import { PROJECT_TEMPLATE_IDS, PROJECT_TEMPLATES } from '@/domain/catalog/project-templates';
import { createProject } from '@/operations/projects/create-project';

import { defineTool, ToolError } from './define-tool';
import { loadProjectDetails, projectDetailsSchema } from './get-project';
import { projectFields } from './project-schemas';
import { filterByReference } from './resolve-project';

const TEMPLATE_SUMMARY = PROJECT_TEMPLATES.map(
  ({ id, serviceIds }) => `${id} attaches ${serviceIds.join(', ')}.`,
).join(' ');

export const createProjectTool = defineTool({
  name: 'create_project',
  title: 'Create a project',
  description:
    'Creates a project, which is one piece of software that the user runs, with the environments "production" and "staging". Fails if a project has the same name. Add its stack with attach_service.',
  annotations: { readOnlyHint: false, destructiveHint: false, idempotentHint: true },
  inputSchema: z.strictObject({
    ...projectFields,
    template: z
      .enum(PROJECT_TEMPLATE_IDS)
      .optional()
      .describe(`Omit it for a project without services. ${TEMPLATE_SUMMARY}`),
  }),
  outputSchema: projectDetailsSchema,
  run: ({ database }, { template, ...fields }) =>
    database.transaction(async (transaction) => {
      const [existingProject] = filterByReference(await listProjects(transaction), fields.name);
      if (existingProject) {
        throw new ToolError(
          `A project with this name exists, with the ID ${existingProject.id}. Use it with get_project or update_project, or choose another name.`,
        );
      }
      return loadProjectDetails(
        transaction,
        await createProject(transaction, { ...fields, templateId: template }),
      );
    }),
});
