import { compareByKey } from '../dotenv/dotenv-entry';
import type { Variable } from '../records/variable';
import { hasSameStoredValue } from './find-conflicts';

type ComparedVariable = Pick<Variable, 'key' | 'value' | 'credentialId' | 'hasMissingCredential'>;

export interface VariablePair<Item> {
  key: string;
  left: Item;
  right: Item;
}

/** Each list is sorted by key and holds a key once. */
export interface VariableComparison<Item> {
  onlyInLeft: Item[];
  onlyInRight: Item[];
  different: VariablePair<Item>[];
  same: VariablePair<Item>[];
}

function indexByKey<Item extends ComparedVariable>(variables: readonly Item[]): Map<string, Item> {
  return new Map([...variables].sort(compareByKey).map((variable) => [variable.key, variable]));
}

export function compareVariables<Item extends ComparedVariable>(
  leftVariables: readonly Item[],
  rightVariables: readonly Item[],
): VariableComparison<Item> {
  const leftByKey = indexByKey(leftVariables);
  const rightByKey = indexByKey(rightVariables);
  const comparison: VariableComparison<Item> = {
    onlyInLeft: [],
    onlyInRight: [...rightByKey.values()].filter(({ key }) => !leftByKey.has(key)),
    different: [],
    same: [],
  };
  for (const [key, left] of leftByKey) {
    const right = rightByKey.get(key);
    if (!right) comparison.onlyInLeft.push(left);
    else if (hasSameStoredValue(left, right)) comparison.same.push({ key, left, right });
    else comparison.different.push({ key, left, right });
  }
  return comparison;
}
