import { z } from 'zod/v4';

import { parseStrictData, recordEnvelopeSchema } from '@/domain/records/parse-record';
import { RECORD_SCHEMAS, type RecordType } from '@/domain/records/record-types';
import type { VersionedRecord } from '@/domain/records/versioned-record';

import type { components } from './api-types.generated';

export type WireRecord = components['schemas']['SyncRecord'];
type WireData<Type extends RecordType> = Extract<
  components['schemas']['LiveRecord'],
  { type: Type }
>['data'];

// Stops compiling when the app's records no longer fit openapi.yaml.
void (RECORD_SCHEMAS satisfies { [Type in RecordType]: z.ZodType<WireData<Type>> });

const envelopeSchema = recordEnvelopeSchema.extend({ deleted: z.boolean() });

export function toWireRecord({ data, ...version }: VersionedRecord): WireRecord {
  if (data === null) return { ...version, deleted: true };
  // TypeScript cannot relate `type` to `data` across the union; `satisfies` above checks each pair.
  return { ...version, deleted: false, data } as WireRecord;
}

/** Returns null for a record that this version of the app cannot read. */
export function parseWireRecord(input: unknown): VersionedRecord | null {
  const envelope = envelopeSchema.safeParse(input).data;
  if (!envelope) return null;
  const { type, id, updatedAt, deviceId, deleted } = envelope;
  const data = deleted ? null : parseStrictData(type, envelope.data);
  return data === undefined ? null : { type, id, updatedAt, deviceId, data };
}
