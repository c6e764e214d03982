import {
  isReplacedByAssignment,
  isReplacedByRescheduling,
  rescheduleWindow,
  type BulkActionResponse,
  type BulkAssignRequest,
  type BulkCancelRequest,
  type BulkRescheduleRequest,
  type BulkTransferRequest,
  type SkippedTask,
  type TaskVersion,
} from '@waypost/domain/bulk-actions';
import { createNotFoundError, createValidationError } from '@waypost/domain/errors';
import { MAX_BULK_TASK_COUNT } from '@waypost/domain/limits';
import type { Task, TaskFields } from '@waypost/domain/task';
import { isClosedStatus } from '@waypost/domain/task-status';
import { getEndOfDate } from '@waypost/domain/time';
import { isAssignable } from '@waypost/domain/user';
import type { UserContext } from '../../context';
import { buildCancellation, buildEdit, buildReplacement } from '../tasks/dispatch-changes';
import { saveTaskChanges } from '../tasks/task-changes';
import { loadTaskReferences } from '../tasks/task-references';
import { allocateTaskNumbers, lockTasksByIds } from '../tasks/tasks.queries';
import { listUsersByIds } from '../users/users.queries';
import { getUser } from '../users/users.service';
import { lockOpenTasksOfAssignee } from './bulk-actions.queries';

interface Selection {
  tasks: Task[];
  skippedTasks: SkippedTask[];
}

interface TaskUpdate {
  task: Task;
  fields: Partial<TaskFields>;
  needsReplacement: boolean;
}

/** Locks the tasks, and skips those that are closed or no longer have the given version. */
async function lockSelection(transaction: UserContext, taskVersions: TaskVersion[]): Promise<Selection> {
  const versionsById = new Map(taskVersions.map(({ id, version }) => [id, version]));
  const lockedTasks = await lockTasksByIds(transaction, [...versionsById.keys()]);

  const lockedIds = new Set(lockedTasks.map((task) => task.id));
  const missingTask = taskVersions.find(({ id }) => !lockedIds.has(id));
  if (missingTask) throw createNotFoundError('Task', missingTask.id);

  const selection: Selection = { tasks: [], skippedTasks: [] };
  for (const task of lockedTasks) {
    const { id, number, title } = task;
    if (isClosedStatus(task.status)) {
      selection.skippedTasks.push({ id, number, title, reason: 'closed' });
    } else if (task.version !== versionsById.get(id)) {
      selection.skippedTasks.push({ id, number, title, reason: 'changed' });
    } else {
      selection.tasks.push(task);
    }
  }
  return selection;
}

async function saveUpdates(
  transaction: UserContext,
  updates: TaskUpdate[],
  skippedTasks: SkippedTask[],
): Promise<BulkActionResponse> {
  const references = await loadTaskReferences(
    transaction,
    updates.map(({ task, fields }) => ({ ...task, ...fields })),
  );
  const edits = updates.filter((update) => !update.needsReplacement);
  const replacements = updates.filter((update) => update.needsReplacement);
  const firstNumber = await allocateTaskNumbers(transaction, replacements.length);

  await saveTaskChanges(transaction, [
    ...edits.flatMap(({ task, fields }) => buildEdit(transaction, references, task, fields) ?? []),
    ...replacements.flatMap(({ task, fields }, index) =>
      buildReplacement(transaction, references, task, fields, firstNumber + index),
    ),
  ]);
  return { appliedCount: updates.length, replacedCount: replacements.length, skippedTasks };
}

function buildAssignmentUpdate(task: Task, assigneeId: string): TaskUpdate {
  return { task, fields: { assigneeId }, needsReplacement: isReplacedByAssignment(task, assigneeId) };
}

export async function assignTasks(
  transaction: UserContext,
  request: BulkAssignRequest,
): Promise<BulkActionResponse> {
  const { tasks, skippedTasks } = await lockSelection(transaction, request.tasks);
  const updates = tasks.map((task) => buildAssignmentUpdate(task, request.assigneeId));
  return saveUpdates(transaction, updates, skippedTasks);
}

export async function transferOpenTasks(
  transaction: UserContext,
  { previousAssigneeId, assigneeId, endDate }: BulkTransferRequest,
): Promise<BulkActionResponse> {
  const previousAssignee = await getUser(transaction, previousAssigneeId);
  const assignee = await getUser(transaction, assigneeId);
  const startsBefore = endDate && getEndOfDate(endDate, transaction.company.timezone);
  const tasks = await lockOpenTasksOfAssignee(transaction, previousAssignee.id, startsBefore);
  if (tasks.length > MAX_BULK_TASK_COUNT) {
    throw createValidationError(
      'endDate',
      `must select at most ${MAX_BULK_TASK_COUNT} tasks, selected ${tasks.length}`,
    );
  }
  const updates = tasks.map((task) => buildAssignmentUpdate(task, assignee.id));
  return saveUpdates(transaction, updates, []);
}

export async function rescheduleTasks(
  transaction: UserContext,
  request: BulkRescheduleRequest,
): Promise<BulkActionResponse> {
  const { tasks, skippedTasks } = await lockSelection(transaction, request.tasks);
  const assigneeIds = tasks.flatMap((task) => task.assigneeId ?? []);
  const assignableUsers = (await listUsersByIds(transaction, assigneeIds)).filter(isAssignable);

  const updates = tasks.map((task): TaskUpdate => {
    const window = rescheduleWindow(task, request, transaction.company.timezone);
    const needsReplacement = isReplacedByRescheduling(task);
    if (!needsReplacement) return { task, fields: window, needsReplacement };
    // The replacement is a draft if the assignee is no longer an active employee.
    const assigneeId = assignableUsers.find((user) => user.id === task.assigneeId)?.id ?? null;
    return { task, fields: { ...window, assigneeId }, needsReplacement };
  });
  return saveUpdates(transaction, updates, skippedTasks);
}

export async function cancelTasks(
  transaction: UserContext,
  request: BulkCancelRequest,
): Promise<BulkActionResponse> {
  const { tasks, skippedTasks } = await lockSelection(transaction, request.tasks);
  const cancellations = tasks.map((task) => buildCancellation(transaction, task, request.text));
  await saveTaskChanges(transaction, cancellations);
  return { appliedCount: tasks.length, replacedCount: 0, skippedTasks };
}
