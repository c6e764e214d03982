import { z } from 'zod';
import { hasUniqueItems } from './collections';
import { pointSchema } from './geo';
import { MAX_DAY_PLAN_EMPLOYEE_COUNT, MAX_DAY_PLAN_TASK_COUNT } from './limits';
import {
  createRangeSchema,
  dateSchema,
  idSchema,
  timeOfDaySchema,
  timestampSchema,
  versionSchema,
} from './primitives';
import { taskSchema } from './task';
import { DEFAULT_TRAVEL_MODE, TRAVEL_MODES } from './travel';

export const PLAN_OBJECTIVES = ['least_travel', 'even_workload'] as const;

export const dayPlanRequestSchema = z
  .object({
    date: dateSchema,
    employeeIds: z
      .array(idSchema)
      .min(1, 'must not be empty')
      .max(MAX_DAY_PLAN_EMPLOYEE_COUNT, `must have at most ${MAX_DAY_PLAN_EMPLOYEE_COUNT} items`)
      .refine(hasUniqueItems, 'must not repeat an id'),
    workStartTime: timeOfDaySchema.default('08:00'),
    workEndTime: timeOfDaySchema.default('18:00'),
    travelMode: z.enum(TRAVEL_MODES).default(DEFAULT_TRAVEL_MODE),
    objective: z.enum(PLAN_OBJECTIVES).default('least_travel'),
    maxTasksPerEmployee: createRangeSchema(1, MAX_DAY_PLAN_TASK_COUNT).int().nullable().default(null),
    startPoint: pointSchema.nullable().default(null),
  })
  .refine((request) => request.workStartTime < request.workEndTime, {
    path: ['workEndTime'],
    error: 'must be after workStartTime',
  });
export type DayPlanRequest = z.infer<typeof dayPlanRequestSchema>;

/** The request's constraints, with local times resolved to timestamps. */
const planSettingsSchema = z.object({
  dateStart: timestampSchema,
  workStart: timestampSchema,
  workEnd: timestampSchema,
  travelMode: z.enum(TRAVEL_MODES),
  objective: z.enum(PLAN_OBJECTIVES),
  maxTasksPerEmployee: z.int().nullable(),
});
export type PlanSettings = z.infer<typeof planSettingsSchema>;

const planTaskSchema = taskSchema.extend({
  /** Everyone who has ever declined the task. */
  declinedByUserIds: z.array(idSchema),
});
export type PlanTask = z.infer<typeof planTaskSchema>;

const stopViolationSchema = z.enum([
  'late',
  'after_hours',
  'over_task_limit',
  'declined_by_employee',
  'fixed_to_other_employee',
]);
export type StopViolation = z.infer<typeof stopViolationSchema>;

const planStopSchema = z.object({
  taskId: idSchema,
  /** When work starts, which is after any wait for windowStart. */
  plannedArrival: timestampSchema,
  plannedDeparture: timestampSchema,
  /** From the previous stop, or from the route's startPoint. */
  distanceM: z.number(),
  travelSeconds: z.number(),
  /** The task is assigned, accepted or in progress, so it stays with its assignee. */
  isFixed: z.boolean(),
  /** In a plan from the server, only a fixed stop can have any. */
  violations: z.array(stopViolationSchema),
});
export type PlanStop = z.infer<typeof planStopSchema>;

const routeStartSchema = z.object({
  userId: idSchema,
  startTime: timestampSchema,
  /** Null when startSource is first_stop. */
  startPoint: pointSchema.nullable(),
  startSource: z.enum(['position', 'start_point', 'first_stop']),
});
export type RouteStart = z.infer<typeof routeStartSchema>;

const planRouteSchema = routeStartSchema.extend({
  stops: z.array(planStopSchema),
  endTime: timestampSchema,
  distanceM: z.number(),
  travelSeconds: z.number(),
});
export type PlanRoute = z.infer<typeof planRouteSchema>;

const unassignedReasonSchema = z.enum([
  'window_passed',
  'outside_working_hours',
  'declined_by_all',
  'unreachable',
  'task_limit_reached',
  'no_time_left',
]);
export type UnassignedReason = z.infer<typeof unassignedReasonSchema>;

export const dayPlanSchema = z.object({
  settings: planSettingsSchema,
  /** One per requested employee, in the request's order. */
  routes: z.array(planRouteSchema),
  unassignedTasks: z.array(z.object({ taskId: idSchema, reason: unassignedReasonSchema })),
  /** Every task that routes and unassignedTasks refer to. */
  tasks: z.array(planTaskSchema),
});
export type DayPlan = z.infer<typeof dayPlanSchema>;

const appliedStopSchema = z.object({
  taskId: idSchema,
  version: versionSchema,
  plannedArrival: timestampSchema,
});
export type AppliedStop = z.infer<typeof appliedStopSchema>;

export function listRoutedTaskIds(routes: { stops: { taskId: string }[] }[]): string[] {
  return routes.flatMap((route) => route.stops.map((stop) => stop.taskId));
}

export const applyDayPlanRequestSchema = z.object({
  clientId: idSchema,
  routes: z
    .array(z.object({ userId: idSchema, stops: z.array(appliedStopSchema) }))
    .max(MAX_DAY_PLAN_EMPLOYEE_COUNT, `must have at most ${MAX_DAY_PLAN_EMPLOYEE_COUNT} items`)
    .refine(
      (routes) => listRoutedTaskIds(routes).length <= MAX_DAY_PLAN_TASK_COUNT,
      `must have at most ${MAX_DAY_PLAN_TASK_COUNT} stops`,
    )
    .refine((routes) => hasUniqueItems(listRoutedTaskIds(routes)), 'must not repeat a taskId'),
});
export type ApplyDayPlanRequest = z.infer<typeof applyDayPlanRequestSchema>;

const skipReasonSchema = z.enum([
  'not_found',
  'task_changed',
  'employee_unavailable',
  'declined_by_employee',
  'fixed_to_other_employee',
]);
export type SkipReason = z.infer<typeof skipReasonSchema>;

export const applyDayPlanResponseSchema = z.object({
  appliedTaskIds: z.array(idSchema),
  skippedTasks: z.array(z.object({ taskId: idSchema, reason: skipReasonSchema })),
});
export type ApplyDayPlanResponse = z.infer<typeof applyDayPlanResponseSchema>;

export function getPlanTask(plan: Pick<DayPlan, 'tasks'>, taskId: string): PlanTask {
  const task = plan.tasks.find(({ id }) => id === taskId);
  if (!task) throw new Error(`Task ${taskId} is not in the plan`);
  return task;
}

export function buildApplyRequest(
  plan: Pick<DayPlan, 'routes' | 'tasks'>,
): Omit<ApplyDayPlanRequest, 'clientId'> {
  return {
    routes: plan.routes.map(({ userId, stops }) => ({
      userId,
      stops: stops.map(({ taskId, plannedArrival }) => ({
        taskId,
        version: getPlanTask(plan, taskId).version,
        plannedArrival,
      })),
    })),
  };
}
