const NON_ASCII = /[^\u0020-\u007e]/;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Lower-case letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Returns `text` trimmed, in lower case and without accents, for comparing names. */
export function normalizeText(text: string): string {
  // Most names are ASCII, and Unicode normalization is a slow platform call on Hermes.
  if (!NON_ASCII.test(text)) return text.trim().toLowerCase();

  return text
    .normalize('NFKD')
    .trim()
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => BASE_LETTERS[letter] ?? letter);
}
