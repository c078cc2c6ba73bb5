import type { MultilineValue } from './parse-value';

const PEM_HEADER = /^-----BEGIN [A-Z0-9 ]+-----$/;
const PEM_FOOTER = /^-----END [A-Z0-9 ]+-----$/;

export function isPemHeader(line: string | undefined): boolean {
  return line !== undefined && PEM_HEADER.test(line.trim());
}

/**
 * Reads a PEM block, or a chain of them, that was pasted without quotes. Read line by line, its
 * base64 padding would turn key material into variable names. Returns null without a footer.
 */
export function parsePemValue(
  header: string,
  lines: readonly string[],
  firstLineIndex: number,
): MultilineValue | null {
  const blockLines = [header.trimEnd()];
  for (let index = firstLineIndex + 1; index < lines.length; index += 1) {
    const line = (lines[index] ?? '').trim();
    if (line.includes('=-----BEGIN ')) return null;
    blockLines.push(line);
    if (PEM_FOOTER.test(line) && !isPemHeader(lines[index + 1])) {
      return { value: blockLines.join('\n'), lastLineIndex: index };
    }
  }
  return null;
}
