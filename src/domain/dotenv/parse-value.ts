export interface MultilineValue {
  value: string;
  /** The index of the last line that the value occupies. */
  lastLineIndex: number;
}

const INLINE_COMMENT = /\s#/;
const BLANK_OR_COMMENT = /^\s*(?:#|$)/;
const DOUBLE_QUOTE_ESCAPE = /\\([nr\\"$`])/g;
const CONTROL_CHARACTERS: Record<string, string> = { n: '\n', r: '\r' };
/** How a shell writes an apostrophe inside single quotes. */
const SHELL_APOSTROPHE = "'\\''";

/** `#` starts a comment only after whitespace, so `abc#123` stays whole. */
export function stripInlineComment(rawValue: string): string {
  const commentIndex = rawValue.search(INLINE_COMMENT);
  return (commentIndex === -1 ? rawValue : rawValue.slice(0, commentIndex)).trim();
}

/** The fast path for the usual quoted value: on one line, with no escape. Otherwise null. */
export function parseLiteralValue(segment: string, quote: string): string | null {
  const closingIndex = segment.indexOf(quote, 1);
  const endsValue =
    closingIndex === segment.length - 1 || segment.startsWith(' #', closingIndex + 1);
  return endsValue && !segment.includes('\\') ? segment.slice(1, closingIndex) : null;
}

function isEscaped(text: string, index: number): boolean {
  let backslashCount = 0;
  while (text[index - backslashCount - 1] === '\\') backslashCount += 1;
  return backslashCount % 2 === 1;
}

function findClosingQuote(text: string, quote: string): number {
  let index = text.indexOf(quote);
  while (index !== -1) {
    if (quote === '"' && isEscaped(text, index)) {
      index = text.indexOf(quote, index + 1);
    } else if (quote === "'" && text.startsWith(SHELL_APOSTROPHE, index)) {
      index = text.indexOf(quote, index + SHELL_APOSTROPHE.length);
    } else {
      break;
    }
  }
  return index;
}

function unescapeValue(content: string, quote: string): string {
  if (quote === '`' || !content.includes('\\')) return content;
  if (quote === "'") return content.replaceAll(SHELL_APOSTROPHE, "'");
  return content.replace(
    DOUBLE_QUOTE_ESCAPE,
    (_escape, character: string) => CONTROL_CHARACTERS[character] ?? character,
  );
}

/**
 * Reads from the opening quote, the first character of `firstSegment`, to its closing quote.
 * Returns null when the quote is never closed or is followed by anything but a comment.
 */
export function parseQuotedValue(
  firstSegment: string,
  lines: readonly string[],
  firstLineIndex: number,
): MultilineValue | null {
  const quote = firstSegment.charAt(0);
  let content = '';
  let lastLineIndex = firstLineIndex;
  let segment: string | undefined = firstSegment.slice(1);
  while (segment !== undefined) {
    const closingIndex = findClosingQuote(segment, quote);
    if (closingIndex !== -1) {
      const isLastCharacter = closingIndex === segment.length - 1;
      if (!isLastCharacter && !BLANK_OR_COMMENT.test(segment.slice(closingIndex + 1))) break;
      content += segment.slice(0, closingIndex);
      return { value: unescapeValue(content, quote), lastLineIndex };
    }
    content += `${segment}\n`;
    lastLineIndex += 1;
    segment = lines[lastLineIndex];
  }
  // `"{"a":1}"` has unescaped inner quotes. Some tools write this form, and dotenv reads it.
  const trimmedSegment = firstSegment.trimEnd();
  return trimmedSegment.length > 1 && trimmedSegment.endsWith(quote)
    ? { value: trimmedSegment.slice(1, -1), lastLineIndex: firstLineIndex }
    : null;
}
