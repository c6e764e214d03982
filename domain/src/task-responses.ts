import { z } from 'zod';
import { checkInSchema } from './check-in';
import { formResponseSchema } from './form-response';
import { formTemplateSchema } from './form-template';
import { mediaSchema } from './media';
import { taskSchema } from './task';
import { taskEventSchema } from './task-event';

export const taskResponseSchema = z.object({ task: taskSchema });
export type TaskResponse = z.infer<typeof taskResponseSchema>;

export const taskActionResponseSchema = taskResponseSchema.extend({ event: taskEventSchema });
export type TaskActionResponse = z.infer<typeof taskActionResponseSchema>;

export const checkInResponseSchema = taskActionResponseSchema.extend({ checkIn: checkInSchema });
export type CheckInResponse = z.infer<typeof checkInResponseSchema>;

export const checkInListResponseSchema = z.object({
  checkIns: z.array(checkInSchema),
  tasks: z.array(taskSchema),
});
export type CheckInListResponse = z.infer<typeof checkInListResponseSchema>;

/** Everything recorded on one or more tasks, oldest first. */
const taskRecordsSchema = z.object({
  events: z.array(taskEventSchema),
  checkIns: z.array(checkInSchema),
  formResponses: z.array(formResponseSchema),
  media: z.array(mediaSchema),
  /** The template versions that the tasks and formResponses name in templateVersionId. */
  templates: z.array(formTemplateSchema),
});
export type TaskRecords = z.infer<typeof taskRecordsSchema>;

export const taskDetailSchema = taskRecordsSchema.extend({
  task: taskSchema,
  template: formTemplateSchema.nullable(),
});
export type TaskDetail = z.infer<typeof taskDetailSchema>;

/** All that an employee needs offline. */
export const employeeTasksResponseSchema = taskRecordsSchema.extend({ tasks: z.array(taskSchema) });
export type EmployeeTasksResponse = z.infer<typeof employeeTasksResponseSchema>;
