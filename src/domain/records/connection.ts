import { z } from 'zod/v4';

import { createOptionalTextSchema, createReferenceSchema, type RecordMetadata } from './fields';

const connectionLabelSchema = createOptionalTextSchema(80);

export const connectionSchema = z
  .object({
    fromInstanceId: createReferenceSchema('Choose a source.'),
    toInstanceId: createReferenceSchema('Choose a target.'),
    label: connectionLabelSchema,
  })
  .refine(({ fromInstanceId, toInstanceId }) => fromInstanceId !== toInstanceId, {
    path: ['toInstanceId'],
    message: 'An instance cannot connect to itself.',
  });

export type ConnectionInput = z.input<typeof connectionSchema>;
export type Connection = z.output<typeof connectionSchema> & RecordMetadata;
