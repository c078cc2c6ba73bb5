import { z } from 'zod/v4';

import type { CatalogService } from '../catalog/catalog';
import {
  createExactTextSchema,
  createReferenceSchema,
  instantSchema,
  type RecordMetadata,
} from './fields';

export const serviceNotesSchema = createExactTextSchema(10_000);

export const projectServiceDataSchema = z.object({
  projectId: createReferenceSchema('Choose a project.'),
  catalogServiceId: createExactTextSchema(80),
  notes: serviceNotesSchema.default(''),
  createdAt: instantSchema,
});

export interface ProjectService extends z.output<typeof projectServiceDataSchema>, RecordMetadata {
  catalogService: CatalogService;
}
