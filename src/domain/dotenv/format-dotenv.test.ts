import type { DotenvTarget } from './dotenv-target';
import { formatDotenv, listTargetDependentKeys } from './format-dotenv';

test('sorts lines by key in code-unit order and ends each with LF', () => {
  const entries = ['A_B', 'AB', 'A1', '_A'].map((key) => ({ key, value: '1' }));

  expect(formatDotenv(entries, 'standard').text).toBe('A1=1\nAB=1\nA_B=1\n_A=1\n');
});

test.each<[DotenvTarget, string, string]>([
  ['standard', '', ''],
  ['standard', 'https://example.com:8080/a,b', 'https://example.com:8080/a,b'],
  ['standard', 'two words', '"two words"'],
  ['standard', 'abc#123', '"abc#123"'],
  ['standard', 'say "$HOME" `now`', '"say \\"\\$HOME\\" \\`now\\`"'],
  ['standard', 'a\r\nb', '"a\\r\\nb"'],
  ['standard', 'abc\\', '"abc\\\\"'],
  ['standard', 'pa$$word', "'pa$$word'"],
  ['node', 'C:\\new\\', 'C:\\new\\'],
  ['node', '{"a":1}', '\'{"a":1}\''],
  ['node', 'it\'s "here"', '`it\'s "here"`'],
  ['node', "it's\n`here`", '"it\'s\\n`here`"'],
  ['node', 'a\'b"c`d', 'a\'b"c`d'],
  ['node-expand', 'pa$$word', "'pa\\$\\$word'"],
  ['compose', 'pa$$word "x"', '\'pa$$word "x"\''],
  ['compose', 'it\'s "$5"\nnow', '"it\'s \\"\\$5\\"\\nnow"'],
  ['compose', 'abc\\', 'abc\\'],
  ['python', '${HOME} "a\\b"\n', '"${:-$}{HOME} \\"a\\\\b\\"\\n"'],
  ['python', 'abc\\', '"abc\\\\${:-}"'],
  ['shell', "it's $HOME", "'it'\\''s $HOME'"],
])('the %s target writes %j as %s', (target, value, expectedText) => {
  expect(formatDotenv([{ key: 'KEY', value }], target).text).toBe(`KEY=${expectedText}\n`);
});

test.each<[DotenvTarget, string]>([
  ['node', 'a\'b"c`d #e'],
  ['node-expand', 'a\r\nb'],
  ['node-expand', 'a\\$b'],
  ['compose', 'it\'s #"1"'],
  ['shell', 'a\0b'],
])('the %s target refuses %j by key', (target, value) => {
  const entries = [
    { key: 'REFUSED', value },
    { key: 'PORT', value: '3000' },
  ];

  expect(formatDotenv(entries, target)).toEqual({
    text: 'PORT=3000\n',
    unsupportedKeys: ['REFUSED'],
  });
});

test('lists only the keys whose values parsers read differently', () => {
  const entries = [
    { key: 'QUOTE', value: 'a"b' },
    { key: 'DOLLAR', value: 'a$b' },
    { key: 'SPACE_AND_HASH', value: "it's #1" },
  ];

  expect(listTargetDependentKeys(entries)).toEqual(['DOLLAR', 'QUOTE']);
});
