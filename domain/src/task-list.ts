import { z } from 'zod';
import { MAX_NAME_LENGTH } from './limits';
import { createTextSchema, dateSchema, idSchema, pageSizeSchema } from './primitives';
import { taskSchema } from './task';
import { TASK_STATUSES } from './task-status';

export const taskListQuerySchema = z.object({
  startDate: dateSchema.optional(),
  endDate: dateSchema.optional(),
  status: z.enum(TASK_STATUSES).optional(),
  assigneeId: idSchema.optional(),
  search: createTextSchema(MAX_NAME_LENGTH).optional(),
  cursor: idSchema.optional(),
  limit: pageSizeSchema.default(50),
});
export type TaskListQuery = z.infer<typeof taskListQuerySchema>;

export const taskListResponseSchema = z.object({
  tasks: z.array(taskSchema),
  nextCursor: z.string().nullable(),
});
export type TaskListResponse = z.infer<typeof taskListResponseSchema>;
