import { idParamsSchema } from '@waypost/domain/primitives';
import { addMilliseconds } from '@waypost/domain/time';
import {
  fixBatchRequestSchema,
  fixBatchResponseSchema,
  MAX_SUGGESTION_POSITION_AGE_MS,
  shiftChangeSchema,
  suggestAssignees,
  suggestionQuerySchema,
  suggestionsResponseSchema,
  trackSchema,
} from '@waypost/domain/tracking';
import { userResponseSchema } from '@waypost/domain/user';
import { defineRoute, type Route } from '../../http/route';
import { runIdempotently } from '../../middleware/idempotency';
import { getUser } from '../users/users.service';
import { listEmployeePoints } from './fixes.queries';
import { recordFixes } from './fixes.service';
import { changeShift } from './shifts.service';
import { loadTaskTrack } from './tracks.service';

export const trackingRoutes: Route[] = [
  defineRoute({
    method: 'put',
    path: '/me/shift',
    summary: 'Start or end the shift',
    access: 'employee',
    body: shiftChangeSchema,
    response: userResponseSchema,
    handle: (context, { body }) =>
      runIdempotently(context, body.clientId, async (transaction) => {
        await changeShift(transaction, body);
        return { user: await getUser(transaction, transaction.user.id) };
      }),
  }),
  defineRoute({
    method: 'post',
    path: '/fixes',
    summary: 'Store a batch of location fixes',
    access: 'employee',
    body: fixBatchRequestSchema,
    response: fixBatchResponseSchema,
    handle: (context, { body }) => recordFixes(context, body.fixes),
  }),
  defineRoute({
    method: 'get',
    path: '/tasks/:id/track',
    summary: "Get the assignee's track for the period of a task",
    access: 'dispatcher',
    params: idParamsSchema,
    response: trackSchema,
    handle: (context, { params }) => loadTaskTrack(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/assignee-suggestions',
    summary: 'List the employees with a recent position, nearest first',
    access: 'dispatcher',
    query: suggestionQuerySchema,
    response: suggestionsResponseSchema,
    async handle(context, { query }) {
      const earliestTime = addMilliseconds(context.now, -MAX_SUGGESTION_POSITION_AGE_MS);
      return { suggestions: suggestAssignees(await listEmployeePoints(context, earliestTime), query) };
    },
  }),
];
