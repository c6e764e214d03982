import type { Task } from '@waypost/domain/task';
import type { CommentRequest, StatusRequest, TaskAction } from '@waypost/domain/task-requests';
import type { TaskActionResponse } from '@waypost/domain/task-responses';
import type { TaskEventDetails } from '@waypost/domain/task-event';
import type { TaskStatus } from '@waypost/domain/task-status';
import { applyComment, applyStatusChange } from '@waypost/domain/task-updates';
import type { UserContext } from '../../context';
import { validateFormCompletion } from '../forms/form-completion';
import { attachMedia } from '../media/media-attachment';
import { assertTransitionAllowed, lockTaskAtVersion, lockVisibleTask, redactTask } from './task-access';
import { buildTaskChange, saveTaskChanges, type TaskChange } from './task-changes';
import { findLastStatusChangeTime } from './task-events.queries';
import { loadTaskReferences } from './task-references';
import { lockTasksByIds } from './tasks.queries';

/** Clamps the phone's `at` between the user's previous status change on the task and the time received. */
export async function resolveActionTime(
  context: UserContext,
  taskId: string,
  { at }: Pick<TaskAction, 'at'>,
): Promise<string> {
  if (at === undefined || at >= context.now) return context.now;
  const earliestTime = await findLastStatusChangeTime(context, taskId, context.user.id);
  return earliestTime !== null && at < earliestTime ? earliestTime : at;
}

/** Checks what `status` requires besides the transition, and returns what history records about it. */
async function checkStatusPreconditions(
  context: UserContext,
  task: Task,
  status: TaskStatus,
): Promise<TaskEventDetails> {
  if (status === 'completed') return { formResponseId: await validateFormCompletion(context, task) };
  if (status === 'assigned' && task.assigneeId) {
    const references = await loadTaskReferences(context, [{ assigneeId: task.assigneeId }]);
    return { assigneeName: references.getAssignee(task.assigneeId).displayName };
  }
  return {};
}

export async function changeTaskStatus(
  transaction: UserContext,
  taskId: string,
  request: StatusRequest,
): Promise<TaskActionResponse> {
  const task = await lockTaskAtVersion(transaction, taskId, request.version);
  assertTransitionAllowed(transaction, task, request.status, 'request');
  const details = await checkStatusPreconditions(transaction, task, request.status);
  await attachMedia(transaction, request.mediaIds, { taskId });

  const action = { ...request, at: await resolveActionTime(transaction, taskId, request) };
  const change = buildTaskChange(transaction, task, applyStatusChange(task, action), {
    ...action,
    type: 'status',
    details,
  });
  await saveTaskChanges(transaction, [change]);
  return { task: change.task, event: change.event };
}

/** Flags each successive replacement of `task`, so that the job is not done twice. */
async function flagReplacements(transaction: UserContext, task: Task): Promise<TaskChange[]> {
  const [replacement] = task.replacedByTaskId
    ? await lockTasksByIds(transaction, [task.replacedByTaskId])
    : [];
  if (!replacement) return [];
  const flaggedTask = { ...replacement, hasConflictingWork: true, updatedAt: transaction.now };
  return [
    { previousTask: replacement, task: flaggedTask, event: null },
    ...(await flagReplacements(transaction, replacement)),
  ];
}

export async function addComment(
  transaction: UserContext,
  taskId: string,
  request: CommentRequest,
): Promise<TaskActionResponse> {
  const task = await lockVisibleTask(transaction, taskId);
  await attachMedia(transaction, request.mediaIds, { taskId });

  const { text, attemptedAction, failedVisitReason } = request;
  const action = { ...request, at: await resolveActionTime(transaction, taskId, request) };
  const change = buildTaskChange(transaction, task, applyComment(task, action), {
    ...action,
    type: text || attemptedAction || failedVisitReason ? 'comment' : 'photo',
    details: { attemptedAction, failedVisitReason },
  });
  const replacementChanges = attemptedAction ? await flagReplacements(transaction, task) : [];
  await saveTaskChanges(transaction, [change, ...replacementChanges]);
  return { task: redactTask(transaction, change.task), event: change.event };
}
