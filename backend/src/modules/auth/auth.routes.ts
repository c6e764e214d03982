import {
  accountSchema,
  codeRequestSchema,
  signOutRequestSchema,
  verifyRequestSchema,
  verifyResponseSchema,
} from '@waypost/domain/auth';
import { runInTransaction } from '../../database/transaction';
import { definePublicRoute, defineRoute, type Route } from '../../http/route';
import { endSession } from './session.service';
import { requestSignInCode, verifySignInCode } from './sign-in.service';

export const authRoutes: Route[] = [
  definePublicRoute({
    method: 'post',
    path: '/auth/code',
    summary: 'E-mail a one-time sign-in code',
    rateLimit: 'signIn',
    body: codeRequestSchema,
    handle: (context, { body }) => requestSignInCode(context, body.email),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a session token',
    rateLimit: 'signIn',
    body: verifyRequestSchema,
    response: verifyResponseSchema,
    handle: (context, { body }) => verifySignInCode(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End the session and the shift',
    access: 'session',
    body: signOutRequestSchema,
    handle: (context, { body }) =>
      runInTransaction(context, (transaction) => endSession(transaction, body?.at)),
  }),
  defineRoute({
    method: 'get',
    path: '/me',
    summary: 'Read the signed-in user and company',
    access: 'member',
    response: accountSchema,
    handle: ({ user, company }) => Promise.resolve({ user, company }),
  }),
];
