import { createVariables, updateVariables } from '@/db/repositories/variables';
import type { SqlExecutor } from '@/db/sql-executor';
import type { Environment } from '@/domain/records/environment';
import type { Variable, VariableInput } from '@/domain/records/variable';

import type { EncryptionDependencies } from '../credentials/credential-encryption';
import { storeSecrets, type SecretWrite } from './store-secrets';

export type VariableContent =
  | { kind: 'plain'; value: string }
  | { kind: 'secret'; value: string; rotation: SecretWrite['rotation'] }
  | { kind: 'link'; credentialId: string }
  /** Leaves the replaced variable's value or link as it is. */
  | { kind: 'unchanged' };

export interface VariableWrite {
  envGroupId: string;
  key: string;
  projectServiceId: string | null;
  content: VariableContent;
  /** The variable to update. Without it, a variable is created. */
  replacedVariable?: Variable;
}

/** Saves variables and the credentials of their secrets. The caller owns the transaction. */
export async function writeVariables(
  transaction: SqlExecutor,
  dependencies: EncryptionDependencies,
  environment: Environment,
  writes: readonly VariableWrite[],
): Promise<void> {
  const newlyLinkedIds = new Set(
    writes.flatMap(({ content }) => (content.kind === 'link' ? content.credentialId : [])),
  );
  const secretWrites = writes.map((write) => toSecretWrite(write, newlyLinkedIds));
  const credentialIds = await storeSecrets(
    transaction,
    dependencies,
    environment,
    secretWrites.filter((secretWrite) => secretWrite !== null),
  );

  const inputs: VariableInput[] = [];
  const updates: { id: string; changes: VariableInput }[] = [];
  writes.forEach(({ envGroupId, key, projectServiceId, content, replacedVariable }, index) => {
    const secretWrite = secretWrites[index];
    const valueFields = getValueFields(content, secretWrite && credentialIds.get(secretWrite));
    const input = { envGroupId, key, projectServiceId, ...valueFields };
    if (replacedVariable) updates.push({ id: replacedVariable.id, changes: input });
    else inputs.push(input);
  });
  if (updates.length > 0) await updateVariables(transaction, updates);
  if (inputs.length > 0) await createVariables(transaction, inputs);
}

function toSecretWrite(write: VariableWrite, newlyLinkedIds: Set<string>): SecretWrite | null {
  const { key, projectServiceId, content, replacedVariable } = write;
  if (content.kind !== 'secret') return null;
  const credentialId = replacedVariable?.credentialId ?? null;
  // Another write links to this credential for its present value, which must therefore stay.
  const isNewlyLinked = credentialId !== null && newlyLinkedIds.has(credentialId);
  const rotation = isNewlyLinked ? 'never' : content.rotation;
  return { key, projectServiceId, credentialId, plaintext: content.value, rotation };
}

function getValueFields(content: VariableContent, secretCredentialId: string | null | undefined) {
  switch (content.kind) {
    case 'plain':
      return { value: content.value, credentialId: null };
    case 'secret':
      return { value: '', credentialId: secretCredentialId };
    case 'link':
      return { value: '', credentialId: content.credentialId };
    case 'unchanged':
      return {};
  }
}
