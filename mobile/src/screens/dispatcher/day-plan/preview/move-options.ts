import type { PlanRoute, PlanTask, StopViolation } from '@waypost/domain/day-plan';
import {
  findStopIndex,
  insertTask,
  listAddedViolations,
  type EditablePlan,
} from '@waypost/domain/plan-edits';
import { findAssignmentViolation } from '@waypost/domain/route-schedule';
import type { DisplayRoute } from './use-display-routes';

interface MoveEffect {
  plannedArrival: string;
  addedDistanceM: number;
  addedViolations: StopViolation[];
}

export interface MoveOption {
  route: DisplayRoute;
  /** Null when the route's employee has declined the task. */
  effect: MoveEffect | null;
}

function calculateMoveEffect(plan: EditablePlan, route: PlanRoute, task: PlanTask): MoveEffect {
  const newRoute = insertTask(plan, route, task);
  const stop = newRoute.stops[findStopIndex(newRoute, task.id)];
  if (!stop) throw new Error(`Task ${task.id} was not inserted into the route of user ${route.userId}`);
  return {
    plannedArrival: stop.plannedArrival,
    // Each leg is rounded, so a stop on the way can shorten the total by a metre.
    addedDistanceM: Math.max(0, newRoute.distanceM - route.distanceM),
    addedViolations: listAddedViolations([route], [newRoute]),
  };
}

/** The routes that do not have `task`: the best fit first, and employees who declined it last. */
export function listMoveOptions(plan: EditablePlan, routes: DisplayRoute[], task: PlanTask): MoveOption[] {
  const otherRoutes = routes.filter((route) => findStopIndex(route, task.id) === -1);
  const isAllowed = (route: PlanRoute): boolean => findAssignmentViolation(task, route.userId) === null;
  const allowedOptions = otherRoutes
    .filter(isAllowed)
    .map((route) => ({ route, effect: calculateMoveEffect(plan, route, task) }))
    .sort(
      ({ effect: first }, { effect: second }) =>
        first.addedViolations.length - second.addedViolations.length ||
        first.addedDistanceM - second.addedDistanceM,
    );
  const declinedOptions = otherRoutes
    .filter((route) => !isAllowed(route))
    .map((route) => ({ route, effect: null }));
  return [...allowedOptions, ...declinedOptions];
}
