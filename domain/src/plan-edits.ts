// A dispatcher's edits to a previewed plan. Each returns a new plan, with the affected routes rescheduled.
import {
  getPlanTask,
  type DayPlan,
  type PlanRoute,
  type PlanTask,
  type StopViolation,
  type UnassignedReason,
} from './day-plan';
import { findAssignmentViolation, isTaskFixed, isTaskUnderway, scheduleRoute } from './route-schedule';

export interface UnassignedTask {
  taskId: string;
  reason: UnassignedReason | 'dropped';
}

export interface EditablePlan extends Omit<DayPlan, 'unassignedTasks'> {
  unassignedTasks: UnassignedTask[];
}

export function findStopIndex(route: PlanRoute, taskId: string): number {
  return route.stops.findIndex((stop) => stop.taskId === taskId);
}

export function findTaskRoute(plan: EditablePlan, taskId: string): PlanRoute | undefined {
  return plan.routes.find((route) => findStopIndex(route, taskId) !== -1);
}

export function countViolations(routes: PlanRoute[]): number {
  return routes.flatMap((route) => route.stops).flatMap((stop) => stop.violations).length;
}

/** The violations in `newRoutes` that their task does not have in `oldRoutes`. */
export function listAddedViolations(oldRoutes: PlanRoute[], newRoutes: PlanRoute[]): StopViolation[] {
  const oldStopsByTaskId = new Map(
    oldRoutes.flatMap((route) => route.stops).map((stop) => [stop.taskId, stop]),
  );
  return newRoutes
    .flatMap((route) => route.stops)
    .flatMap(({ taskId, violations }) =>
      violations.filter((violation) => !oldStopsByTaskId.get(taskId)?.violations.includes(violation)),
    );
}

function listRouteTasks(plan: EditablePlan, route: PlanRoute): PlanTask[] {
  return route.stops.map((stop) => getPlanTask(plan, stop.taskId));
}

function replaceRoute(plan: EditablePlan, newRoute: PlanRoute): EditablePlan {
  return {
    ...plan,
    routes: plan.routes.map((route) => (route.userId === newRoute.userId ? newRoute : route)),
  };
}

function removeTask(plan: EditablePlan, taskId: string): EditablePlan {
  const route = findTaskRoute(plan, taskId);
  if (!route)
    return { ...plan, unassignedTasks: plan.unassignedTasks.filter((task) => task.taskId !== taskId) };
  const remainingTasks = listRouteTasks(plan, route).filter(({ id }) => id !== taskId);
  return replaceRoute(plan, scheduleRoute(route, remainingTasks, plan.settings));
}

/** Returns `route` with `task` at the index that causes the fewest violations, and then the least travel. */
export function insertTask(plan: EditablePlan, route: PlanRoute, task: PlanTask): PlanRoute {
  const tasks = listRouteTasks(plan, route);
  const underwayCount = tasks.filter((routeTask) => isTaskUnderway(routeTask, plan.settings)).length;
  const candidates: PlanRoute[] = [];
  for (let index = underwayCount; index <= tasks.length; index++) {
    candidates.push(
      scheduleRoute(route, [...tasks.slice(0, index), task, ...tasks.slice(index)], plan.settings),
    );
  }
  return candidates.reduce((best, candidate) => {
    const difference =
      countViolations([candidate]) - countViolations([best]) || candidate.distanceM - best.distanceM;
    return difference < 0 ? candidate : best;
  });
}

/** Moves a routed or unassigned task to the route of `userId`. */
export function moveTask(plan: EditablePlan, task: PlanTask, userId: string): EditablePlan {
  const violation = findAssignmentViolation(task, userId);
  if (violation) throw new Error(`Task ${task.id} cannot move to user ${userId}: ${violation}`);
  const planWithoutTask = removeTask(plan, task.id);
  const route = planWithoutTask.routes.find((candidate) => candidate.userId === userId);
  if (!route) throw new Error(`User ${userId} has no route in the plan`);
  return replaceRoute(planWithoutTask, insertTask(planWithoutTask, route, task));
}

export function dropTask(plan: EditablePlan, task: PlanTask): EditablePlan {
  if (isTaskFixed(task)) throw new Error(`Task ${task.id} cannot be dropped: its status is ${task.status}`);
  const { routes, unassignedTasks } = removeTask(plan, task.id);
  return { ...plan, routes, unassignedTasks: [{ taskId: task.id, reason: 'dropped' }, ...unassignedTasks] };
}

/** Swaps a stop with the previous (-1) or next (1) one. Returns null if there is none, or either is underway. */
export function shiftStop(plan: EditablePlan, task: PlanTask, offset: -1 | 1): EditablePlan | null {
  const route = findTaskRoute(plan, task.id);
  if (!route) return null;
  const tasks = listRouteTasks(plan, route);
  const index = findStopIndex(route, task.id);
  const adjacentTask = tasks[index + offset];
  if (!adjacentTask || isTaskUnderway(task, plan.settings) || isTaskUnderway(adjacentTask, plan.settings))
    return null;
  tasks[index] = adjacentTask;
  tasks[index + offset] = task;
  return replaceRoute(plan, scheduleRoute(route, tasks, plan.settings));
}
