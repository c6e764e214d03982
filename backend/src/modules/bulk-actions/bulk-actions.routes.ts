import {
  bulkActionResponseSchema,
  bulkAssignRequestSchema,
  bulkCancelRequestSchema,
  bulkRescheduleRequestSchema,
  bulkTransferRequestSchema,
} from '@waypost/domain/bulk-actions';
import { defineRoute, type Route } from '../../http/route';
import { runIdempotently } from '../../middleware/idempotency';
import { assignTasks, cancelTasks, rescheduleTasks, transferOpenTasks } from './bulk-actions.service';

export const bulkActionRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/bulk-actions/assign',
    summary: 'Assign several tasks to one employee',
    access: 'dispatcher',
    body: bulkAssignRequestSchema,
    response: bulkActionResponseSchema,
    handle: (context, { body }) =>
      runIdempotently(context, body.clientId, (transaction) => assignTasks(transaction, body)),
  }),
  defineRoute({
    method: 'post',
    path: '/bulk-actions/reschedule',
    summary: 'Move several tasks to another date',
    access: 'dispatcher',
    body: bulkRescheduleRequestSchema,
    response: bulkActionResponseSchema,
    handle: (context, { body }) =>
      runIdempotently(context, body.clientId, (transaction) => rescheduleTasks(transaction, body)),
  }),
  defineRoute({
    method: 'post',
    path: '/bulk-actions/cancel',
    summary: 'Cancel several tasks',
    access: 'dispatcher',
    body: bulkCancelRequestSchema,
    response: bulkActionResponseSchema,
    handle: (context, { body }) =>
      runIdempotently(context, body.clientId, (transaction) => cancelTasks(transaction, body)),
  }),
  defineRoute({
    method: 'post',
    path: '/bulk-actions/transfer',
    summary: "Move an employee's open tasks to another employee",
    access: 'dispatcher',
    body: bulkTransferRequestSchema,
    response: bulkActionResponseSchema,
    handle: (context, { body }) =>
      runIdempotently(context, body.clientId, (transaction) => transferOpenTasks(transaction, body)),
  }),
];
