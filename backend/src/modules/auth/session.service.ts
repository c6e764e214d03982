import { createHash, randomBytes } from 'node:crypto';
import type { VerifyResponse } from '@waypost/domain/auth';
import { ApiError } from '@waypost/domain/errors';
import { DAY_MS, MINUTE_MS } from '@waypost/domain/time';
import type { ServerContext, SessionContext } from '../../context';
import { publishEvents } from '../../realtime/server-events';
import { changeShift } from '../tracking/shifts.service';
import { deleteSession, findSessionByTokenHash, insertSession, recordSessionUse } from './session.queries';

export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
const SESSION_USE_RESOLUTION_MS = 5 * MINUTE_MS;
const TOKEN_SIZE_BYTES = 32;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export async function createSession(context: ServerContext, userId: string): Promise<VerifyResponse> {
  const now = context.clock.getNow().toISOString();
  const token = randomBytes(TOKEN_SIZE_BYTES).toString('base64url');
  const sessionId = await insertSession(context.database, userId, hashToken(token), now);
  await recordSessionUse(context.database, sessionId, now);
  const { user, company } = await loadSession(context, token);
  return { token, user, company };
}

/** Resolves `token` without checking the user or the subscription. */
export async function loadSession(context: ServerContext, token: string): Promise<SessionContext> {
  const now = context.clock.getNow().toISOString();
  const session = await findSessionByTokenHash(context.database, hashToken(token));
  if (!session) throw new ApiError('session_invalid', 'Session token is unknown');

  const { sessionId, user, company, lastUsedAt } = session;
  const idleTimeMs = Date.parse(now) - Date.parse(lastUsedAt);
  if (idleTimeMs > SESSION_IDLE_TIMEOUT_MS) throw new ApiError('session_invalid', 'Session has expired');
  if (idleTimeMs > SESSION_USE_RESOLUTION_MS) await recordSessionUse(context.database, sessionId, now);
  return { ...context, sessionId, user, company, now };
}

export async function authenticateToken(context: ServerContext, token: string): Promise<SessionContext> {
  const sessionContext = await loadSession(context, token);
  const { user, company } = sessionContext;
  if (!user.active) throw new ApiError('user_deactivated', `User ${user.id} is deactivated`);
  if (!company.subscriptionActive) {
    throw new ApiError('subscription_inactive', `Company ${company.id} has no active subscription`);
  }
  return sessionContext;
}

/** Also ends the shift at `at`, unless the open shift started after that time. */
export async function endSession(transaction: SessionContext, at = transaction.now): Promise<void> {
  const { database, sessionId, user, company } = transaction;
  await deleteSession(database, sessionId);
  const hasLaterShift = user.shiftStartedAt !== null && user.shiftStartedAt > at;
  if (!hasLaterShift) await changeShift(transaction, { shiftOn: false, at });
  await publishEvents(database, [{ type: 'session_ended', companyId: company.id, sessionId }]);
}
