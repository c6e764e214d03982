import { ApiError, createNotFoundError } from '@waypost/domain/errors';
import type { Task } from '@waypost/domain/task';
import { isTransitionAllowed, type TaskStatus, type TransitionTrigger } from '@waypost/domain/task-status';
import type { UserContext } from '../../context';
import { listTasksByIds, lockTasksByIds, wasEverAssigned } from './tasks.queries';

/** Dispatchers and the current assignee have full access; a former assignee sees only their own entries. */
export function hasFullAccess({ user }: UserContext, task: Task): boolean {
  return user.role === 'dispatcher' || task.assigneeId === user.id;
}

/** Hides the client's contacts and other users' text from a former assignee. */
export function redactTask(context: UserContext, task: Task): Task {
  if (hasFullAccess(context, task)) return task;
  return { ...task, clientName: '', clientPhone: null, comments: '', declineReason: null };
}

async function requireVisibleTask(
  context: UserContext,
  taskId: string,
  task: Task | undefined,
): Promise<Task> {
  if (task && (hasFullAccess(context, task) || (await wasEverAssigned(context, taskId, context.user.id))))
    return task;
  throw createNotFoundError('Task', taskId);
}

export async function getVisibleTask(context: UserContext, taskId: string): Promise<Task> {
  const [task] = await listTasksByIds(context, [taskId]);
  return requireVisibleTask(context, taskId, task);
}

export async function lockVisibleTask(transaction: UserContext, taskId: string): Promise<Task> {
  const [task] = await lockTasksByIds(transaction, [taskId]);
  return requireVisibleTask(transaction, taskId, task);
}

/** Locks the task for a write that raises its version. */
export async function lockTaskAtVersion(
  transaction: UserContext,
  taskId: string,
  version: number,
): Promise<Task> {
  const task = await lockVisibleTask(transaction, taskId);
  const details = { currentVersion: task.version };
  if (!hasFullAccess(transaction, task)) {
    throw new ApiError('version_conflict', `Task ${taskId} is no longer assigned to the user`, details);
  }
  if (task.version !== version) {
    throw new ApiError('version_conflict', `version must be ${task.version}, received ${version}`, details);
  }
  return task;
}

export function assertTransitionAllowed(
  { user }: UserContext,
  task: Task,
  status: TaskStatus,
  trigger: TransitionTrigger,
): void {
  if (!isTransitionAllowed(task.status, status, user.role, trigger)) {
    throw new ApiError(
      'transition_invalid',
      `Role ${user.role} cannot change status from ${task.status} to ${status} by ${trigger}`,
    );
  }
}
