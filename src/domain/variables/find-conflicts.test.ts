import { listConflictingKeys } from './find-conflicts';

const variable = {
  key: 'A',
  envGroupId: 'app',
  value: '',
  credentialId: null,
  hasMissingCredential: false,
};

test.each([
  ['one group twice, even with equal values', { value: '1' }, { value: '1' }, ['A']],
  ['two groups with different values', { value: '1' }, { envGroupId: 'db', value: '2' }, ['A']],
  ['two groups with equal values', { value: '1' }, { envGroupId: 'db', value: '1' }, []],
  [
    'two groups with different credentials',
    { credentialId: 'x' },
    { envGroupId: 'db', credentialId: 'y' },
    ['A'],
  ],
  [
    'two groups with one credential',
    { credentialId: 'x' },
    { envGroupId: 'db', credentialId: 'x' },
    [],
  ],
])('a key in %s', (_description, first, second, expectedKeys) => {
  expect(
    listConflictingKeys([
      { ...variable, ...first },
      { ...variable, ...second },
    ]),
  ).toEqual(expectedKeys);
});
