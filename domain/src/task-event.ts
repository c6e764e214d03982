import { z } from 'zod';
import { checkInStateSchema } from './check-in';
import { idSchema, latitudeSchema, longitudeSchema, timestampSchema } from './primitives';
import { taskFieldsSchema } from './task';
import { TASK_STATUSES } from './task-status';

/** An employee action that met a version conflict and was delivered as a comment instead. */
export const attemptedActionSchema = z.enum(['accept', 'decline', 'check_in', 'complete']);
export type AttemptedAction = z.infer<typeof attemptedActionSchema>;

export const failedVisitReasonSchema = z.enum([
  'client_absent',
  'no_access',
  'wrong_address',
  'client_refused',
  'missing_parts',
  'other',
]);
export type FailedVisitReason = z.infer<typeof failedVisitReasonSchema>;

const fieldValueSchema = z.union([z.string(), z.number(), z.null()]);
const fieldChangeSchema = z.object({
  field: taskFieldsSchema.keyof(),
  from: fieldValueSchema,
  to: fieldValueSchema,
});
export type FieldChange = z.infer<typeof fieldChangeSchema>;

const taskEventDetailsSchema = z
  .object({
    changes: z.array(fieldChangeSchema),
    assigneeName: z.string(),
    checkInId: idSchema,
    reviewState: checkInStateSchema,
    /** The form response that a completion was validated against. */
    formResponseId: idSchema,
    attemptedAction: attemptedActionSchema,
    failedVisitReason: failedVisitReasonSchema,
    replacesTaskNumber: z.int(),
    replacedByTaskNumber: z.int(),
  })
  .partial();
export type TaskEventDetails = z.infer<typeof taskEventDetailsSchema>;

export const taskEventSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  userId: idSchema,
  /** The author's displayName at the time of the event. */
  userName: z.string(),
  clientId: idSchema.nullable(),
  type: z.enum(['status', 'comment', 'checkin', 'photo', 'edit', 'review']),
  fromStatus: z.enum(TASK_STATUSES).nullable(),
  toStatus: z.enum(TASK_STATUSES).nullable(),
  /** The task's version after the event. */
  taskVersion: z.int(),
  text: z.string().nullable(),
  mediaIds: z.array(idSchema),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  details: taskEventDetailsSchema,
  /** When the user acted. It precedes receivedAt for work done offline. */
  at: timestampSchema,
  receivedAt: timestampSchema,
});
export type TaskEvent = z.infer<typeof taskEventSchema>;
