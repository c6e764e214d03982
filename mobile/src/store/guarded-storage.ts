import { Mutex } from 'async-mutex';
import type { Storage } from 'redux-persist';
import type { KeyValueStorage } from '../services/services';

/** Android writes a value of more than about 2 MB, but cannot read it back. */
const MAX_VALUE_BYTES = 1_900_000;

export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/**
 * The storage of redux-persist, which by itself overwrites a key that it failed to read and ignores
 * failed writes. Here writes wait for `allowWrites`, and a failed write is repeated by `flushWrites`.
 */
export class GuardedStorage implements Storage {
  private readonly storage: KeyValueStorage;
  private readonly unwrittenValues = new Map<string, string>();
  private readonly writeMutex = new Mutex();
  private isWritable = false;

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  getItem(key: string): Promise<string | null> {
    return this.storage.getItem(key);
  }

  setItem(key: string, value: string): Promise<void> {
    this.unwrittenValues.set(key, value);
    return this.isWritable ? this.flushWrites() : Promise.resolve();
  }

  removeItem(key: string): Promise<void> {
    return this.storage.removeItem(key);
  }

  allowWrites(): void {
    this.isWritable = true;
  }

  /** Resolves once the write in progress, if any, has finished. */
  blockWrites(): Promise<void> {
    this.isWritable = false;
    return this.writeMutex.waitForUnlock();
  }

  /** Resolves only when every value set so far is on disk. */
  flushWrites(): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      if (!this.isWritable) throw new Error('Storage is not writable: the session has ended');
      const results = await Promise.allSettled(
        [...this.unwrittenValues].map(([key, value]) => this.writeValue(key, value)),
      );
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) throw failure.reason;
    });
  }

  private async writeValue(key: string, value: string): Promise<void> {
    const byteCount = countBytes(value);
    if (byteCount > MAX_VALUE_BYTES)
      throw new Error(
        `The value of ${key} must have at most ${MAX_VALUE_BYTES} bytes, received ${byteCount}`,
      );
    await this.storage.setItem(key, value);
    if (this.unwrittenValues.get(key) === value) this.unwrittenValues.delete(key);
  }
}
