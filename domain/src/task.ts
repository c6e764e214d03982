import { z } from 'zod';
import { checkInStateSchema } from './check-in';
import {
  MAX_ADDRESS_LENGTH,
  MAX_CHECK_IN_RADIUS_M,
  MAX_NAME_LENGTH,
  MAX_PHONE_LENGTH,
  MAX_SERVICE_DURATION_MINUTES,
  MIN_CHECK_IN_RADIUS_M,
} from './limits';
import {
  createRangeSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  longTextSchema,
  nameSchema,
  timestampSchema,
  versionSchema,
} from './primitives';
import { TASK_STATUSES } from './task-status';

/** In ascending order of importance. */
export const PRIORITIES = ['low', 'normal', 'high', 'urgent'] as const;
export type Priority = (typeof PRIORITIES)[number];

/** The fields that a dispatcher sets. */
export const taskFieldsSchema = z.object({
  title: nameSchema,
  address: createRequiredTextSchema(MAX_ADDRESS_LENGTH),
  lat: latitudeSchema,
  lng: longitudeSchema,
  windowStart: timestampSchema,
  windowEnd: timestampSchema,
  priority: z.enum(PRIORITIES),
  clientName: createTextSchema(MAX_NAME_LENGTH),
  clientPhone: createTextSchema(MAX_PHONE_LENGTH).nullable(),
  comments: longTextSchema,
  assigneeId: idSchema.nullable(),
  checkInRadiusM: createRangeSchema(MIN_CHECK_IN_RADIUS_M, MAX_CHECK_IN_RADIUS_M).int(),
  serviceDurationMinutes: createRangeSchema(0, MAX_SERVICE_DURATION_MINUTES).int(),
  templateId: idSchema.nullable(),
  siteId: idSchema.nullable(),
  /** The company's own order or ticket number. */
  reference: createTextSchema(MAX_NAME_LENGTH).nullable(),
});
export type TaskFields = z.infer<typeof taskFieldsSchema>;
export const TASK_FIELD_NAMES = taskFieldsSchema.keyof().options;

export const DEFAULT_TASK_FIELDS = {
  priority: 'normal',
  clientName: '',
  clientPhone: null,
  comments: '',
  assigneeId: null,
  checkInRadiusM: 150,
  serviceDurationMinutes: 30,
  templateId: null,
  siteId: null,
  reference: null,
} satisfies Partial<TaskFields>;

/** The fields of a new task. Those of DEFAULT_TASK_FIELDS are optional. */
export const newTaskFieldsSchema = taskFieldsSchema
  .partial()
  .required({ title: true, address: true, lat: true, lng: true, windowStart: true, windowEnd: true });
export type NewTaskFields = z.infer<typeof newTaskFieldsSchema>;

export const taskSchema = taskFieldsSchema.extend({
  id: idSchema,
  companyId: idSchema,
  /** Short number, unique in the company. */
  number: z.int(),
  status: z.enum(TASK_STATUSES),
  declineReason: z.string().nullable(),
  /** The version of templateId that was current when the task received it. */
  templateVersionId: idSchema.nullable(),
  /** Set by a day plan; cleared when the assignee, window or point changes. */
  plannedArrival: timestampSchema.nullable(),
  seriesId: idSchema.nullable(),
  replacesTaskId: idSchema.nullable(),
  replacedByTaskId: idSchema.nullable(),
  /** State of the latest check-in. */
  checkInState: checkInStateSchema.nullable(),
  /** Time of the latest check-in. */
  checkedInAt: timestampSchema.nullable(),
  completedAt: timestampSchema.nullable(),
  /** Time of the latest "Can't complete" report. Completion clears it. */
  failedVisitAt: timestampSchema.nullable(),
  hasMockedCheckIn: z.boolean(),
  /** An employee's refused action is in the history of this task, or of the task that it replaces. */
  hasConflictingWork: z.boolean(),
  createdBy: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** Rises by 1 with each status change and each dispatcher edit. */
  version: versionSchema,
});
export type Task = z.infer<typeof taskSchema>;

export function getPriorityRank(priority: Priority): number {
  return PRIORITIES.indexOf(priority);
}

export function getPlannedTime(task: Pick<Task, 'plannedArrival' | 'windowStart'>): string {
  return task.plannedArrival ?? task.windowStart;
}

/** Copies the defined dispatcher-set fields of `source`, and nothing else. */
export function pickTaskFields<Source extends Partial<TaskFields>>(
  source: Source,
): Pick<Source, keyof TaskFields> {
  const definedNames = TASK_FIELD_NAMES.filter((name) => source[name] !== undefined);
  return Object.fromEntries(definedNames.map((name) => [name, source[name]]));
}
