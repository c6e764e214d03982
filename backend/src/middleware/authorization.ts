import { ApiError } from '@waypost/domain/errors';
import type { User } from '@waypost/domain/user';
import type { Request, RequestHandler, Response } from 'express';
import type { ServerContext, SessionContext } from '../context';
import { authenticateToken, loadSession } from '../modules/auth/session.service';

/** `session` admits deactivated users and lapsed companies too; `member` admits both roles. */
export type SessionAccess = 'session' | 'member' | 'employee' | 'dispatcher' | 'admin';

function hasAccess(user: User, access: SessionAccess): boolean {
  if (access === 'admin') return user.isAdmin;
  return access === 'member' || access === user.role;
}

async function authorizeRequest(
  context: ServerContext,
  request: Request,
  access: SessionAccess,
): Promise<SessionContext> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('session_invalid', 'Authorization header must be "Bearer TOKEN"');
  if (access === 'session') return loadSession(context, token);

  const sessionContext = await authenticateToken(context, token);
  if (!hasAccess(sessionContext.user, access)) {
    throw new ApiError('role_forbidden', `Route requires ${access} access`);
  }
  return sessionContext;
}

/** Checks the session, then `access`, and keeps the session for getSessionContext. */
export function requireAccess(context: ServerContext, access: SessionAccess): RequestHandler {
  return async (request, response, next) => {
    response.locals.sessionContext = await authorizeRequest(context, request, access);
    next();
  };
}

export function getSessionContext(response: Response): SessionContext {
  return response.locals.sessionContext as SessionContext;
}
