import { createDeviceFileStore } from './device-file-store';

const fileStore = createDeviceFileStore();

test('reads back a file written to a new directory', async () => {
  await fileStore.writeFile('first/a.png', new Uint8Array([1, 2]));
  expect(await fileStore.readFile('first/a.png')).toEqual(Uint8Array.of(1, 2));
});

test('lists files by relative path', async () => {
  await fileStore.writeFile('second/a.png', new Uint8Array([1]));
  expect(await fileStore.listFiles('second')).toEqual(['second/a.png']);
});

test('lists nothing in a missing directory', async () => {
  expect(await fileStore.listFiles('missing')).toEqual([]);
});

test('has no URI for a deleted file', async () => {
  await fileStore.writeFile('third/a.png', new Uint8Array([1]));
  await fileStore.deleteFile('third/a.png');
  expect(fileStore.getUri('third/a.png')).toBeNull();
});
