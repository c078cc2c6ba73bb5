import * as fc from 'fast-check';

import { parseDotenv } from './parse-dotenv';

const PEM_BLOCK = '-----BEGIN EXAMPLE BLOCK-----\nTUlJRQ==\n-----END EXAMPLE BLOCK-----';

function parseValues(text: string) {
  return Object.fromEntries(parseDotenv(text).entries.map(({ key, value }) => [key, value]));
}

test.each([
  ['an empty value', 'KEY=', ''],
  ['an equals sign in the value', 'KEY=a=b==', 'a=b=='],
  ['a hash without whitespace before it', 'KEY=abc#123', 'abc#123'],
  ['a leading hash', 'KEY=#ff0000', '#ff0000'],
  ['an inline comment', 'KEY=abc # note', 'abc'],
  ['a comment in place of a value', 'KEY= # note', ''],
  ['a comment after quotes', 'KEY="a # b" # "note"', 'a # b'],
  ['escapes in double quotes', 'KEY="a\\nb\\r\\"\\\\\\$\\`"', 'a\nb\r"\\$`'],
  ['an unknown escape', 'KEY="\\d+"', '\\d+'],
  ['backslashes in single quotes', "KEY='a\\nb\\'", 'a\\nb\\'],
  ['backticks', 'KEY=`it\'s "here"`', 'it\'s "here"'],
  ["a shell's apostrophe", "KEY='it'\\''s'", "it's"],
  ['unescaped inner quotes', 'KEY="{"a":1}"', '{"a":1}'],
  ['a reference, unexpanded', 'KEY=${HOME}/$(date)', '${HOME}/$(date)'],
  ['a multi-line quoted value', 'KEY="a\n# b\n\nC=d"', 'a\n# b\n\nC=d'],
  ['a multi-line value with CRLF', "KEY='a\r\nb'\r\n", 'a\nb'],
  ['an unquoted PEM block', `KEY=${PEM_BLOCK}`, PEM_BLOCK],
  ['an unquoted PEM chain', `KEY=${PEM_BLOCK}\n${PEM_BLOCK}`, `${PEM_BLOCK}\n${PEM_BLOCK}`],
])('reads %s', (_description, text, expectedValue) => {
  expect(parseValues(text)).toEqual({ KEY: expectedValue });
});

test.each([
  ['LF', 'NAME="Café Münster"\nPORT=3000\n'],
  ['a byte order mark', '\uFEFFNAME="Café Münster"\nPORT=3000\n'],
  ['a byte order mark before a comment', '\uFEFF# a=b\nNAME="Café Münster"\nPORT=3000\n'],
  ['CRLF', 'NAME="Café Münster"\r\nPORT=3000\r\n'],
  ['CR', 'NAME="Café Münster"\rPORT=3000\r'],
  ['no final newline', 'NAME=Café Münster\nPORT=3000'],
  ['spaces and tabs', '  NAME = "Café Münster"  \n\tPORT\t=\t3000 \n'],
  ['no-break spaces', 'NAME\u00a0=\u00a0"Café Münster"\u00a0\nPORT=3000\u00a0\n'],
  ['export prefixes', 'export NAME="Café Münster"\nexport  PORT=3000\n'],
  ['comments and blank lines', '# app\n\nNAME="Café Münster"\n  # PORT=1\n \nPORT=3000\n'],
])('reads the same entries from a file with %s', (_description, text) => {
  expect(parseDotenv(text)).toMatchObject({
    entries: [
      { key: 'NAME', value: 'Café Münster' },
      { key: 'PORT', value: '3000' },
    ],
    skippedLines: [],
  });
});

test.each([
  ['no equals sign', 'just words'],
  ['no key', '=value'],
  ['a space in the key', 'MY KEY=value'],
  ['an unclosed quote', 'KEY="value'],
  ['text after the closing quote', 'KEY="a" b'],
  ['a PEM header without a footer', 'KEY=-----BEGIN EXAMPLE BLOCK-----'],
])('reports a line with %s and reads the lines after it', (_description, line) => {
  expect(parseDotenv(`A=1\n${line}\nB="2"\n`)).toMatchObject({
    entries: [{ key: 'A' }, { key: 'B', value: '2' }],
    skippedLines: [2],
  });
});

test('counts the lines of a multi-line value', () => {
  expect(parseDotenv('A="1\n2\n3"\noops\n').skippedLines).toEqual([4]);
});

test('keeps the last assignment to a key and reports the earlier ones', () => {
  expect(parseDotenv('A=1\nA=2\nA=3\n')).toMatchObject({
    entries: [{ key: 'A', value: '3', lineNumber: 3 }],
    duplicateKeys: ['A'],
    overriddenEntries: [{ lineNumber: 1 }, { lineNumber: 2 }],
  });
});

test('keeps a key that breaks the variable key rule, for the import to convert', () => {
  expect(parseValues('db.host=localhost')).toEqual({ 'db.host': 'localhost' });
});

test('accounts for every non-blank line of unquoted input', async () => {
  const lineArbitrary = fc.string({ unit: fc.constantFrom(...'AB= .\\$é'), maxLength: 6 });
  await fc.assert(
    fc.property(fc.array(lineArbitrary), (lines) => {
      const { entries, skippedLines, overriddenEntries } = parseDotenv(lines.join('\n'));

      expect(entries.length + skippedLines.length + overriddenEntries.length).toBe(
        lines.filter((line) => line.trim() !== '').length,
      );
    }),
    { seed: 1 },
  );
});
