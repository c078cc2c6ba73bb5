import type { Variable } from '../records/variable';
import { groupByKey } from './group-by-key';

type StoredValue = Pick<Variable, 'value' | 'credentialId' | 'hasMissingCredential'>;

/** Compares without decrypting, so two credentials differ even if their values are equal. */
export function hasSameStoredValue(left: StoredValue, right: StoredValue): boolean {
  return (
    left.value === right.value &&
    left.credentialId === right.credentialId &&
    left.hasMissingCredential === right.hasMissingCredential
  );
}

/**
 * Lists the keys that one group holds twice, which only sync can cause, and the keys that several
 * groups define differently. `variables` belong to one environment.
 */
export function listConflictingKeys(
  variables: readonly (StoredValue & Pick<Variable, 'key' | 'envGroupId'>)[],
): string[] {
  const conflictingKeys: string[] = [];
  for (const [key, [first, ...others]] of groupByKey(variables)) {
    if (!first || others.length === 0) continue;
    const groupCount = new Set([first, ...others].map(({ envGroupId }) => envGroupId)).size;
    const isRepeatedInGroup = groupCount <= others.length;
    if (isRepeatedInGroup || others.some((other) => !hasSameStoredValue(first, other))) {
      conflictingKeys.push(key);
    }
  }
  return conflictingKeys;
}
