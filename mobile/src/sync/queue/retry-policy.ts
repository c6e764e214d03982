import { ApiError } from '@waypost/domain/errors';
import { MINUTE_MS, SECOND_MS } from '@waypost/domain/time';
import type { Refusal } from '../../store/queue/mutation';
import { FileMissingError } from './upload-media';

const MAX_RETRY_COUNT = 3;
const FIRST_RETRY_DELAY_MS = SECOND_MS;
/** Reconnecting resumes the queue at once. This delay only covers a device that reports offline wrongly. */
const OFFLINE_RETRY_DELAY_MS = MINUTE_MS;

type ClassifiedFailure =
  { type: 'retry'; delayMs: number; usedRetryCount: number } | { type: 'failed' } | Refusal;

function isPermanent({ httpStatus }: ApiError): boolean {
  return httpStatus < 500 && httpStatus !== 429;
}

/** Decides what follows a request that failed with `error`. */
export function classifyFailure(
  error: unknown,
  usedRetryCount: number,
  isOnline: boolean,
): ClassifiedFailure {
  if (error instanceof FileMissingError) return { type: 'refused', code: 'file_missing' };
  if (error instanceof ApiError && isPermanent(error)) return { type: 'refused', code: error.code };
  if (!isOnline) return { type: 'retry', delayMs: OFFLINE_RETRY_DELAY_MS, usedRetryCount };
  if (usedRetryCount >= MAX_RETRY_COUNT) return { type: 'failed' };

  const backoffMs = FIRST_RETRY_DELAY_MS * 2 ** usedRetryCount * (0.5 + Math.random());
  const retryAfterSeconds = error instanceof ApiError ? (error.details?.retryAfterSeconds ?? 0) : 0;
  return {
    type: 'retry',
    delayMs: retryAfterSeconds * SECOND_MS + backoffMs,
    usedRetryCount: usedRetryCount + 1,
  };
}
