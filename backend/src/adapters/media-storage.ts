import type { Readable } from 'node:stream';

/** A local file that no storage key refers to yet. */
export interface TemporaryFile {
  path: string;
  sizeBytes: number;
}

export interface StoredFile {
  stream: Readable;
  sizeBytes: number;
}

export interface MediaStorage {
  /** Leaves no file behind when `content` or the write fails. */
  writeTemporaryFile(content: Readable): Promise<TemporaryFile>;
  /** Moves the file to `storageKey` atomically, and resolves once it would survive a power loss. */
  commitTemporaryFile(file: TemporaryFile, storageKey: string): Promise<void>;
  /** Does nothing for a file that was committed. */
  deleteTemporaryFile(file: TemporaryFile): Promise<void>;
  /** Removes what a killed process left behind. */
  deleteTemporaryFilesBefore(timestamp: string): Promise<void>;
  openFile(storageKey: string): Promise<StoredFile>;
  /** Does nothing for a key without a file. */
  deleteFile(storageKey: string): Promise<void>;
}
