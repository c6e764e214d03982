import { pipeline } from 'node:stream/promises';
import { SECOND_MS } from '@waypost/domain/time';
import type { Response } from 'express';

const STALL_TIMEOUT_MS = 30 * SECOND_MS;

/** A client that cancels its download, during or before the first byte, is no server error. */
function ignoreCancellation(error: unknown): void {
  const { code } = error as NodeJS.ErrnoException;
  if (code !== 'ERR_STREAM_PREMATURE_CLOSE' && code !== 'ERR_STREAM_UNABLE_TO_PIPE') throw error;
}

/** Sends `content` at the pace of the client, and stops reading it when the client disconnects or stalls. */
export async function sendStream(response: Response, content: AsyncIterable<Buffer | string>): Promise<void> {
  response.setTimeout(STALL_TIMEOUT_MS, () => response.destroy());
  await pipeline(content, response).catch(ignoreCancellation);
}
