import { z } from 'zod';
import { MAX_BULK_TASK_COUNT } from './limits';
import { dateSchema, idSchema, longTextSchema, timeOfDaySchema } from './primitives';
import { taskSchema, type Task } from './task';
import { isReassignableStatus } from './task-status';
import { addMilliseconds, convertLocalTime, getLocalTimeOfDay } from './time';

const taskVersionSchema = taskSchema.pick({ id: true, version: true });
export type TaskVersion = z.infer<typeof taskVersionSchema>;

const selectionSchema = z.object({
  clientId: idSchema,
  /** Each task at the version that the dispatcher saw. */
  tasks: z
    .array(taskVersionSchema)
    .min(1, 'must not be empty')
    .max(MAX_BULK_TASK_COUNT, `must have at most ${MAX_BULK_TASK_COUNT} items`),
});

export const bulkAssignRequestSchema = selectionSchema.extend({ assigneeId: idSchema });
export type BulkAssignRequest = z.infer<typeof bulkAssignRequestSchema>;

export const bulkRescheduleRequestSchema = selectionSchema.extend({
  date: dateSchema,
  /** HH:mm in the company's timezone. Without it, each task keeps its own start time. */
  startTime: timeOfDaySchema.optional(),
});
export type BulkRescheduleRequest = z.infer<typeof bulkRescheduleRequestSchema>;

export const bulkCancelRequestSchema = selectionSchema.extend({ text: longTextSchema.nullish() });
export type BulkCancelRequest = z.infer<typeof bulkCancelRequestSchema>;

export const bulkTransferRequestSchema = z.object({
  clientId: idSchema,
  previousAssigneeId: idSchema,
  assigneeId: idSchema,
  /** Tasks that start after this date stay with previousAssigneeId. */
  endDate: dateSchema.optional(),
});
export type BulkTransferRequest = z.infer<typeof bulkTransferRequestSchema>;

const skippedTaskSchema = taskSchema
  .pick({ id: true, number: true, title: true })
  .extend({ reason: z.enum(['closed', 'changed']) });
export type SkippedTask = z.infer<typeof skippedTaskSchema>;

export const bulkActionResponseSchema = z.object({
  /** Tasks that are now as requested, including those that already were. */
  appliedCount: z.int(),
  /** How many of those were cancelled and continue as a replacement task. */
  replacedCount: z.int(),
  skippedTasks: z.array(skippedTaskSchema),
});
export type BulkActionResponse = z.infer<typeof bulkActionResponseSchema>;

/** Accepted or started work reaches another employee only as a replacement task. */
export function isReplacedByAssignment(task: Task, assigneeId: string | null): boolean {
  return task.assigneeId !== assigneeId && !isReassignableStatus(task.status);
}

/** A visit that has started or failed stays on record under its own window. */
export function isReplacedByRescheduling(task: Task): boolean {
  return task.status === 'in_progress' || task.failedVisitAt !== null;
}

type TaskWindow = Pick<Task, 'windowStart' | 'windowEnd'>;

/** Moves the window to `date`, and keeps its duration. */
export function rescheduleWindow(
  window: TaskWindow,
  { date, startTime }: Pick<BulkRescheduleRequest, 'date' | 'startTime'>,
  timezone: string,
): TaskWindow {
  const timeOfDay = startTime ?? getLocalTimeOfDay(window.windowStart, timezone);
  const windowStart = convertLocalTime(date, timeOfDay, timezone);
  const durationMs = Date.parse(window.windowEnd) - Date.parse(window.windowStart);
  return { windowStart, windowEnd: addMilliseconds(windowStart, durationMs) };
}
