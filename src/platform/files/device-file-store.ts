import { Directory, File, Paths } from 'expo-file-system';

import { createEmitter } from '../emitter';
import type { FileStore } from './file-store';

export function createDeviceFileStore(): FileStore {
  const changes = createEmitter();
  const getFile = (path: string) => new File(Paths.document, path);

  return {
    async writeFile(path, bytes) {
      const file = getFile(path);
      file.create({ intermediates: true, overwrite: true });
      await file.write(bytes);
      changes.emit();
    },
    async readFile(path) {
      const file = getFile(path);
      return file.exists ? file.bytes() : null;
    },
    async deleteFile(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
      changes.emit();
    },
    async listFiles(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath);
      return directory.exists ? directory.list().map(({ name }) => `${directoryPath}/${name}`) : [];
    },
    getUri(path) {
      const file = getFile(path);
      return file.exists ? file.uri : null;
    },
    subscribe: changes.subscribe,
  };
}
