import type { Unsubscribe } from '../unsubscribe';

/** The app's private documents. Paths are relative, since iOS moves the container on update. */
export interface FileStore {
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null when the file does not exist. */
  readFile(path: string): Promise<Uint8Array | null>;
  deleteFile(path: string): Promise<void>;
  /** Lists the relative paths of the files in `directory`. */
  listFiles(directory: string): Promise<string[]>;
  /** Returns a URI for an image view, or null when the file does not exist. */
  getUri(path: string): string | null;
  /** Reports each write and deletion. */
  subscribe(listener: () => void): Unsubscribe;
}
