import { z } from 'zod/v4';

import {
  createNameSchema,
  createOptionalTextSchema,
  createReferenceSchema,
  optionalReferenceSchema,
  type RecordMetadata,
} from './fields';

export const instanceSchema = z.object({
  environmentId: createReferenceSchema('Choose an environment.'),
  projectServiceId: optionalReferenceSchema,
  name: createNameSchema(),
  host: createOptionalTextSchema(255),
  region: createOptionalTextSchema(80),
});

export type InstanceInput = z.input<typeof instanceSchema>;
export type Instance = z.output<typeof instanceSchema> & RecordMetadata;
