import { FakeFilePicker } from '../../../test/fakes/fake-files';
import { MAX_DOTENV_BYTE_COUNT, parseDotenvSource, pickDotenvText } from './read-dotenv-source';

function pickBytes(bytes: Uint8Array) {
  const filePicker = new FakeFilePicker();
  filePicker.document = { name: '.env', bytes };
  return pickDotenvText(filePicker);
}

test('decodes a UTF-8 file and drops its byte order mark', async () => {
  expect(await pickBytes(Buffer.from('\uFEFFNAME=Café'))).toBe('NAME=Café');
});

test.each(['utf16le', 'latin1'] as const)('refuses a file in %s', async (encoding) => {
  await expect(pickBytes(Buffer.from('\uFEFFNAME=Café', encoding))).rejects.toThrow('isn’t UTF-8');
});

test('refuses a file above 1 MB', async () => {
  await expect(pickBytes(new Uint8Array(MAX_DOTENV_BYTE_COUNT + 1))).rejects.toThrow('1 MB');
});

test('measures pasted text in bytes', () => {
  expect(() => parseDotenvSource(`A=${'é'.repeat(MAX_DOTENV_BYTE_COUNT / 2)}`)).toThrow('1 MB');
});

test('refuses text without an assignment', () => {
  expect(() => parseDotenvSource('# only a comment\nand words')).toThrow('No variables found');
});
