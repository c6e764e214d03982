// The server schedules the solver's routes with this module, and the app reschedules a route after an edit.
import type {
  PlanRoute,
  PlanSettings,
  PlanStop,
  PlanTask,
  RouteStart,
  SkipReason,
  StopViolation,
} from './day-plan';
import type { Point } from './geo';
import { isOpenStatus } from './task-status';
import { addMilliseconds, getLaterTimestamp, MINUTE_MS, SECOND_MS } from './time';
import { estimateTravel } from './travel';

type StopTiming = Pick<PlanStop, 'plannedArrival' | 'plannedDeparture' | 'distanceM' | 'travelSeconds'>;

export function isTaskFixed(task: PlanTask): boolean {
  return isOpenStatus(task.status);
}

/** Whether the assignee is on site now. Such a task leads its route. */
export function isTaskUnderway(
  { status, checkedInAt, failedVisitAt }: PlanTask,
  settings: PlanSettings,
): boolean {
  if (status !== 'in_progress' || checkedInAt === null || checkedInAt < settings.dateStart) return false;
  return failedVisitAt === null || failedVisitAt < checkedInAt;
}

/** Why the employee must not receive the task, or null if they may. */
export function findAssignmentViolation(task: PlanTask, userId: string): (StopViolation & SkipReason) | null {
  if (isTaskFixed(task)) return task.assigneeId === userId ? null : 'fixed_to_other_employee';
  return task.declinedByUserIds.includes(userId) ? 'declined_by_employee' : null;
}

function calculateUnderwayTiming(task: PlanTask, currentTime: string): StopTiming {
  const plannedArrival = task.checkedInAt ?? currentTime;
  const expectedEnd = addMilliseconds(plannedArrival, task.serviceDurationMinutes * MINUTE_MS);
  return {
    plannedArrival,
    plannedDeparture: getLaterTimestamp(expectedEnd, currentTime),
    distanceM: 0,
    travelSeconds: 0,
  };
}

function calculateVisitTiming(
  task: PlanTask,
  origin: Point,
  departureTime: string,
  settings: PlanSettings,
): StopTiming {
  const { distanceM, durationSeconds } = estimateTravel(origin, task, settings.travelMode);
  const plannedArrival = getLaterTimestamp(
    addMilliseconds(departureTime, durationSeconds * SECOND_MS),
    task.windowStart,
  );
  const plannedDeparture = addMilliseconds(plannedArrival, task.serviceDurationMinutes * MINUTE_MS);
  return { plannedArrival, plannedDeparture, distanceM, travelSeconds: durationSeconds };
}

function listScheduleViolations(
  task: PlanTask,
  timing: StopTiming,
  stopIndex: number,
  settings: PlanSettings,
): StopViolation[] {
  const violations: StopViolation[] = [];
  if (timing.plannedArrival > task.windowEnd) violations.push('late');
  if (timing.plannedDeparture > settings.workEnd) violations.push('after_hours');
  if (stopIndex >= (settings.maxTasksPerEmployee ?? Infinity)) violations.push('over_task_limit');
  return violations;
}

/** Computes the times, distances and violations of visiting `tasks` in the given order. */
export function scheduleRoute(start: RouteStart, tasks: PlanTask[], settings: PlanSettings): PlanRoute {
  const route: PlanRoute = { ...start, stops: [], endTime: start.startTime, distanceM: 0, travelSeconds: 0 };
  tasks.forEach((task, stopIndex) => {
    const origin = tasks[stopIndex - 1] ?? start.startPoint ?? task;
    const isUnderway = isTaskUnderway(task, settings);
    const timing = isUnderway
      ? calculateUnderwayTiming(task, route.endTime)
      : calculateVisitTiming(task, origin, route.endTime, settings);
    const violations = isUnderway ? [] : listScheduleViolations(task, timing, stopIndex, settings);
    const assignmentViolation = findAssignmentViolation(task, start.userId);
    if (assignmentViolation) violations.push(assignmentViolation);

    route.stops.push({ taskId: task.id, ...timing, isFixed: isTaskFixed(task), violations });
    route.endTime = timing.plannedDeparture;
    route.distanceM += timing.distanceM;
    route.travelSeconds += timing.travelSeconds;
  });
  return route;
}
