import { z } from 'zod/v4';

import { createNameSchema, createReferenceSchema, type RecordMetadata } from './fields';

const environmentInputSchema = z.object({
  projectId: createReferenceSchema('Choose a project.'),
  name: createNameSchema(),
});

export const environmentDataSchema = environmentInputSchema.extend({ order: z.int() });

export type EnvironmentInput = z.input<typeof environmentInputSchema>;
export type Environment = z.output<typeof environmentDataSchema> & RecordMetadata;
