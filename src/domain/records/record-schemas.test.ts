import { createExactTextSchema, tagsSchema } from './fields';
import { linkUrlSchema } from './project';
import { variableKeySchema } from './variable';

describe('linkUrlSchema', () => {
  test.each([
    ['example.com', 'https://example.com'],
    [' http://example.com/a?b=c ', 'http://example.com/a?b=c'],
    ['localhost:3000/admin', 'https://localhost:3000/admin'],
    ['HTTPS://Example.com', 'HTTPS://Example.com'],
  ])('reads %j as %j', (text, expected) => {
    expect(linkUrlSchema.parse(text)).toBe(expected);
  });

  test.each(['', 'javascript:alert(1)', 'file:///notes', 'mailto:a@example.com', 'two words'])(
    'rejects %j',
    (text) => {
      expect(linkUrlSchema.safeParse(text).success).toBe(false);
    },
  );
});

test.each([
  ['_A1', true],
  ['1A', false],
  ['lower', false],
  ['A-B', false],
  ['A\n', false],
])('variableKeySchema on %j gives success %j', (key, expected) => {
  expect(variableKeySchema.safeParse(key).success).toBe(expected);
});

test.each([
  ['an emoji', '😀', true],
  ['U+0000', 'a\0b', false],
  ['an unpaired surrogate', '\ud83d', false],
])('text with %s', (_description, text, expected) => {
  expect(createExactTextSchema(10).safeParse(text).success).toBe(expected);
});

test('tagsSchema drops blank and repeated tags', () => {
  expect(tagsSchema.parse([' api ', '', 'api', 'web'])).toEqual(['api', 'web']);
});
