import type { DayPlan, DayPlanRequest, PlanSettings, RouteStart } from '@waypost/domain/day-plan';
import { createValidationError } from '@waypost/domain/errors';
import { MAX_DAY_PLAN_TASK_COUNT } from '@waypost/domain/limits';
import {
  convertLocalTime,
  getEndOfDate,
  getLaterTimestamp,
  getLocalDate,
  getStartOfDate,
} from '@waypost/domain/time';
import { getFreshPosition } from '@waypost/domain/travel';
import { isAssignable, type User } from '@waypost/domain/user';
import type { UserContext } from '../../context';
import { listPlannableTasks, loadPlanTasks } from './day-plans.queries';
import { loadUsers } from './plan-users';

function buildSettings(request: DayPlanRequest, timezone: string): PlanSettings {
  return {
    dateStart: getStartOfDate(request.date, timezone),
    workStart: convertLocalTime(request.date, request.workStartTime, timezone),
    workEnd: convertLocalTime(request.date, request.workEndTime, timezone),
    travelMode: request.travelMode,
    objective: request.objective,
    maxTasksPerEmployee: request.maxTasksPerEmployee,
  };
}

function buildRouteStart(
  employee: User,
  { startPoint }: DayPlanRequest,
  settings: PlanSettings,
  now: string,
): RouteStart {
  const start = { userId: employee.id, startTime: getLaterTimestamp(settings.workStart, now) };
  const position = getFreshPosition(employee, new Date(now));
  // Today's position says little about a later date, so there the dispatcher's startPoint comes first.
  const isToday = now >= settings.dateStart;
  if (position && (isToday || !startPoint))
    return { ...start, startPoint: position, startSource: 'position' };
  return { ...start, startPoint, startSource: startPoint ? 'start_point' : 'first_stop' };
}

async function loadEmployees(context: UserContext, employeeIds: string[]): Promise<User[]> {
  const users = await loadUsers(context, employeeIds);
  const invalidUser = users.find((user) => !isAssignable(user));
  if (invalidUser)
    throw createValidationError('employeeIds', `must be active employees, received ${invalidUser.id}`);
  return users;
}

export async function previewDayPlan(context: UserContext, request: DayPlanRequest): Promise<DayPlan> {
  const { company, now } = context;
  const today = getLocalDate(now, company.timezone);
  if (request.date < today)
    throw createValidationError('date', `must be ${today} or later, received ${request.date}`);

  const settings = buildSettings(request, company.timezone);
  const employees = await loadEmployees(context, request.employeeIds);
  const tasks = await listPlannableTasks(context, {
    employeeIds: request.employeeIds,
    dateStart: settings.dateStart,
    dateEnd: getEndOfDate(request.date, company.timezone),
    workStart: settings.workStart,
    todayStart: getStartOfDate(today, company.timezone),
    limit: MAX_DAY_PLAN_TASK_COUNT + 1,
  });
  if (tasks.length > MAX_DAY_PLAN_TASK_COUNT) {
    throw createValidationError('date', `must have at most ${MAX_DAY_PLAN_TASK_COUNT} tasks to plan`);
  }

  return context.dayPlanner.planDay({
    settings,
    starts: employees.map((employee) => buildRouteStart(employee, request, settings, now)),
    tasks: await loadPlanTasks(context, tasks),
    now,
  });
}
