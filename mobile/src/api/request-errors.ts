import { ApiError, errorBodySchema, type ErrorCode, type ErrorDetails } from '@waypost/domain/errors';

/** No response came from the backend: no network, a timeout, or a proxy or captive portal answered instead. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
  readonly code = 'connection_failed';
}

export type FailureCode = ErrorCode | 'connection_failed' | 'unexpected_error';

/** A failed request as plain data, which the store can hold. */
export interface RequestFailure {
  code: FailureCode;
  message: string;
  details?: ErrorDetails;
}

/** Accepts a thrown error, or a RequestFailure that RTK Query hands back. */
export function convertToFailure(error: unknown): RequestFailure {
  const errorBody = errorBodySchema.safeParse(error instanceof ApiError ? error.toJSON() : error);
  if (errorBody.success) return errorBody.data;
  const isConnectionError = error instanceof Object && 'code' in error && error.code === 'connection_failed';
  // RTK Query aborts the requests that are in flight when the session ends.
  const isAbortError = error instanceof Object && 'name' in error && error.name === 'AbortError';
  return isConnectionError || isAbortError
    ? { code: 'connection_failed', message: 'The backend did not respond' }
    : { code: 'unexpected_error', message: 'The error is not in the catalogue' };
}

export function getErrorCode(error: unknown): FailureCode {
  return convertToFailure(error).code;
}
