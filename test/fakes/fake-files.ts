import { createEmitter } from '@/platform/emitter';
import type { DocumentPickResult, FilePicker } from '@/platform/files/file-picker';
import type { FileSharing, SharedFile } from '@/platform/files/file-sharing';
import type { FileStore } from '@/platform/files/file-store';

export class FakeFileStore implements FileStore {
  readonly files = new Map<string, Uint8Array>();
  private readonly changes = createEmitter();
  readonly subscribe = this.changes.subscribe;

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    this.files.set(path, bytes);
    this.changes.emit();
  }

  async readFile(path: string): Promise<Uint8Array | null> {
    return this.files.get(path) ?? null;
  }

  async deleteFile(path: string): Promise<void> {
    this.files.delete(path);
    this.changes.emit();
  }

  async listFiles(directory: string): Promise<string[]> {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  getUri(path: string): string | null {
    return this.files.has(path) ? `file:///documents/${path}` : null;
  }
}

export class FakeFileSharing implements FileSharing {
  readonly sharedFiles: SharedFile[] = [];
  cleanupCount = 0;

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
  }

  async deleteTemporaryFiles(): Promise<void> {
    this.cleanupCount += 1;
  }
}

/** Picks `document` or `image`; null cancels. */
export class FakeFilePicker implements FilePicker {
  document: SharedFile | null = null;
  image: Uint8Array | null = null;

  async pickDocument(maxByteCount: number): Promise<DocumentPickResult> {
    if (this.document === null) return { status: 'cancelled' };
    const { name, bytes } = this.document;
    return bytes.length > maxByteCount
      ? { status: 'too-large', name, byteCount: bytes.length }
      : { status: 'picked', name, bytes };
  }

  async pickImage(): Promise<Uint8Array | null> {
    return this.image;
  }
}
