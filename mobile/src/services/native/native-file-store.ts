import { MEDIA_FIELD_NAME } from '@waypost/domain/media';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { FileKey, FileStore } from '../file-store';
import { getSharingDirectory } from './native-file-sharer';

function getUserDirectory(ownerId: string): Directory {
  return new Directory(Paths.document, 'media', ownerId);
}

function getFile({ id, ownerId }: FileKey): File {
  return new File(getUserDirectory(ownerId), id);
}

function deleteIfExists(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
  return Promise.resolve();
}

export const nativeFileStore: FileStore = {
  async saveFile(key, sourceUri) {
    getUserDirectory(key.ownerId).create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(getFile(key));
  },

  findFileUri(key) {
    const file = getFile(key);
    return Promise.resolve(file.exists ? file.uri : null);
  },

  listFileIds(ownerId) {
    const directory = getUserDirectory(ownerId);
    return Promise.resolve(directory.exists ? directory.list().map((file) => file.name) : []);
  },

  deleteFile: (key) => deleteIfExists(getFile(key)),

  async deleteAllFiles(ownerId) {
    await deleteIfExists(getUserDirectory(ownerId));
    await deleteIfExists(getSharingDirectory());
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },

  createUploadBody({ uri, fileName, mime }) {
    const body = new FormData();
    // React Native's XMLHttpRequest streams such a part from disk. Android requires its type.
    body.append(MEDIA_FIELD_NAME, { uri, name: fileName, type: mime } as unknown as Blob);
    return Promise.resolve(body);
  },
};
