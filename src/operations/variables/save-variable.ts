import { requireRecord } from '@/db/records/read-records';
import { findEnvironment } from '@/db/repositories/environments';
import { findVariable } from '@/db/repositories/variables';

import type { OperationContext } from '../operation-context';
import { resolveGroupId } from './default-group';
import { writeVariables, type VariableContent } from './write-variables';

export interface SaveVariableInput {
  /** Without it, a variable is created. */
  variableId?: string;
  environmentId: string;
  /** Null selects the default group. */
  envGroupId: string | null;
  projectServiceId: string | null;
  key: string;
  content: VariableContent;
}

/** Saves one variable, with its group and its credential where they are new, or nothing. */
export function saveVariable(
  { database, dependencies }: OperationContext,
  { variableId, environmentId, envGroupId, ...fields }: SaveVariableInput,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const environment = requireRecord(
      'environment',
      await findEnvironment(transaction, environmentId),
    );
    const replacedVariable =
      variableId === undefined
        ? undefined
        : requireRecord('variable', await findVariable(transaction, variableId));
    const groupId = await resolveGroupId(transaction, environmentId, envGroupId);
    await writeVariables(transaction, dependencies, environment, [
      { ...fields, envGroupId: groupId, replacedVariable },
    ]);
  });
}
