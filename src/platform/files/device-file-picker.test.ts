import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { createTestPresence } from '../../../test/create-test-presence';
import { createDeviceFilePicker } from './device-file-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));

const filePicker = createDeviceFilePicker(createTestPresence());

async function createPickedFile() {
  const file = new File(Paths.cache, 'picked');
  await file.write(new Uint8Array([1, 2, 3]));
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: '.env', size: 3, lastModified: 0 }],
  });
  return file;
}

test('reads a picked document', async () => {
  await createPickedFile();
  expect(await filePicker.pickDocument(3)).toEqual({
    status: 'picked',
    name: '.env',
    bytes: Uint8Array.of(1, 2, 3),
  });
});

test('refuses a document above maxByteCount', async () => {
  await createPickedFile();
  expect(await filePicker.pickDocument(2)).toEqual({
    status: 'too-large',
    name: '.env',
    byteCount: 3,
  });
});

test("deletes iOS's copy of the document and never Android's original", async () => {
  const file = await createPickedFile();
  await filePicker.pickDocument(3);
  expect(file.exists).toBe(Platform.OS === 'android');
});

test('reports a cancelled document picker', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await filePicker.pickDocument(3)).toEqual({ status: 'cancelled' });
});

test('downscales a picked image to maxSidePixels', async () => {
  const { uri } = await createPickedFile();
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///photo.heic', width: 4032, height: 3024 }],
  });
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue({
    renderAsync: async () => ({ saveAsync: async () => ({ uri }) }),
  });
  await filePicker.pickImage(256);
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///photo.heic', {
    maxWidth: 256,
    maxHeight: 256,
  });
});

test('reports a cancelled image picker', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await filePicker.pickImage(256)).toBeNull();
});
