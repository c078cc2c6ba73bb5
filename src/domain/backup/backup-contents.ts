import { countBy } from '../count-by';
import { groupBy } from '../group-by';
import type { RecordData, RecordType } from '../records/record-types';
import type { VersionedRecord } from '../records/versioned-record';

/** A backup holds no tombstones, so a restore never deletes. */
export interface LiveRecord<Type extends RecordType = RecordType> extends VersionedRecord<Type> {
  data: RecordData<Type>;
}

interface VersionReference {
  credentialId: string;
  version: number;
}

export interface BackupSecret extends VersionReference {
  plaintext: string;
}

export interface BackupLogo {
  path: string;
  bytes: Uint8Array;
}

export interface BackupContents {
  createdAt: number;
  /** As stored, so `credentialValue` records are still encrypted under device keys. */
  records: LiveRecord[];
  /** One for each credential version that the creating device could decrypt. */
  secrets: BackupSecret[];
  logos: BackupLogo[];
}

export type RecordCounts = Partial<Record<RecordType, number>>;

export interface UndecryptedCredential {
  id: string;
  name: string;
  /** True when only previous versions lack a plaintext. */
  hasCurrentValue: boolean;
}

export interface BackupSummary {
  createdAt: number;
  recordCounts: RecordCounts;
  undecryptedCredentials: UndecryptedCredential[];
}

export function selectRecords<Type extends RecordType>(
  records: readonly LiveRecord[],
  type: Type,
): LiveRecord<Type>[] {
  return records.filter((record) => record.type === type) as LiveRecord<Type>[];
}

/** The same for every copy of one version of a credential. */
export function getVersionKey({ credentialId, version }: VersionReference): string {
  return `${credentialId}/${version}`;
}

/** Describes `contents` without any secret value. */
export function summarizeBackup(contents: BackupContents): BackupSummary {
  const recordCounts = Object.fromEntries(countBy(contents.records, ({ type }) => type));
  const undecryptedCredentials = listUndecryptedCredentials(contents);
  return { createdAt: contents.createdAt, recordCounts, undecryptedCredentials };
}

function listUndecryptedCredentials({ records, secrets }: BackupContents): UndecryptedCredential[] {
  const decryptedVersionKeys = new Set(secrets.map(getVersionKey));
  const isDecrypted = (copy: VersionReference) => decryptedVersionKeys.has(getVersionKey(copy));
  const copiesByCredentialId = groupBy(
    selectRecords(records, 'credentialValue')
      .map(({ data }) => data)
      .sort((first, second) => second.version - first.version),
    ({ credentialId }) => credentialId,
  );

  return selectRecords(records, 'credential').flatMap(({ id, data: { name } }) => {
    const copies = copiesByCredentialId.get(id) ?? [];
    const [currentCopy] = copies;
    const hasCurrentValue = currentCopy !== undefined && isDecrypted(currentCopy);
    return hasCurrentValue && copies.every(isDecrypted) ? [] : { id, name, hasCurrentValue };
  });
}
