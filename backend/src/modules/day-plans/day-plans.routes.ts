import {
  applyDayPlanRequestSchema,
  applyDayPlanResponseSchema,
  dayPlanRequestSchema,
  dayPlanSchema,
} from '@waypost/domain/day-plan';
import { defineRoute, type Route } from '../../http/route';
import { runIdempotently } from '../../middleware/idempotency';
import { applyDayPlan } from './apply.service';
import { previewDayPlan } from './preview.service';

export const dayPlanRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/day-plans/preview',
    summary: "Propose assignees and routes for a date's tasks, without storing them",
    rateLimit: 'plan',
    access: 'dispatcher',
    body: dayPlanRequestSchema,
    response: dayPlanSchema,
    handle: (context, { body }) => previewDayPlan(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/day-plans',
    summary: 'Apply a day plan, skipping the tasks that changed since its preview',
    access: 'dispatcher',
    body: applyDayPlanRequestSchema,
    response: applyDayPlanResponseSchema,
    handle: (context, { body }) =>
      runIdempotently(context, body.clientId, (transaction) => applyDayPlan(transaction, body)),
  }),
];
