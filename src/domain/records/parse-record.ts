// Validation of records that come from outside this device: a sync server or a backup file.
import { z } from 'zod/v4';

import { idSchema, instantSchema } from './fields';
import { RECORD_SCHEMAS, RECORD_TYPES, type RecordData, type RecordType } from './record-types';

// An unknown field makes a record unreadable. Dropping it instead would erase it at the next edit.
const STRICT_DATA_SCHEMAS = new Map(
  RECORD_TYPES.map((type) => [type, RECORD_SCHEMAS[type].strict()]),
);

export const recordEnvelopeSchema = z.object({
  type: z.enum(RECORD_TYPES),
  id: idSchema,
  updatedAt: instantSchema,
  deviceId: z.string().min(1),
  data: z.unknown().optional(),
});

/** Returns undefined for `data` that this version of the app cannot read. */
export function parseStrictData(
  type: RecordType,
  data: unknown,
): RecordData<RecordType> | undefined {
  return STRICT_DATA_SCHEMAS.get(type)?.safeParse(data).data;
}
