import { MAX_IMPORT_SIZE_BYTES } from '@waypost/domain/limits';
import type { Request, Response } from 'express';
import multer from 'multer';
import { receiveMultipartFile } from '../../http/multipart';

/** Reads the request's file into memory, so that a preview leaves nothing on disk. */
export async function receiveImportFile(request: Request, response: Response): Promise<Buffer> {
  const file = await receiveMultipartFile(request, response, {
    storage: multer.memoryStorage(),
    maxSizeBytes: MAX_IMPORT_SIZE_BYTES,
  });
  return file.buffer;
}
