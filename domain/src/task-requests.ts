import { z } from 'zod';
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  longTextSchema,
  photoIdsSchema,
  timestampSchema,
  versionSchema,
} from './primitives';
import { newTaskFieldsSchema, taskFieldsSchema, type TaskFields } from './task';
import { attemptedActionSchema, failedVisitReasonSchema } from './task-event';
import { TASK_STATUSES } from './task-status';

export function isWindowOrdered(window: Pick<TaskFields, 'windowStart' | 'windowEnd'>): boolean {
  return window.windowStart < window.windowEnd;
}

export const createTaskRequestSchema = newTaskFieldsSchema.extend({ clientId: idSchema });
export type CreateTaskRequest = z.infer<typeof createTaskRequestSchema>;

export const editTaskRequestSchema = taskFieldsSchema
  .partial()
  .extend({ clientId: idSchema, version: versionSchema });
export type EditTaskRequest = z.infer<typeof editTaskRequestSchema>;

const taskActionSchema = z.object({
  clientId: idSchema,
  at: timestampSchema.optional(),
  text: longTextSchema.nullish(),
  mediaIds: photoIdsSchema.default([]),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
});
/** What status changes, check-ins and comments have in common. */
export type TaskAction = z.infer<typeof taskActionSchema>;

export const statusRequestSchema = taskActionSchema
  .extend({ version: versionSchema, status: z.enum(TASK_STATUSES) })
  .refine((request) => request.status !== 'declined' || Boolean(request.text), {
    path: ['text'],
    error: 'must not be empty when status is declined',
  });
export type StatusRequest = z.infer<typeof statusRequestSchema>;

export const commentRequestSchema = taskActionSchema
  .extend({
    attemptedAction: attemptedActionSchema.optional(),
    failedVisitReason: failedVisitReasonSchema.optional(),
  })
  .refine(
    ({ text, mediaIds, attemptedAction, failedVisitReason }) =>
      Boolean(text || mediaIds.length > 0 || attemptedAction || failedVisitReason),
    { path: ['text'], error: 'must not be empty when mediaIds is empty' },
  );
export type CommentRequest = z.infer<typeof commentRequestSchema>;
