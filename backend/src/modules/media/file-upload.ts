import { MAX_FILE_SIZE_BYTES } from '@waypost/domain/limits';
import type { Request, Response } from 'express';
import type { StorageEngine } from 'multer';
import type { MediaStorage, TemporaryFile } from '../../adapters/media-storage';
import { receiveMultipartFile } from '../../http/multipart';

function convertToTemporaryFile({ path, size }: Express.Multer.File): TemporaryFile {
  return { path, sizeBytes: size };
}

function createStorageEngine(mediaStorage: MediaStorage): StorageEngine {
  return {
    _handleFile(_request, file, callback) {
      mediaStorage
        .writeTemporaryFile(file.stream)
        .then(({ path, sizeBytes }) => callback(null, { path, size: sizeBytes }), callback);
    },
    _removeFile(_request, file, callback) {
      mediaStorage.deleteTemporaryFile(convertToTemporaryFile(file)).then(() => callback(null), callback);
    },
  };
}

/** Streams the request's file to a temporary file, which the caller commits or deletes. */
export async function receiveMediaFile(
  mediaStorage: MediaStorage,
  request: Request,
  response: Response,
): Promise<TemporaryFile> {
  const file = await receiveMultipartFile(request, response, {
    storage: createStorageEngine(mediaStorage),
    maxSizeBytes: MAX_FILE_SIZE_BYTES,
  });
  return convertToTemporaryFile(file);
}
