import type { DotenvEntry } from './dotenv-entry';
import { isPemHeader, parsePemValue } from './parse-pem-value';
import { parseLiteralValue, parseQuotedValue, stripInlineComment } from './parse-value';

export interface ParsedEntry extends DotenvEntry {
  /** Starts at 1. */
  lineNumber: number;
}

export interface ParsedDotenv {
  /** One entry per key, in order of first appearance. The last assignment to a key wins. */
  entries: ParsedEntry[];
  /** The numbers of the lines that are neither an assignment, a comment nor blank. */
  skippedLines: number[];
  duplicateKeys: string[];
  /** The assignments that a later line replaced. */
  overriddenEntries: ParsedEntry[];
}

const KEY = /^[\w.-]+$/;
const DECORATED_KEY = /^\s*(?:export\s+)?([\w.-]+)\s*$/;

function splitLines(text: string): string[] {
  return text.includes('\r') ? text.split(/\r\n?|\n/) : text.split('\n');
}

/** Parses the text of a `.env` file. Nothing is expanded, and no line is dropped unreported. */
export function parseDotenv(text: string): ParsedDotenv {
  const lines = splitLines(text);
  const entriesByKey = new Map<string, ParsedEntry>();
  const skippedLines: number[] = [];
  const assignments: ParsedEntry[] = [];

  for (let index = 0; index < lines.length; index += 1) {
    const line = lines[index];
    if (!line || line[0] === '#') continue;
    const lineNumber = index + 1;
    const equalsIndex = line.indexOf('=');
    const rawKey = equalsIndex === -1 ? '' : line.slice(0, equalsIndex);
    // `\s` matches U+FEFF, so a byte order mark counts as leading whitespace.
    const key = KEY.test(rawKey) ? rawKey : DECORATED_KEY.exec(rawKey)?.[1];
    if (key === undefined) {
      const trimmedLine = line.trim();
      if (trimmedLine !== '' && trimmedLine[0] !== '#') skippedLines.push(lineNumber);
      continue;
    }

    const rawValue = line.slice(equalsIndex + 1);
    const segment = rawValue.trimStart();
    const firstCharacter = segment[0];
    let value: string | null = null;
    let parseMultilineValue = parseQuotedValue;
    if (firstCharacter === '"' || firstCharacter === "'" || firstCharacter === '`') {
      value = parseLiteralValue(segment, firstCharacter);
    } else if (firstCharacter === '-' && isPemHeader(segment)) {
      parseMultilineValue = parsePemValue;
    } else {
      value = segment.includes('#') ? stripInlineComment(rawValue) : segment.trimEnd();
    }
    if (value === null) {
      const multilineValue = parseMultilineValue(segment, lines, index);
      if (multilineValue === null) {
        skippedLines.push(lineNumber);
        continue;
      }
      value = multilineValue.value;
      index = multilineValue.lastLineIndex;
    }

    const entry = { key, value, lineNumber };
    assignments.push(entry);
    entriesByKey.set(key, entry);
  }

  const overriddenEntries =
    entriesByKey.size === assignments.length
      ? []
      : assignments.filter((entry) => entriesByKey.get(entry.key) !== entry);
  return {
    entries: [...entriesByKey.values()],
    skippedLines,
    duplicateKeys: [...new Set(overriddenEntries.map(({ key }) => key))],
    overriddenEntries,
  };
}
