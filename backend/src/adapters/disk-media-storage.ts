import { randomUUID } from 'node:crypto';
import { createReadStream, mkdirSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { MediaStorage, StoredFile, TemporaryFile } from './media-storage';

async function syncToDisk(fileOrDirectoryPath: string): Promise<void> {
  const handle = await open(fileOrDirectoryPath);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export class DiskMediaStorage implements MediaStorage {
  /** Inside `directory`, because a rename is atomic only within one file system. */
  private readonly temporaryDirectory: string;

  constructor(private readonly directory: string) {
    this.temporaryDirectory = path.join(directory, 'tmp');
    mkdirSync(this.temporaryDirectory, { recursive: true });
  }

  async writeTemporaryFile(content: Readable): Promise<TemporaryFile> {
    const filePath = path.join(this.temporaryDirectory, `${Date.now()}-${randomUUID()}`);
    // Opened first, so that the file cannot appear after the removal below.
    const output = (await open(filePath, 'wx')).createWriteStream();
    try {
      await pipeline(content, output);
      return { path: filePath, sizeBytes: output.bytesWritten };
    } catch (error) {
      await rm(filePath);
      throw error;
    }
  }

  async commitTemporaryFile(file: TemporaryFile, storageKey: string): Promise<void> {
    const filePath = this.getPath(storageKey);
    await syncToDisk(file.path);
    await mkdir(path.dirname(filePath), { recursive: true });
    await rename(file.path, filePath);

    // The entry of a file or a new directory is durable only once its parent directory is synced.
    const segments = storageKey.split('/');
    const parentPaths = segments.map((_segment, index) => this.getPath(segments.slice(0, index).join('/')));
    await Promise.all(parentPaths.map(syncToDisk));
  }

  deleteTemporaryFile(file: TemporaryFile): Promise<void> {
    return rm(file.path, { force: true });
  }

  async deleteTemporaryFilesBefore(timestamp: string): Promise<void> {
    for (const fileName of await readdir(this.temporaryDirectory)) {
      const creationTimeMs = Number.parseInt(fileName, 10);
      if (creationTimeMs < Date.parse(timestamp)) {
        await rm(path.join(this.temporaryDirectory, fileName), { force: true });
      }
    }
  }

  async openFile(storageKey: string): Promise<StoredFile> {
    const filePath = this.getPath(storageKey);
    const { size } = await stat(filePath);
    return { stream: createReadStream(filePath), sizeBytes: size };
  }

  deleteFile(storageKey: string): Promise<void> {
    return rm(this.getPath(storageKey), { force: true });
  }

  private getPath(storageKey: string): string {
    return path.join(this.directory, storageKey);
  }
}
