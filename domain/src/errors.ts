import { z } from 'zod';

const HTTP_STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  session_invalid: 401,
  user_deactivated: 401,
  sign_in_code_invalid: 401,
  subscription_inactive: 403,
  role_forbidden: 403,
  not_found: 404,
  version_conflict: 409,
  already_reviewed: 409,
  email_in_use: 409,
  already_applied: 410,
  payload_too_large: 413,
  transition_invalid: 422,
  form_incomplete: 422,
  last_admin_required: 422,
  thread_closed: 422,
  rate_limited: 429,
  email_locked: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** The errors that end a session: the backend closes its socket, and the app signs out. */
const SESSION_ERROR_CODES = [
  'session_invalid',
  'user_deactivated',
  'subscription_inactive',
] satisfies ErrorCode[];
export type SessionErrorCode = (typeof SESSION_ERROR_CODES)[number];

export function isSessionErrorCode(code: string): code is SessionErrorCode {
  return SESSION_ERROR_CODES.some((sessionErrorCode) => sessionErrorCode === code);
}

const validationIssueSchema = z.object({ path: z.string(), message: z.string() });
export type ValidationIssue = z.infer<typeof validationIssueSchema>;

const errorDetailsSchema = z.object({
  issues: z.array(validationIssueSchema).optional(),
  currentVersion: z.int().optional(),
  missingFieldKeys: z.array(z.string()).optional(),
  retryAfterSeconds: z.int().optional(),
});
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
  message: z.string(),
  details: errorDetailsSchema.optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

export const errorResponseSchema = z.object({ error: errorBodySchema });

/** An error of the catalogue. The server throws it, and the app rebuilds it from the response. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly details: ErrorDetails | undefined;

  constructor(code: ErrorCode, message: string, details?: ErrorDetails) {
    super(message);
    this.code = code;
    this.details = details;
  }

  get httpStatus(): number {
    return HTTP_STATUS_BY_ERROR_CODE[this.code];
  }

  toJSON(): ErrorBody {
    return { code: this.code, message: this.message, details: this.details };
  }
}

export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError('not_found', `${resourceName} ${id} was not found`);
}

/** `message` continues the sentence that `path` starts: "mediaIds" + "must be uploaded". */
export function createValidationError(path: string, message: string): ApiError {
  return new ApiError('validation_failed', `${path} ${message}`, { issues: [{ path, message }] });
}
