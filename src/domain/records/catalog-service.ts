import { z } from 'zod/v4';

import { SERVICE_CATEGORIES } from '../catalog/catalog';
import { createNameSchema, createOptionalTextSchema, type RecordMetadata } from './fields';

/** Only custom catalog entries are records; the built-in ones ship with the app. */
export const customServiceSchema = z.object({
  name: createNameSchema(),
  category: z.enum(SERVICE_CATEGORIES, 'Choose a category.'),
  iconKey: createOptionalTextSchema(80),
  isCustom: z.boolean().default(true),
});

export type CustomServiceInput = z.input<typeof customServiceSchema>;
export type CustomService = z.output<typeof customServiceSchema> & RecordMetadata;
