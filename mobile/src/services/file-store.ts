import type { Media } from '@waypost/domain/media';
import type { PickedFile } from './media-picker';

/** A photo or file on this phone. It holds no URI, because the app's directory moves with iOS updates. */
export type LocalMedia = Pick<Media, 'id' | 'ownerId' | 'kind' | 'mime' | 'sizeBytes' | 'fileName'>;

export type FileKey = Pick<LocalMedia, 'id' | 'ownerId'>;

/** Keeps each user's unsent photos and files where the OS does not purge them. */
export interface FileStore {
  /** Moves the file at `sourceUri` into the store. */
  saveFile(key: FileKey, sourceUri: string): Promise<void>;
  /** Resolves with null when the file is missing. */
  findFileUri(key: FileKey): Promise<string | null>;
  listFileIds(ownerId: string): Promise<string[]>;
  /** Does nothing when the file is missing. */
  deleteFile(key: FileKey): Promise<void>;
  /** Also deletes the cached photos and shared files that the user downloaded. */
  deleteAllFiles(ownerId: string): Promise<void>;
  /** Builds a multipart body with the file in the field MEDIA_FIELD_NAME. */
  createUploadBody(file: Pick<PickedFile, 'uri' | 'fileName' | 'mime'>): Promise<FormData>;
}
