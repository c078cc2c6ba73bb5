import { z } from 'zod/v4';

import { listEnvironments } from '@/db/repositories/environments';
import type { SqlExecutor } from '@/db/sql-executor';
import { DuplicateError } from '@/domain/errors';
import { createNameSchema } from '@/domain/records/fields';
import { variableKeySchema, variableValueSchema } from '@/domain/records/variable';
import { addVariables } from '@/operations/variables/add-variables';

import { defineTool, ToolError } from './define-tool';
import {
  filterByReference,
  formatNames,
  projectReferenceSchema,
  resolveProject,
} from './resolve-project';
import { findAttachedService, serviceReferenceSchema } from './resolve-service';

const MAX_VARIABLE_COUNT = 500;

const variableSchema = z.strictObject({
  key: variableKeySchema.describe('Such as DATABASE_URL.'),
  value: variableValueSchema.describe('The literal value, without .env quoting.'),
  isSecret: z
    .boolean()
    .optional()
    .describe(
      'true also encrypts a value that does not look secret. false never prevents encryption.',
    ),
});

const inputSchema = z.strictObject({
  project: projectReferenceSchema,
  environment: createNameSchema().describe(
    'An existing environment, such as "production" or "staging".',
  ),
  group: createNameSchema().describe(
    'A group in that environment, such as "payments". Created if missing.',
  ),
  variables: z
    .array(variableSchema)
    .min(1)
    .max(MAX_VARIABLE_COUNT)
    .superRefine((variables, context) => {
      const keys = variables.map(({ key }) => key);
      const index = keys.findIndex((key, keyIndex) => keys.indexOf(key) !== keyIndex);
      if (index !== -1)
        context.addIssue({ code: 'custom', path: [index, 'key'], message: 'List each key once.' });
    })
    .describe('Each key once.'),
  service: serviceReferenceSchema
    .optional()
    .describe('The attached service that these variables configure, such as "Stripe".'),
  overwrite: z
    .boolean()
    .default(false)
    .describe('Replaces the values of keys that the group already has.'),
});

async function resolveDestination(executor: SqlExecutor, input: z.output<typeof inputSchema>) {
  const project = await resolveProject(executor, input.project);
  const environments = await listEnvironments(executor, { projectId: project.id });
  const [environment] = filterByReference(environments, input.environment);
  if (!environment) {
    throw new ToolError(
      `The project has no such environment. Its environments: ${formatNames(environments)}. Use one of them, or ask the user to add one in the app.`,
    );
  }
  if (input.service === undefined) return { project, environment };
  const service = await findAttachedService(executor, project.id, input.service);
  if (!service)
    throw new ToolError(
      'The project does not have this service. Call attach_service first, or omit service.',
    );
  return { project, environment, projectServiceId: service.id };
}

function explainExistingKeys(error: unknown): never {
  if (!(error instanceof DuplicateError)) throw error;
  throw new ToolError(
    `${error.message} Nothing was saved. Omit those keys, or pass overwrite: true to replace their values.`,
  );
}

export const addVariablesTool = defineTool({
  name: 'add_variables',
  title: 'Add variables',
  description:
    'Saves environment variables in a group of one environment: all of them or none. Secret-looking values are stored as encrypted credentials. A key that the group already has fails the call unless overwrite is true. Values cannot be read back.',
  annotations: { readOnlyHint: false, destructiveHint: true, idempotentHint: true },
  inputSchema,
  outputSchema: z.object({
    project: z.string(),
    environment: z.string(),
    group: z.string(),
    addedKeys: z.array(z.string()),
    overwrittenKeys: z.array(z.string()),
    encryptedKeys: z.array(z.string()),
    keysInOtherGroups: z
      .array(z.string())
      .describe(
        'Also defined in another group of this environment. Tell the user: differing values stop a .env export.',
      ),
  }),
  async run(context, input) {
    const { project, environment, projectServiceId } = await context.database.read((executor) =>
      resolveDestination(executor, input),
    );
    const result = await addVariables(context, {
      environmentId: environment.id,
      groupName: input.group,
      variables: input.variables.map((variable) => ({ ...variable, projectServiceId })),
      overwrite: input.overwrite,
    }).catch(explainExistingKeys);
    return {
      ...result,
      project: project.name,
      environment: environment.name,
      group: result.group.name,
    };
  },
});
