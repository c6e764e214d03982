import { idParamsSchema } from '@waypost/domain/primitives';
import {
  inviteUserRequestSchema,
  updateUserRequestSchema,
  userListResponseSchema,
  userResponseSchema,
} from '@waypost/domain/user';
import { runInTransaction } from '../../database/transaction';
import { defineRoute, type Route } from '../../http/route';
import { listTeamMembers } from './users.queries';
import { editUser, inviteUser, resendInvitation } from './users.service';

export const userRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/users',
    summary: "List the company's users",
    access: 'dispatcher',
    response: userListResponseSchema,
    handle: async (context) => ({ users: await listTeamMembers(context) }),
  }),
  defineRoute({
    method: 'post',
    path: '/users',
    summary: 'Invite a user by e-mail',
    rateLimit: 'invitation',
    access: 'admin',
    body: inviteUserRequestSchema,
    response: userResponseSchema,
    handle: (context, { body }) =>
      runInTransaction(context, async (transaction) => ({ user: await inviteUser(transaction, body) })),
  }),
  defineRoute({
    method: 'post',
    path: '/users/:id/invitation',
    summary: 'Send the invitation again to a user who has never signed in',
    rateLimit: 'repeatedInvitation',
    access: 'admin',
    params: idParamsSchema,
    handle: (context, { params }) => resendInvitation(context, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/users/:id',
    summary: 'Edit, deactivate or reactivate a user',
    rateLimit: 'invitation',
    access: 'admin',
    params: idParamsSchema,
    body: updateUserRequestSchema,
    response: userResponseSchema,
    handle: (context, { params, body }) =>
      runInTransaction(context, async (transaction) => ({
        user: await editUser(transaction, params.id, body),
      })),
  }),
];
