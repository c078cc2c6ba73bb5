export interface SharedFile {
  name: string;
  bytes: Uint8Array;
}

export interface FileSharing {
  /** Writes a temporary file, opens the share sheet, and deletes the file afterwards. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes shared and picked files that an interrupted run left in the cache. */
  deleteTemporaryFiles(): Promise<void>;
}
