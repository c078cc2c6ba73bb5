import * as fc from 'fast-check';

import sharedCases from '../../../test/cases/dotenv-values.json';
import {
  type DotenvParser,
  parseWithBash,
  parseWithDotenv,
  parseWithDotenvExpand,
  parseWithNode,
} from '../../../test/dotenv-parsers';
import type { DotenvEntry } from './dotenv-entry';
import type { DotenvTarget } from './dotenv-target';
import { formatDotenv, listTargetDependentKeys } from './format-dotenv';
import { parseDotenv } from './parse-dotenv';

const FRAGMENTS = [
  ...'\'"`\\$#{}()= \t\n\r!~*;nrx1é🔑\u00a0\u2028',
  '\\n',
  '${X}',
  ':-',
  'export ',
];

const sharedEntries = sharedCases.map(({ name, value }) => ({ key: name.toUpperCase(), value }));
let generatedEntries: DotenvEntry[];

beforeAll(async () => {
  const valueArbitrary = fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 8 });
  const values = await fc.sample(valueArbitrary, { seed: 1, numRuns: 3000 });
  generatedEntries = values.map((value, index) => ({ key: `KEY_${index}`, value }));
});

const parseWithImporter: DotenvParser = (text) =>
  Object.fromEntries(parseDotenv(text).entries.map(({ key, value }) => [key, value]));

/** Lists the entries that `formatDotenv` wrote and `parse` read differently. */
function listAlteredEntries(entries: DotenvEntry[], target: DotenvTarget, parse: DotenvParser) {
  const { text, unsupportedKeys } = formatDotenv(entries, target);
  const parsedValues = parse(text);
  return entries.filter(
    ({ key, value }) => !unsupportedKeys.includes(key) && parsedValues[key] !== value,
  );
}

describe.each<[DotenvTarget, string, DotenvParser, string[]]>([
  ['standard', 'parseDotenv', parseWithImporter, []],
  ['node', 'dotenv', parseWithDotenv, ['ALL_THREE_QUOTES', 'CRLF']],
  ['node', 'node --env-file', parseWithNode, ['ALL_THREE_QUOTES', 'CRLF']],
  ['node-expand', 'dotenv-expand', parseWithDotenvExpand, ['ALL_THREE_QUOTES', 'CRLF']],
  ['shell', 'bash', parseWithBash, []],
])('the %s target read by %s', (target, _parserName, parse, expectedUnsupportedKeys) => {
  test('preserves every shared value that it writes', () => {
    expect(listAlteredEntries(sharedEntries, target, parse)).toEqual([]);
  });

  test('refuses only the shared values that the parser cannot represent', () => {
    expect(formatDotenv(sharedEntries, target).unsupportedKeys).toEqual(expectedUnsupportedKeys);
  });

  test('preserves every generated value that it writes', () => {
    expect(listAlteredEntries(generatedEntries, target, parse)).toEqual([]);
  });
});

test.each<[string, DotenvParser]>([
  ['dotenv', parseWithDotenv],
  ['dotenv-expand', parseWithDotenvExpand],
  ['node --env-file', parseWithNode],
  ['bash', parseWithBash],
])('%s reads the standard target exactly when no key is target-dependent', (_name, parse) => {
  const entries = [...sharedEntries, ...generatedEntries].filter(
    (entry) => listTargetDependentKeys([entry]).length === 0,
  );

  expect(listAlteredEntries(entries, 'standard', parse)).toEqual([]);
});

test('parseDotenv reads any Unicode value back from the standard target', async () => {
  const valueArbitrary = fc.string({ unit: 'binary' }).filter((value) => !value.includes('\0'));
  await fc.assert(
    fc.property(valueArbitrary, (value) => {
      const { text } = formatDotenv([{ key: 'KEY', value }], 'standard');

      expect(parseWithImporter(text)).toEqual({ KEY: value });
    }),
    { seed: 1, numRuns: 1000 },
  );
});
