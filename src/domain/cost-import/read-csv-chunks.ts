import Papa from 'papaparse';

import { createRowError } from './bill';

/** Small enough to parse and sum without a visible pause on an engine that has no JIT. */
const CHUNK_LENGTH = 16_384;

export interface CsvChunk {
  rows: string[][];
  firstRowNumber: number;
  /** The fraction of the text that has been read, up to 1. */
  progress: number;
}

export function parseCsvRows(text: string, delimiter: string) {
  return Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), { delimiter, newline: '\n' });
}

/**
 * Parses `text` a few whole lines at a time. Papa Parse's own `chunkSize` takes a substring of the
 * entire remaining text for each chunk, which is quadratic where substrings are copies.
 */
export function* readCsvChunks(text: string, delimiter: string): Generator<CsvChunk> {
  let startIndex = 0;
  let firstRowNumber = 1;
  let minLength = CHUNK_LENGTH;

  while (startIndex < text.length) {
    const lineBreak = findLineBreak(text, startIndex + minLength);
    const { data: rows, errors } = parseCsvRows(text.slice(startIndex, lineBreak.start), delimiter);
    const [error] = errors;
    if (error?.code === 'MissingQuotes' && lineBreak.end < text.length) {
      // The line break is inside a quoted cell.
      minLength *= 2;
      continue;
    }
    if (error) {
      const rowNumber = firstRowNumber + (error.row ?? 0);
      throw createRowError(rowNumber, 'a quotation mark is misplaced or never closed.');
    }

    yield { rows, firstRowNumber, progress: lineBreak.end / text.length };
    startIndex = lineBreak.end;
    firstRowNumber += rows.length;
    minLength = CHUNK_LENGTH;
  }
}

/** Finds the first line break at or after `index`, or else the end of `text`. */
function findLineBreak(text: string, index: number) {
  const pattern = /\r\n?|\n/g;
  // Starting between CR and LF would leave the CR in the chunk, as an extra empty row.
  pattern.lastIndex = text[index - 1] === '\r' ? index - 1 : index;
  const match = pattern.exec(text);
  return match
    ? { start: match.index, end: pattern.lastIndex }
    : { start: text.length, end: text.length };
}
