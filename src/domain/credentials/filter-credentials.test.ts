import { createCredentialFilter, listTags } from './filter-credentials';

const CREDENTIALS = [
  { name: 'Stripe key', tags: ['production', 'billing'] },
  { name: 'Clé (50%)', tags: ['staging'] },
  { name: 'Deploy token', tags: ['production'] },
];

test.each([
  ['', null, ['Stripe key', 'Clé (50%)', 'Deploy token']],
  [' STRIPE ', null, ['Stripe key']],
  ['cle', null, ['Clé (50%)']],
  ['(50%', null, ['Clé (50%)']],
  ['bill', null, ['Stripe key']],
  ['prod token', null, ['Deploy token']],
  ['', 'production', ['Stripe key', 'Deploy token']],
  ['stripe', 'staging', []],
])('query %j with tag %j matches %j', (query, tag, expected) => {
  const matches = createCredentialFilter(CREDENTIALS)({ query, tag });
  expect(matches.map(({ name }) => name)).toEqual(expected);
});

test('lists tags by use count and then by name', () => {
  expect(listTags(CREDENTIALS)).toEqual(['production', 'billing', 'staging']);
});
