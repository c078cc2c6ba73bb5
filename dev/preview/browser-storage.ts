import { base64 } from '@scure/base';

import { createEmitter } from '@/platform/emitter';
import type { FileStore } from '@/platform/files/file-store';
import type { KeyStore } from '@/platform/key-store/key-store';
import type { Preferences } from '@/platform/storage/key-value-storage';

/** One namespace of localStorage, so clearing one stand-in leaves the others intact. */
function openNamespace(name: string) {
  const prefix = `${name}:`;
  const listKeys = () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));
  const removeItem = (key: string) => localStorage.removeItem(prefix + key);
  return {
    listKeys,
    removeItem,
    getItem: (key: string) => localStorage.getItem(prefix + key),
    setItem: (key: string, value: string) => localStorage.setItem(prefix + key, value),
    clear: () => listKeys().forEach(removeItem),
  };
}

export function createBrowserStorage(name: string): Preferences {
  const items = openNamespace(name);
  return {
    getItem: async (key) => items.getItem(key),
    setItem: async (key, value) => items.setItem(key, value),
    removeItem: async (key) => items.removeItem(key),
    clear: async () => items.clear(),
  };
}

export class BrowserKeyStore implements KeyStore {
  /** Hides the stored keys, as on a device that they have not reached. */
  areKeysMissing = false;
  private readonly items;

  constructor(name: string) {
    this.items = openNamespace(name);
  }

  async listKeys() {
    if (this.areKeysMissing) return [];
    return this.items
      .listKeys()
      .sort()
      .map((keyId) => ({ keyId, bytes: base64.decode(this.items.getItem(keyId) ?? '') }));
  }

  async saveKey({ keyId, bytes }: { keyId: string; bytes: Uint8Array }) {
    this.items.setItem(keyId, base64.encode(bytes));
  }

  async deleteAllKeys() {
    this.items.clear();
  }
}

export function createBrowserFileStore(): FileStore {
  const files = openNamespace('files');
  const changes = createEmitter();
  return {
    async writeFile(path, bytes) {
      files.setItem(path, base64.encode(bytes));
      changes.emit();
    },
    async readFile(path) {
      const content = files.getItem(path);
      return content === null ? null : base64.decode(content);
    },
    async deleteFile(path) {
      files.removeItem(path);
      changes.emit();
    },
    listFiles: async (directory) =>
      files.listKeys().filter((path) => path.startsWith(`${directory}/`)),
    getUri(path) {
      const content = files.getItem(path);
      return content === null ? null : `data:image/png;base64,${content}`;
    },
    subscribe: changes.subscribe,
  };
}
