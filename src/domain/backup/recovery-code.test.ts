import { formatRecoveryCode, parseRecoveryCode } from './recovery-code';

const CODE_BYTES = Uint8Array.from({ length: 16 }, (_, index) => index * 0x11);

test('formats 16 bytes as eight groups of four digits', () => {
  expect(formatRecoveryCode(CODE_BYTES)).toBe('0011-2233-4455-6677-8899-AABB-CCDD-EEFF');
});

test.each([
  ['the displayed form', '0011-2233-4455-6677-8899-AABB-CCDD-EEFF'],
  ['lower case without separators', '00112233445566778899aabbccddeeff'],
  ['spaces and line breaks', ' 0011 2233\t4455 6677\r\n8899\u00a0AABB CCDD EEFF\n'],
  ['typographic dashes', '0011–2233—4455‑6677−8899\u200bAABB--CCDD-EEFF'],
  ['letters that resemble digits', 'OoIl-2233-4455-6677-8899-AABB-CCDD-EEFF'],
])('parses %s', (_, text) => {
  expect(parseRecoveryCode(text)).toEqual(CODE_BYTES);
});

test.each([
  [' - ', 'Enter the recovery code.'],
  ['0011-2233', 'A recovery code has 32 characters, and this has 8.'],
  ['0'.repeat(33), 'A recovery code has 32 characters, and this has 33.'],
  [`${'0'.repeat(31)}G`, 'A recovery code has only digits and the letters A to F.'],
])('rejects %j', (text, message) => {
  expect(() => parseRecoveryCode(text)).toThrow(message);
});
