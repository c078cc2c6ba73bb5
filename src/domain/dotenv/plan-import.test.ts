import { parseDotenv } from './parse-dotenv';
import { planImport, type SavedEntry } from './plan-import';

function planText(text: string, savedEntries: SavedEntry[] = [], convertsKeys = false) {
  return planImport(parseDotenv(text), savedEntries, { convertsKeys });
}

function createSavedEntry(key: string, value: string | null, isEncrypted = false): SavedEntry {
  return { key, value, isEncrypted };
}

test('classifies entries as new, changed or unchanged', () => {
  const { entries } = planText('A=1\nB=2\nC=3', [
    createSavedEntry('B', '0'),
    createSavedEntry('C', '3'),
  ]);

  expect(entries.map(({ status }) => status)).toEqual(['new', 'changed', 'unchanged']);
});

test('marks non-empty values that look secret', () => {
  const { entries } = planText('API_KEY=abc\nEMPTY_TOKEN=\nPORT=3000');

  expect(entries.map(({ isSecret }) => isSecret)).toEqual([true, false, false]);
});

test('keeps the replacement of an encrypted variable secret', () => {
  const { entries } = planText('MODE=b', [createSavedEntry('MODE', 'a', true)]);

  expect(entries).toMatchObject([{ isSecret: true, replacesSecret: true }]);
});

test('treats a value that cannot be decrypted as changed', () => {
  expect(planText('A=1', [createSavedEntry('A', null, true)]).entries).toMatchObject([
    { status: 'changed' },
  ]);
});

test('reports skipped lines in order, with keys and without their text', () => {
  expect(planText('A=1\nhunter2\nA=2\ndb.host=x').skippedLines).toEqual([
    { lineNumber: 1, key: 'A', reason: 'duplicate-key' },
    { lineNumber: 2, key: null, reason: 'unparsable' },
    { lineNumber: 4, key: 'db.host', reason: 'invalid-key' },
  ]);
});

test.each([
  ['an empty value over a saved one', 'A=', [createSavedEntry('A', '1')], 'empty-replacement'],
  [
    'a key that is saved twice',
    'A=3',
    [createSavedEntry('A', '1'), createSavedEntry('A', '2')],
    'saved-conflict',
  ],
  ['a value of 65,537 characters', `A=${'x'.repeat(65_537)}`, [], 'invalid-value'],
  ['a value with NUL', 'A=a\0b', [], 'invalid-value'],
])('skips %s', (_description, text, savedEntries, reason) => {
  expect(planText(text, savedEntries)).toMatchObject({ entries: [], skippedLines: [{ reason }] });
});

test('converts keys on request', () => {
  expect(planText('db.host=x', [], true)).toMatchObject({
    entries: [{ key: 'DB_HOST', sourceKey: 'db.host' }],
    convertibleKeys: ['db.host'],
  });
});

test('skips a converted key that another line has', () => {
  expect(planText('db.host=a\nDB_HOST=b\ndb-host=c', [], true)).toMatchObject({
    entries: [{ key: 'DB_HOST', value: 'b' }],
    skippedLines: [
      { lineNumber: 1, reason: 'duplicate-key' },
      { lineNumber: 3, reason: 'duplicate-key' },
    ],
  });
});
