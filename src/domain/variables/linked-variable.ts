import type { Variable } from '../records/variable';

/** True for a variable whose value is, or was, in a credential. */
export function isLinkedVariable(
  variable: Pick<Variable, 'credentialId' | 'hasMissingCredential'>,
): boolean {
  return variable.credentialId !== null || variable.hasMissingCredential;
}
