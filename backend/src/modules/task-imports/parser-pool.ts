import { ApiError } from '@waypost/domain/errors';
import type { ImportPreview } from '@waypost/domain/task-import';
import { MINUTE_MS } from '@waypost/domain/time';
import { Piscina } from 'piscina';
import { createContentSizeError } from './file-errors';
import type { ParseInput, ParseResult } from './parsing/parse-file';

const MAX_QUEUE_SIZE = 8;
const RETRY_AFTER_SECONDS = 5;
/** Includes the wait for a thread, and its start. */
const PARSE_TIMEOUT_MS = MINUTE_MS;

// Threads start on first use, and do not keep the process alive while idle.
const workerPool = new Piscina<ParseInput, ParseResult>({
  filename: new URL('./parse-file.worker.js', import.meta.url).href,
  execArgv: [],
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 10 * MINUTE_MS,
  resourceLimits: { maxOldGenerationSizeMb: 256 },
});

function throwWorkerError(error: NodeJS.ErrnoException): never {
  const isOverLimit = error.name === 'AbortError' || error.code === 'ERR_WORKER_OUT_OF_MEMORY';
  throw isOverLimit ? createContentSizeError() : error;
}

/** Parses in a thread with limited time and memory: a small workbook can unpack to millions of cells. */
export async function parseFileInWorker(input: ParseInput): Promise<ImportPreview> {
  if (workerPool.queueSize >= MAX_QUEUE_SIZE) {
    throw new ApiError('rate_limited', `Import queue is at its limit of ${MAX_QUEUE_SIZE} requests`, {
      retryAfterSeconds: RETRY_AFTER_SECONDS,
    });
  }
  const result = await workerPool
    .run(input, { signal: AbortSignal.timeout(PARSE_TIMEOUT_MS) })
    .catch(throwWorkerError);
  if ('error' in result) throw new ApiError(result.error.code, result.error.message, result.error.details);
  return result.preview;
}
