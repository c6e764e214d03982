import { promisify } from 'node:util';
import { ApiError, createValidationError } from '@waypost/domain/errors';
import { MAX_IMPORT_SIZE_BYTES } from '@waypost/domain/limits';
import { MEDIA_FIELD_NAME } from '@waypost/domain/media';
import type { Request, Response } from 'express';
import multer from 'multer';

const upload = multer({ limits: { fileSize: MAX_IMPORT_SIZE_BYTES, files: 1, fields: 10, fieldSize: 1024 } });
const readMultipartBody = promisify(upload.single(MEDIA_FIELD_NAME));

function throwUploadError(error?: unknown): never {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    throw new ApiError(
      'payload_too_large',
      `${MEDIA_FIELD_NAME} must be at most ${MAX_IMPORT_SIZE_BYTES} bytes`,
    );
  }
  throw createValidationError(
    MEDIA_FIELD_NAME,
    'must be the only file of a complete multipart/form-data body',
  );
}

/** Reads the request's file into memory, so that a preview leaves nothing on disk. */
export async function receiveImportFile(request: Request, response: Response): Promise<Buffer> {
  await readMultipartBody(request, response).catch(throwUploadError);
  return request.file?.buffer ?? throwUploadError();
}
