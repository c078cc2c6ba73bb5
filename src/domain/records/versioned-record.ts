import type { RecordData, RecordType } from './record-types';

export interface RecordVersion {
  id: string;
  updatedAt: number;
  deviceId: string;
}

/** One version of a synced record. `data` is null in a tombstone. */
export interface VersionedRecord<Type extends RecordType = RecordType> extends RecordVersion {
  type: Type;
  data: RecordData<Type> | null;
}

/** Last writer wins, by `(updatedAt, deviceId)`. The server makes the same comparison. */
export function isNewerVersion(version: RecordVersion, other: RecordVersion | undefined): boolean {
  if (!other) return true;
  if (version.updatedAt !== other.updatedAt) return version.updatedAt > other.updatedAt;
  return version.deviceId > other.deviceId;
}

/** An edit is newer than the version that it replaces, even when this device's clock is behind. */
export function getNextTimestamp(now: number, previousTimestamp: number | undefined): number {
  return previousTimestamp === undefined ? now : Math.max(now, previousTimestamp + 1);
}
