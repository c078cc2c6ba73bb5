import { variableKeySchema, variableValueSchema } from '../records/variable';
import { convertToVariableKey } from '../variables/convert-key';
import { hasSecretValue } from '../variables/detect-secret';
import { groupByKey } from '../variables/group-by-key';
import type { ParsedDotenv, ParsedEntry } from './parse-dotenv';

export interface SavedEntry {
  key: string;
  /** The plaintext, or null when the linked credential is missing or cannot be decrypted. */
  value: string | null;
  isEncrypted: boolean;
}

export interface ImportEntry extends ParsedEntry {
  status: 'new' | 'changed' | 'unchanged';
  /** The key in the file, before conversion. */
  sourceKey: string;
  isSecret: boolean;
  /** The saved variable is encrypted, so its replacement must be too. */
  replacesSecret: boolean;
  /** The saved value of a plain variable with this key. */
  savedPlainValue: string | null;
}

export type SkipReason =
  | 'unparsable'
  | 'duplicate-key'
  | 'invalid-key'
  | 'invalid-value'
  | 'empty-replacement'
  | 'free-limit'
  | 'saved-conflict';

/** Holds no text of the line besides its key, since the rest may be a secret. */
export interface SkippedLine {
  lineNumber: number;
  key: string | null;
  reason: SkipReason;
}

export interface ImportPlan {
  entries: ImportEntry[];
  /** Sorted by line number. */
  skippedLines: SkippedLine[];
  /** The keys in the file that break the variable key rule and can be converted. */
  convertibleKeys: string[];
}

function isValidKey(key: string): boolean {
  return variableKeySchema.safeParse(key).success;
}

function findSkipReason(key: string, value: string, saved: SavedEntry[]): SkipReason | null {
  if (!isValidKey(key)) return 'invalid-key';
  if (!variableValueSchema.safeParse(value).success) return 'invalid-value';
  if (saved.every((entry) => entry.value === value)) return null;
  if (saved.length > 1) return 'saved-conflict';
  // A template such as `.env.example` must not erase saved values.
  return value === '' ? 'empty-replacement' : null;
}

function getStatus(value: string, saved: SavedEntry | undefined): ImportEntry['status'] {
  if (!saved) return 'new';
  return saved.value === value ? 'unchanged' : 'changed';
}

/** Decides what each line of `parsed` does to an environment that holds `savedEntries`. */
export function planImport(
  parsed: ParsedDotenv,
  savedEntries: readonly SavedEntry[],
  { convertsKeys }: { convertsKeys: boolean },
): ImportPlan {
  const savedByKey = groupByKey(savedEntries);
  const plan: ImportPlan = { entries: [], skippedLines: [], convertibleKeys: [] };
  for (const lineNumber of parsed.skippedLines) {
    plan.skippedLines.push({ lineNumber, key: null, reason: 'unparsable' });
  }
  for (const { lineNumber, key } of parsed.overriddenEntries) {
    plan.skippedLines.push({ lineNumber, key, reason: 'duplicate-key' });
  }

  const usedKeys = new Set(parsed.entries.map(({ key }) => key));
  for (const { key: sourceKey, value, lineNumber } of parsed.entries) {
    const isConvertible = !isValidKey(sourceKey) && isValidKey(convertToVariableKey(sourceKey));
    if (isConvertible) plan.convertibleKeys.push(sourceKey);
    const key = isConvertible && convertsKeys ? convertToVariableKey(sourceKey) : sourceKey;
    const saved = savedByKey.get(key) ?? [];
    const isTakenByOtherLine = key !== sourceKey && usedKeys.has(key);
    const reason = isTakenByOtherLine ? 'duplicate-key' : findSkipReason(key, value, saved);
    if (reason) {
      plan.skippedLines.push({ lineNumber, key: sourceKey, reason });
      continue;
    }
    usedKeys.add(key);
    const replacesSecret = saved[0]?.isEncrypted ?? false;
    const isSecret = replacesSecret || hasSecretValue({ key, value });
    const status = getStatus(value, saved[0]);
    const savedPlainValue = replacesSecret ? null : (saved[0]?.value ?? null);
    plan.entries.push({
      key,
      sourceKey,
      value,
      lineNumber,
      status,
      isSecret,
      replacesSecret,
      savedPlainValue,
    });
  }

  plan.skippedLines.sort((left, right) => left.lineNumber - right.lineNumber);
  return plan;
}
