import { checkInListQuerySchema, checkInRequestSchema, reviewRequestSchema } from '@waypost/domain/check-in';
import { idParamsSchema } from '@waypost/domain/primitives';
import { checkInListResponseSchema, checkInResponseSchema } from '@waypost/domain/task-responses';
import { defineRoute, type Route } from '../../http/route';
import { runIdempotently } from '../../middleware/idempotency';
import { createCheckIn, listCheckInsWithTasks, reviewCheckIn } from './check-ins.service';

export const checkInRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/tasks/:id/check-ins',
    summary: 'Check in at the site of an accepted task',
    access: 'employee',
    params: idParamsSchema,
    body: checkInRequestSchema,
    response: checkInResponseSchema,
    handle: (context, { params, body }) =>
      runIdempotently(context, body.clientId, (transaction) => createCheckIn(transaction, params.id, body)),
  }),
  defineRoute({
    method: 'get',
    path: '/check-ins',
    summary: 'List the oldest check-ins in a state, with their tasks',
    access: 'dispatcher',
    query: checkInListQuerySchema,
    response: checkInListResponseSchema,
    handle: (context, { query }) => listCheckInsWithTasks(context, query.state),
  }),
  defineRoute({
    method: 'post',
    path: '/check-ins/:id/review',
    summary: 'Confirm or reject a pending check-in',
    access: 'dispatcher',
    params: idParamsSchema,
    body: reviewRequestSchema,
    response: checkInResponseSchema,
    handle: (context, { params, body }) =>
      runIdempotently(context, body.clientId, (transaction) => reviewCheckIn(transaction, params.id, body)),
  }),
];
