import { z } from 'zod';

import { createNameSchema, createReferenceSchema, type RecordMetadata } from './fields';

export const envGroupSchema = z.object({
  environmentId: createReferenceSchema('Choose an environment.'),
  name: createNameSchema(),
});

export type EnvGroupInput = z.input<typeof envGroupSchema>;
export type EnvGroup = z.output<typeof envGroupSchema> & RecordMetadata;
