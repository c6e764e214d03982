import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
  type VerifyRequest,
  type VerifyResponse,
} from '@waypost/domain/auth';
import { ApiError } from '@waypost/domain/errors';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@waypost/domain/time';
import type { MailMessage } from '../../adapters/mailer';
import type { ServerContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { logError } from '../../logger';
import { findActiveUserByEmail } from '../users/users.queries';
import { createSession } from './session.service';
import { lockSignInState, updateSignInState, type SignInState } from './sign-in.queries';

const MAX_FAILED_ATTEMPT_COUNT = 5;
const LOCKOUT_DURATION_MS = 15 * MINUTE_MS;
const MAX_CODES_PER_WINDOW = 5;
const CODE_WINDOW_MS = 15 * MINUTE_MS;

function hashSignInCode({ config }: ServerContext, email: string, code: string): Buffer {
  return createHmac('sha256', config.authSecret).update(`${email}:${code}`).digest();
}

function countSecondsUntil(deadline: string, now: string): number {
  return Math.ceil((Date.parse(deadline) - Date.parse(now)) / SECOND_MS);
}

function assertNotLocked({ lockedUntil }: SignInState, now: string): void {
  if (lockedUntil !== null && lockedUntil > now) {
    throw new ApiError('email_locked', `email is locked after ${MAX_FAILED_ATTEMPT_COUNT} wrong codes`, {
      retryAfterSeconds: countSecondsUntil(lockedUntil, now),
    });
  }
}

/** Appends `now` to the requests of the sliding window, or throws when the window is full. */
function appendCodeRequestTime({ codeRequestTimes }: SignInState, now: string): string[] {
  const recentTimes = codeRequestTimes.filter((time) => addMilliseconds(time, CODE_WINDOW_MS) > now);
  const [oldestTime] = recentTimes;
  if (oldestTime && recentTimes.length >= MAX_CODES_PER_WINDOW) {
    throw new ApiError(
      'rate_limited',
      `email has reached the limit of ${MAX_CODES_PER_WINDOW} code requests`,
      {
        retryAfterSeconds: countSecondsUntil(addMilliseconds(oldestTime, CODE_WINDOW_MS), now),
      },
    );
  }
  return [...recentTimes, now];
}

function recordFailedAttempt(state: SignInState, now: string): SignInState {
  const failedAttemptCount = state.failedAttemptCount + 1;
  if (failedAttemptCount < MAX_FAILED_ATTEMPT_COUNT) return { ...state, failedAttemptCount };
  return {
    ...state,
    codeHash: null,
    failedAttemptCount: 0,
    lockedUntil: addMilliseconds(now, LOCKOUT_DURATION_MS),
  };
}

function isCodeValid({ codeHash, codeExpiresAt }: SignInState, submittedHash: Buffer, now: string): boolean {
  return (
    codeHash !== null &&
    codeExpiresAt !== null &&
    now < codeExpiresAt &&
    timingSafeEqual(codeHash, submittedHash)
  );
}

function buildCodeMail(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: 'Your Waypost sign-in code',
    text: [
      `Your Waypost sign-in code is ${code}`,
      `It works once, for ${SIGN_IN_CODE_TTL_MINUTES} minutes. If you did not ask for it, you can ignore this e-mail.`,
    ].join('\n\n'),
  };
}

export async function requestSignInCode(context: ServerContext, email: string): Promise<void> {
  const now = context.clock.getNow().toISOString();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');

  const user = await runInTransaction(context, async ({ database }) => {
    const state = await lockSignInState(database, email, now);
    assertNotLocked(state, now);
    await updateSignInState(database, {
      ...state,
      codeHash: hashSignInCode(context, email, code),
      codeExpiresAt: addMilliseconds(now, SIGN_IN_CODE_TTL_MINUTES * MINUTE_MS),
      codeRequestTimes: appendCodeRequestTime(state, now),
    });
    return findActiveUserByEmail(database, email);
  });
  if (!user) return;

  // Not awaited, because the SMTP latency would reveal that the address is known.
  // Not a job, because a job would store the code in plain text.
  context.mailer.sendMail(buildCodeMail(email, code)).catch((error: unknown) => {
    logError(context.logger, `Sending the sign-in code of user ${user.id} failed`, error);
  });
}

export async function verifySignInCode(
  context: ServerContext,
  { email, code }: VerifyRequest,
): Promise<VerifyResponse> {
  const now = context.clock.getNow().toISOString();

  // A wrong code returns null instead of throwing, so that its failed attempt is committed.
  const session = await runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    const state = await lockSignInState(database, email, now);
    assertNotLocked(state, now);

    const user = await findActiveUserByEmail(database, email);
    if (!isCodeValid(state, hashSignInCode(context, email, code), now) || !user) {
      await updateSignInState(database, recordFailedAttempt(state, now));
      return null;
    }
    await updateSignInState(database, { ...state, codeHash: null, failedAttemptCount: 0 });
    return createSession(transaction, user.id);
  });

  if (!session) throw new ApiError('sign_in_code_invalid', 'code is wrong, expired or already used');
  return session;
}
