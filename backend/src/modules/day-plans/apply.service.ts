import {
  listRoutedTaskIds,
  type AppliedStop,
  type ApplyDayPlanRequest,
  type ApplyDayPlanResponse,
  type PlanTask,
  type SkipReason,
} from '@waypost/domain/day-plan';
import { findAssignmentViolation } from '@waypost/domain/route-schedule';
import { isClosedStatus } from '@waypost/domain/task-status';
import { isAssignable } from '@waypost/domain/user';
import type { UserContext } from '../../context';
import { buildEdit } from '../tasks/dispatch-changes';
import { saveTaskChanges, type TaskChange } from '../tasks/task-changes';
import { loadTaskReferences, type TaskReferences } from '../tasks/task-references';
import { lockTasksByIds } from '../tasks/tasks.queries';
import { loadPlanTasks } from './day-plans.queries';
import { loadUsers } from './plan-users';

interface Assignment extends AppliedStop {
  assigneeId: string;
}

function findSkipReason(
  task: PlanTask,
  assignment: Assignment,
  activeEmployeeIds: Set<string>,
): SkipReason | null {
  if (task.version !== assignment.version || isClosedStatus(task.status)) return 'task_changed';
  if (!activeEmployeeIds.has(assignment.assigneeId)) return 'employee_unavailable';
  return findAssignmentViolation(task, assignment.assigneeId);
}

/** Returns null when the task already has this assignee and plannedArrival. */
function buildPlanChange(
  context: UserContext,
  references: TaskReferences,
  { declinedByUserIds, ...task }: PlanTask,
  { assigneeId, plannedArrival }: Assignment,
): TaskChange | null {
  const edit = buildEdit(context, references, task, { assigneeId });
  if (edit) return { ...edit, task: { ...edit.task, plannedArrival } };
  if (plannedArrival === task.plannedArrival) return null;
  // The version stays, so that actions which the assignee has queued offline meet no conflict.
  return { previousTask: task, task: { ...task, plannedArrival, updatedAt: context.now }, event: null };
}

export async function applyDayPlan(
  transaction: UserContext,
  { routes }: ApplyDayPlanRequest,
): Promise<ApplyDayPlanResponse> {
  const assignments = routes.flatMap(({ userId, stops }) =>
    stops.map((stop) => ({ ...stop, assigneeId: userId })),
  );
  const userIds = routes.map((route) => route.userId);
  const users = await loadUsers(transaction, userIds);
  const activeEmployeeIds = new Set(users.filter(isAssignable).map((user) => user.id));
  const references = await loadTaskReferences(transaction, assignments);
  const tasks = await loadPlanTasks(
    transaction,
    await lockTasksByIds(transaction, listRoutedTaskIds(routes)),
  );
  const tasksById = new Map(tasks.map((task) => [task.id, task]));

  const response: ApplyDayPlanResponse = { appliedTaskIds: [], skippedTasks: [] };
  const changes: TaskChange[] = [];
  for (const assignment of assignments) {
    const task = tasksById.get(assignment.taskId);
    const skipReason = task && findSkipReason(task, assignment, activeEmployeeIds);
    if (!task || skipReason) {
      response.skippedTasks.push({ taskId: assignment.taskId, reason: skipReason ?? 'not_found' });
      continue;
    }
    response.appliedTaskIds.push(task.id);
    const change = buildPlanChange(transaction, references, task, assignment);
    if (change) changes.push(change);
  }
  await saveTaskChanges(transaction, changes);
  return response;
}
