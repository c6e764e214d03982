import { formatCount } from '../format/text';
import { convertToFailure, type FailureCode } from './request-errors';

const SERVER_FAILURE_MESSAGE = 'Something went wrong on our side. Try again in a moment.';
export const THREAD_CLOSED_MESSAGE = 'This chat is closed: they are no longer a field employee.';

const MESSAGES: Record<FailureCode, string> = {
  connection_failed: "Can't reach Waypost. Check your connection and try again.",
  unexpected_error: 'Something went wrong. Try again.',
  internal_error: SERVER_FAILURE_MESSAGE,
  service_unavailable: SERVER_FAILURE_MESSAGE,
  validation_failed: 'Some of the details were not accepted. Check them and try again.',
  session_invalid: 'Your session has ended. Sign in again.',
  user_deactivated: 'Your account has been deactivated.',
  sign_in_code_invalid: 'That code is wrong or has expired.',
  subscription_inactive: "Your company's subscription is not active.",
  role_forbidden: "Your role doesn't allow this. Ask your admin.",
  not_found: 'This is no longer available.',
  version_conflict: 'Someone else has just changed this task. Check it and try again.',
  already_reviewed: 'Another dispatcher has already reviewed this check-in.',
  email_in_use: 'Someone already uses this e-mail address.',
  already_applied: 'This was already received, so you can discard this copy.',
  payload_too_large: 'This is too large to send.',
  transition_invalid: "The task's current status doesn't allow this.",
  form_incomplete: 'Fill in the required form fields first.',
  last_admin_required: 'Your company needs at least one admin. Make someone else an admin first.',
  thread_closed: THREAD_CLOSED_MESSAGE,
  rate_limited: 'Too many attempts.',
  email_locked: 'Too many wrong codes.',
};

/** Turns any error into a sentence for the user. The server's own message is never shown. */
export function describeError(error: unknown): string {
  const { code, details } = convertToFailure(error);
  if (details?.retryAfterSeconds === undefined) return MESSAGES[code];
  return `${MESSAGES[code]} Try again in ${formatCount(Math.ceil(details.retryAfterSeconds / 60), 'minute')}.`;
}
