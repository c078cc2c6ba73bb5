import { z } from 'zod/v4';

import { createNameSchema, createReferenceSchema, type RecordMetadata } from './fields';

const envGroupInputSchema = z.object({
  environmentId: createReferenceSchema('Choose an environment.'),
  name: createNameSchema(),
});

export const envGroupDataSchema = envGroupInputSchema.extend({ order: z.int().default(0) });

export type EnvGroupInput = z.input<typeof envGroupInputSchema>;
export type EnvGroup = z.output<typeof envGroupDataSchema> & RecordMetadata;
