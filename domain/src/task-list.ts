import { z } from 'zod';
import { MAX_NAME_LENGTH } from './limits';
import { createTextSchema, dateSchema, idSchema, pageSizeSchema } from './primitives';
import { taskSchema, type Task } from './task';
import { TASK_STATUSES } from './task-status';

/** Why a task waits for a dispatcher. */
export const ATTENTION_REASONS = [
  'to_review',
  'late',
  'declined',
  'unassigned',
  'failed_visit',
  'conflicting_work',
] as const;
export type AttentionReason = (typeof ATTENTION_REASONS)[number];

/** Selects the tasks that a report figure counts. */
const taskOutcomeSchema = z.enum([
  'on_time',
  'arrived_late',
  'measured',
  'replaced',
  'cancelled',
  'failed_visit',
]);
export type TaskOutcome = z.infer<typeof taskOutcomeSchema>;

/** Takes `status=a,b` and `status=a&status=b`. */
const statusListSchema = z.preprocess(
  (value) => (typeof value === 'string' ? value.split(',') : value),
  z.array(z.enum(TASK_STATUSES)),
);

const taskFiltersSchema = z
  .object({
    startDate: dateSchema,
    endDate: dateSchema,
    status: statusListSchema,
    assigneeId: idSchema,
    siteId: idSchema,
    seriesId: idSchema,
    attention: z.enum(ATTENTION_REASONS),
    outcome: taskOutcomeSchema,
    /**
     * Each word must occur in the number, title, clientName, address or reference. One or two ASCII letters
     * or digits match only at the start of a word.
     */
    search: createTextSchema(MAX_NAME_LENGTH),
  })
  .partial();
export type TaskFilters = z.infer<typeof taskFiltersSchema>;

/**
 * Ascending order starts with the urgent priority, the pending check-in, and for `unfinished` the tasks
 * that are neither completed nor cancelled. Ties follow windowStart.
 */
const taskSortSchema = z.object({
  sortBy: z
    .enum(['title', 'assignee', 'status', 'priority', 'window', 'checkIn', 'unfinished'])
    .default('window'),
  sortDirection: z.enum(['asc', 'desc']).default('asc'),
});
export type TaskSort = z.infer<typeof taskSortSchema>;
export type TaskSortColumn = TaskSort['sortBy'];

export const taskListQuerySchema = taskFiltersSchema.extend({
  ...taskSortSchema.shape,
  cursor: z.string().optional(),
  limit: pageSizeSchema.default(50),
});
export type TaskListQuery = z.infer<typeof taskListQuerySchema>;

export const taskListResponseSchema = z.object({
  tasks: z.array(taskSchema),
  nextCursor: z.string().nullable(),
});
export type TaskListResponse = z.infer<typeof taskListResponseSchema>;

export const taskCountsSchema = z.object({
  /** False until the company's first task is created. */
  hasTasks: z.boolean(),
  /** Tasks whose window starts today, except cancelled ones. */
  todayCount: z.int(),
  todayCompletedCount: z.int(),
  /** Counted over all dates. */
  attentionCounts: z.record(z.enum(ATTENTION_REASONS), z.int()),
});
export type TaskCounts = z.infer<typeof taskCountsSchema>;

/** The window has ended and the assignee has not checked in. */
export function isTaskLate({ status, windowEnd }: Pick<Task, 'status' | 'windowEnd'>, now: Date): boolean {
  return (status === 'assigned' || status === 'accepted') && new Date(windowEnd) < now;
}
