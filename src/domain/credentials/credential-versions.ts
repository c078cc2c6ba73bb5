import type { CredentialValue } from '../records/credential-value';

/** One saved value of a credential. `copies` hold the same plaintext under different keys. */
export interface CredentialVersion {
  /** Also the instant of the save, in epoch milliseconds. */
  version: number;
  copies: CredentialValue[];
}

/** Groups `values`, which are sorted newest first, by credential and then by version. */
export function groupCredentialVersions(
  values: readonly CredentialValue[],
): Map<string, CredentialVersion[]> {
  const versionsByCredentialId = new Map<string, CredentialVersion[]>();
  for (const value of values) {
    const versions = versionsByCredentialId.get(value.credentialId) ?? [];
    const lastVersion = versions.at(-1);
    if (lastVersion?.version === value.version) lastVersion.copies.push(value);
    else versions.push({ version: value.version, copies: [value] });
    versionsByCredentialId.set(value.credentialId, versions);
  }
  return versionsByCredentialId;
}
