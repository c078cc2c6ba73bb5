import type { DotenvTarget } from './dotenv-target';

/** Returns the text after `KEY=`, or null when the target's parser would alter `value`. */
type ValueEncoder = (value: string) => string | null;

const BARE_VALUE = /^[\w@%+=:,./-]*$/;
const BARE_VALUE_WITH_BACKSLASHES = /^[\w@%+=:,./\\-]*$/;

function escapeNewlines(value: string): string {
  return value.replaceAll('\n', '\\n').replaceAll('\r', '\\r');
}

function wrapInDoubleQuotes(value: string, escapedCharacters: RegExp): string {
  return `"${escapeNewlines(value.replace(escapedCharacters, '\\$&'))}"`;
}

function encodeStandardValue(value: string): string {
  const needsDoubleQuotes = /[ #'"\n\r]|\\\\|\\$/.test(value);
  // Single quotes keep `$` from being expanded.
  return needsDoubleQuotes ? wrapInDoubleQuotes(value, /[\\"$`]/g) : `'${value}'`;
}

/** Node's parsers never unescape a quote, so the delimiter must be absent from the value. */
function quoteNodeValue(value: string): string | null {
  if (value.endsWith('\\')) return null;
  if (!value.includes("'")) return `'${value}'`;
  if (!value.includes('`')) return `\`${value}\``;
  if (!/"|\\[nr]/.test(value)) return `"${escapeNewlines(value)}"`;
  return null;
}

function encodeNodeValue(value: string): string | null {
  if (BARE_VALUE_WITH_BACKSLASHES.test(value)) return value;
  // `node --env-file` drops a literal CR and does not unescape `\r`.
  if (value.includes('\r')) return null;
  // dotenv's regular expression also ends a line at U+2028 and U+2029.
  const isSafeUnquoted = !/[#\n\u2028\u2029]|^[\s'"`]|\s$/.test(value);
  return quoteNodeValue(value) ?? (isSafeUnquoted ? value : null);
}

function encodeNodeExpandValue(value: string): string | null {
  // Expo unescapes `\$` twice, which removes a backslash that belongs to the value.
  if (value.includes('\\$')) return null;
  return encodeNodeValue(value.replaceAll('$', '\\$'));
}

function encodeComposeValue(value: string): string | null {
  if (!/['\n\r]|\\$/.test(value)) return `'${value}'`;
  if (!/["\\]$/.test(value)) return wrapInDoubleQuotes(value, /[\\"$]/g);
  return /[#$\n\r]|^[\s'"]/.test(value) ? null : value;
}

function encodePythonValue(value: string): string {
  // python-dotenv has no escape for `${`; `${:-$}` is an unset variable that defaults to `$`.
  const protectedValue = value.split('${').join('${:-$}{');
  // It also reads a final `\\"` as an escaped quote, so an empty expansion separates the two.
  const terminator = value.endsWith('\\') ? '${:-}' : '';
  return wrapInDoubleQuotes(protectedValue + terminator, /[\\"]/g);
}

function encodeShellValue(value: string): string {
  return `'${value.replaceAll("'", "'\\''")}'`;
}

const ENCODERS: Record<DotenvTarget, ValueEncoder> = {
  standard: encodeStandardValue,
  node: encodeNodeValue,
  'node-expand': encodeNodeExpandValue,
  compose: encodeComposeValue,
  python: encodePythonValue,
  shell: encodeShellValue,
};

/** Returns the text after `KEY=`, or null when `target` cannot read `value` back exactly. */
export function encodeValue(value: string, target: DotenvTarget): string | null {
  if (BARE_VALUE.test(value)) return value;
  // A process environment holds C strings, which end at the first NUL.
  if (value.includes('\0')) return null;
  return ENCODERS[target](value);
}
