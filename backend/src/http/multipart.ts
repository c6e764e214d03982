import { promisify } from 'node:util';
import { ApiError, createValidationError } from '@waypost/domain/errors';
import { MEDIA_FIELD_NAME } from '@waypost/domain/media';
import type { Request, Response } from 'express';
import multer, { type StorageEngine } from 'multer';

function createMalformedBodyError(): ApiError {
  return createValidationError(
    MEDIA_FIELD_NAME,
    'must be the only file of a complete multipart/form-data body',
  );
}

function convertUploadError(error: unknown, maxSizeBytes: number): Error {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError('payload_too_large', `${MEDIA_FIELD_NAME} must be at most ${maxSizeBytes} bytes`);
  }
  // A failed system call is a server error. Every other error comes from parsing the body.
  return error instanceof Error && 'syscall' in error ? error : createMalformedBodyError();
}

/** Writes the only file of a multipart/form-data request to `storage`. */
export async function receiveMultipartFile(
  request: Request,
  response: Response,
  { storage, maxSizeBytes }: { storage: StorageEngine; maxSizeBytes: number },
): Promise<Express.Multer.File> {
  const upload = multer({
    storage,
    limits: { fileSize: maxSizeBytes, files: 1, fields: 10, fieldSize: 1024 },
  });
  try {
    await promisify(upload.single(MEDIA_FIELD_NAME))(request, response);
  } catch (error) {
    throw convertUploadError(error, maxSizeBytes);
  }
  if (!request.file) throw createMalformedBodyError();
  return request.file;
}
