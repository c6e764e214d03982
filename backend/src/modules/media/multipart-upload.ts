import { promisify } from 'node:util';
import { ApiError, createValidationError } from '@waypost/domain/errors';
import { MAX_FILE_SIZE_BYTES } from '@waypost/domain/limits';
import { MEDIA_FIELD_NAME } from '@waypost/domain/media';
import type { Request, Response } from 'express';
import multer, { type StorageEngine } from 'multer';
import type { MediaStorage, TemporaryFile } from '../../adapters/media-storage';

const MULTIPART_LIMITS = { fileSize: MAX_FILE_SIZE_BYTES, files: 1, fields: 10, fieldSize: 1024 };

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

function createMalformedBodyError(): ApiError {
  return createValidationError(
    MEDIA_FIELD_NAME,
    'must be the only file of a complete multipart/form-data body',
  );
}

function throwUploadError(error: unknown): never {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    throw new ApiError(
      'payload_too_large',
      `${MEDIA_FIELD_NAME} must be at most ${MAX_FILE_SIZE_BYTES} bytes`,
    );
  }
  // A failed system call is the server's fault. Every other error comes from parsing the body.
  throw error instanceof Error && 'syscall' in error ? error : createMalformedBodyError();
}

/** Streams the request's file to a temporary file, which the caller commits or deletes. */
export async function receiveMultipartFile(
  mediaStorage: MediaStorage,
  request: Request,
  response: Response,
): Promise<TemporaryFile> {
  const upload = multer({ storage: createStorageEngine(mediaStorage), limits: MULTIPART_LIMITS });
  await promisify(upload.single(MEDIA_FIELD_NAME))(request, response).catch(throwUploadError);
  if (!request.file) throw createMalformedBodyError();
  return convertToTemporaryFile(request.file);
}
