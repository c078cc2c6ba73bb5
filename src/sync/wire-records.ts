import { z } from 'zod';

import { idSchema, instantSchema } from '@/domain/records/fields';
import { RECORD_SCHEMAS, RECORD_TYPES, type RecordType } from '@/domain/records/record-types';
import type { VersionedRecord } from '@/domain/records/versioned-record';

import type { components } from './api-types.generated';

export type WireRecord = components['schemas']['SyncRecord'];
type WireData<Type extends RecordType> = Extract<
  components['schemas']['LiveRecord'],
  { type: Type }
>['data'];

/** Stops compiling when the app's records no longer fit openapi.yaml. */
const DATA_SCHEMAS = RECORD_SCHEMAS satisfies { [Type in RecordType]: z.ZodType<WireData<Type>> };

// An unknown field makes a record unreadable. Dropping it instead would erase it at the next edit.
const STRICT_DATA_SCHEMAS = new Map(
  RECORD_TYPES.map((type) => [type, DATA_SCHEMAS[type].strict()]),
);

const envelopeSchema = z.object({
  type: z.enum(RECORD_TYPES),
  id: idSchema,
  updatedAt: instantSchema,
  deviceId: z.string().min(1),
  deleted: z.boolean(),
  data: z.unknown().optional(),
});

export function toWireRecord({ data, ...version }: VersionedRecord): WireRecord {
  if (data === null) return { ...version, deleted: true };
  // TypeScript cannot relate `type` to `data` across the union; DATA_SCHEMAS checks each pair.
  return { ...version, deleted: false, data } as WireRecord;
}

/** Returns null for a record that this version of the app cannot read. */
export function parseWireRecord(input: unknown): VersionedRecord | null {
  const envelope = envelopeSchema.safeParse(input).data;
  if (!envelope) return null;
  const { type, id, updatedAt, deviceId, deleted } = envelope;
  const data = deleted ? null : STRICT_DATA_SCHEMAS.get(type)?.safeParse(envelope.data).data;
  return data === undefined ? null : { type, id, updatedAt, deviceId, data };
}
