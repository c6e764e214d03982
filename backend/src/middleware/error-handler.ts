import { ApiError } from '@waypost/domain/errors';
import { MAX_JSON_BODY_BYTES } from '@waypost/domain/limits';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'winston';
import { logError } from '../logger';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  // Express and its body parser mark malformed requests with a 4xx `status`.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) {
    return new ApiError('payload_too_large', `Request body must be at most ${MAX_JSON_BODY_BYTES} bytes`);
  }
  if (status >= 400 && status < 500) {
    return new ApiError('validation_failed', 'Request must have a well-formed URL and a UTF-8 JSON body');
  }
  return new ApiError('internal_error', 'Unexpected server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const apiError = convertToApiError(error);
    // request.path excludes the query string, which can hold coordinates and addresses.
    if (apiError.httpStatus >= 500) logError(logger, `${request.method} ${request.path} failed`, error);

    if (response.headersSent) {
      response.destroy();
      return;
    }
    const retryAfterSeconds = apiError.details?.retryAfterSeconds;
    if (retryAfterSeconds !== undefined) response.setHeader('Retry-After', retryAfterSeconds);
    response.status(apiError.httpStatus).type('json').json({ error: apiError });
  };
}
