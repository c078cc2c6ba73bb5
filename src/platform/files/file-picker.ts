export type DocumentPickResult =
  | { status: 'picked'; name: string; bytes: Uint8Array }
  | { status: 'too-large'; name: string; byteCount: number }
  | { status: 'cancelled' };

export interface FilePicker {
  /** A file above `maxByteCount` is not read. No copy of the file stays in the cache. */
  pickDocument(maxByteCount: number): Promise<DocumentPickResult>;
  /** Resolves to a PNG whose sides are at most `maxSidePixels`, or to null when cancelled. */
  pickImage(maxSidePixels: number): Promise<Uint8Array | null>;
}
