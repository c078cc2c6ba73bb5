import { parseDotenv, type ParsedDotenv } from '@/domain/dotenv/parse-dotenv';
import { UserFacingError } from '@/domain/errors';
import type { FilePicker } from '@/platform/files/file-picker';

export const MAX_DOTENV_BYTE_COUNT = 1024 * 1024;

const TOO_LARGE_MESSAGE = 'This is larger than 1 MB, the most that can be imported.';

/** Throws a `UserFacingError` for text that is too large or has nothing to preview. */
export function parseDotenvSource(text: string): ParsedDotenv {
  if (new TextEncoder().encode(text).length > MAX_DOTENV_BYTE_COUNT) {
    throw new UserFacingError(TOO_LARGE_MESSAGE);
  }
  const parsed = parseDotenv(text);
  if (parsed.entries.length === 0) {
    throw new UserFacingError('No variables found. Each line needs the form KEY=value.');
  }
  return parsed;
}

/** Resolves to the picked file's text, or to null when the picker is cancelled. */
export async function pickDotenvText(filePicker: FilePicker): Promise<string | null> {
  const result = await filePicker.pickDocument(MAX_DOTENV_BYTE_COUNT);
  if (result.status === 'cancelled') return null;
  if (result.status === 'too-large') throw new UserFacingError(TOO_LARGE_MESSAGE);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(result.bytes);
  } catch {
    throw new UserFacingError(`“${result.name}” isn’t UTF-8 text. Save it as UTF-8 and try again.`);
  }
}
