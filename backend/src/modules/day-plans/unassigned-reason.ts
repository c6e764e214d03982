import type { PlanRoute, PlanTask, UnassignedReason } from '@waypost/domain/day-plan';
import { findAssignmentViolation, scheduleRoute } from '@waypost/domain/route-schedule';
import type { PlanInput } from './plan-problem';

/** Explains why `task` is in none of `routes`, naming the most fundamental obstacle. */
export function getUnassignedReason(
  { settings, now }: PlanInput,
  routes: PlanRoute[],
  task: PlanTask,
): UnassignedReason {
  const canServeAlone = (route: PlanRoute): boolean =>
    scheduleRoute(route, [task], settings).stops.every((stop) => stop.violations.length === 0);
  const isBelowTaskLimit = (route: PlanRoute): boolean =>
    route.stops.length < (settings.maxTasksPerEmployee ?? Infinity);
  const allowedRoutes = routes.filter((route) => findAssignmentViolation(task, route.userId) === null);

  if (task.windowEnd < now) return 'window_passed';
  if (!allowedRoutes[0]) return 'declined_by_all';
  if (!canServeAlone({ ...allowedRoutes[0], startPoint: task })) return 'outside_working_hours';
  if (!allowedRoutes.some(canServeAlone)) return 'unreachable';
  return allowedRoutes.filter(isBelowTaskLimit).some(canServeAlone) ? 'no_time_left' : 'task_limit_reached';
}
