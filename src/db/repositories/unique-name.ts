import { DuplicateError } from '@/domain/errors';

interface NamedRecord {
  /** Undefined for a record that is not saved yet. */
  id?: string;
  name: string;
}

export function isSameName(name: string, otherName: string): boolean {
  return name.trim().toLowerCase() === otherName.trim().toLowerCase();
}

/** Throws a `DuplicateError` when another of `siblings` has `record`'s name in any letter case. */
export function assertUniqueName(record: NamedRecord, siblings: readonly NamedRecord[]): void {
  if (siblings.some(({ id, name }) => id !== record.id && isSameName(name, record.name))) {
    throw new DuplicateError('name', `“${record.name}” already exists. Choose another name.`);
  }
}
