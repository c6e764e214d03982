import { z } from 'zod';
import { dateSchema, idSchema } from './primitives';
import { getPlannedTime, taskSchema } from './task';
import { isOpenStatus, OPEN_STATUSES } from './task-status';

export const MAX_MAP_TASK_COUNT = 5000;
export const MAX_MAP_TASK_IDS_PER_REQUEST = 100;

/** The fields of a task that its pin and its card show. */
export const mapTaskSchema = taskSchema.pick({
  id: true,
  number: true,
  title: true,
  address: true,
  lat: true,
  lng: true,
  status: true,
  priority: true,
  assigneeId: true,
  windowStart: true,
  windowEnd: true,
  plannedArrival: true,
  checkedInAt: true,
});
export type MapTask = z.infer<typeof mapTaskSchema>;

export const mapTasksQuerySchema = z.object({
  date: dateSchema,
  /** Comma-separated. A task that is named here and missing from the response has left the map. */
  taskIds: z
    .preprocess(
      (value) => (typeof value === 'string' ? value.split(',') : value),
      z.array(idSchema).max(MAX_MAP_TASK_IDS_PER_REQUEST),
    )
    .optional(),
});
export type MapTasksQuery = z.infer<typeof mapTasksQuerySchema>;

export const mapTasksResponseSchema = z.object({ tasks: z.array(mapTaskSchema) });
export type MapTasksResponse = z.infer<typeof mapTasksResponseSchema>;

function compareCurrentTasks(first: MapTask, second: MapTask): number {
  if (first.status !== second.status) {
    return OPEN_STATUSES.indexOf(second.status) - OPEN_STATUSES.indexOf(first.status);
  }
  return first.status === 'in_progress'
    ? (second.checkedInAt ?? '').localeCompare(first.checkedInAt ?? '')
    : getPlannedTime(first).localeCompare(getPlannedTime(second));
}

/** The open task that the employee last checked in at, or else their next accepted or assigned one. */
export function findCurrentTask<Item extends MapTask>(tasks: Item[], employeeId: string): Item | undefined {
  return tasks
    .filter((task) => task.assigneeId === employeeId && isOpenStatus(task.status))
    .sort(compareCurrentTasks)[0];
}
