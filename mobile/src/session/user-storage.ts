import type { KeyValueStorage } from '../services/services';

/** A view of `storage` that holds only the keys of one user. */
export function createUserStorage(storage: KeyValueStorage, userId: string): KeyValueStorage {
  const prefix = `user:${userId}:`;
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}

export async function clearUserStorage(storage: KeyValueStorage, userId: string): Promise<void> {
  const userStorage = createUserStorage(storage, userId);
  const keys = await userStorage.getAllKeys();
  await Promise.all(keys.map(userStorage.removeItem));
}
