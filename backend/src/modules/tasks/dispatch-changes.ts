// Builds the changes that dispatchers make. Nothing here queries, so bulk writes reuse it at no extra cost.
import { randomUUID } from 'node:crypto';
import { ApiError, createValidationError } from '@waypost/domain/errors';
import {
  DEFAULT_TASK_FIELDS,
  pickTaskFields,
  type NewTaskFields,
  type Task,
  type TaskFields,
} from '@waypost/domain/task';
import { isWindowOrdered } from '@waypost/domain/task-requests';
import { isClosedStatus, isReassignableStatus, type TaskStatus } from '@waypost/domain/task-status';
import { applyStatusChange, listFieldChanges } from '@waypost/domain/task-updates';
import type { UserContext } from '../../context';
import { assertTransitionAllowed } from './task-access';
import { buildTaskChange, type RecordedTaskChange } from './task-changes';
import type { TaskReferences } from './task-references';

/** A change to one of these fields invalidates plannedArrival. */
const PLANNING_FIELD_NAMES: (keyof TaskFields)[] = ['assigneeId', 'windowStart', 'windowEnd', 'lat', 'lng'];

function assertWindowOrdered(fields: TaskFields): void {
  if (!isWindowOrdered(fields)) {
    throw createValidationError(
      'windowEnd',
      `must be after windowStart ${fields.windowStart}, received ${fields.windowEnd}`,
    );
  }
}

export function buildCreation(
  context: UserContext,
  references: TaskReferences,
  newFields: NewTaskFields,
  taskNumber: number,
): RecordedTaskChange {
  const fields: TaskFields = { ...DEFAULT_TASK_FIELDS, ...pickTaskFields(newFields) };
  assertWindowOrdered(fields);
  const assignee = fields.assigneeId === null ? null : references.getAssignee(fields.assigneeId);
  const task: Task = {
    ...fields,
    id: randomUUID(),
    companyId: context.company.id,
    number: taskNumber,
    status: assignee ? 'assigned' : 'draft',
    declineReason: null,
    templateVersionId: fields.templateId && references.getTemplateVersionId(fields.templateId),
    plannedArrival: null,
    seriesId: null,
    replacesTaskId: null,
    replacedByTaskId: null,
    checkInState: null,
    checkedInAt: null,
    completedAt: null,
    failedVisitAt: null,
    hasMockedCheckIn: false,
    hasConflictingWork: false,
    createdBy: context.user.id,
    createdAt: context.now,
    updatedAt: context.now,
    version: 1,
  };
  return buildTaskChange(context, null, task, {
    type: 'status',
    details: { assigneeName: assignee?.displayName },
  });
}

/** Naming an assignee offers a declined task again, even to the employee who declined it. */
function getStatusAfterAssignment(task: Task, assigneeId: string | null | undefined): TaskStatus {
  if (assigneeId === undefined) return task.status;
  if (!isReassignableStatus(task.status)) {
    if (assigneeId === task.assigneeId) return task.status;
    throw new ApiError(
      'transition_invalid',
      `assigneeId cannot change in status ${task.status}; create a replacement task`,
    );
  }
  if (assigneeId !== null) return 'assigned';
  if (task.status === 'draft') return 'draft';
  throw new ApiError('transition_invalid', `assigneeId cannot be null in status ${task.status}`);
}

/** Returns null when `editedFields` changes nothing. */
export function buildEdit(
  context: UserContext,
  references: TaskReferences,
  previousTask: Task,
  editedFields: Partial<TaskFields>,
): RecordedTaskChange | null {
  if (isClosedStatus(previousTask.status)) {
    throw new ApiError('transition_invalid', `Task cannot be edited in status ${previousTask.status}`);
  }
  const status = getStatusAfterAssignment(previousTask, editedFields.assigneeId);
  const isStatusChanged = status !== previousTask.status;
  const task: Task = {
    ...previousTask,
    ...pickTaskFields(editedFields),
    status,
    version: previousTask.version + 1,
  };
  assertWindowOrdered(task);

  const changes = listFieldChanges(previousTask, task);
  if (changes.length === 0 && !isStatusChanged) return null;

  if (isStatusChanged) {
    assertTransitionAllowed(context, previousTask, status, 'assignment');
    task.declineReason = null;
  }
  if (task.templateId !== previousTask.templateId) {
    task.templateVersionId = task.templateId && references.getTemplateVersionId(task.templateId);
  }
  if (changes.some(({ field }) => PLANNING_FIELD_NAMES.includes(field))) task.plannedArrival = null;

  const isAssignment = isStatusChanged || task.assigneeId !== previousTask.assigneeId;
  const assignee = isAssignment && task.assigneeId ? references.getAssignee(task.assigneeId) : null;
  return buildTaskChange(context, previousTask, task, {
    type: isStatusChanged ? 'status' : 'edit',
    details: { changes, assigneeName: assignee?.displayName },
  });
}

export function buildCancellation(
  context: UserContext,
  task: Task,
  reason?: string | null,
): RecordedTaskChange {
  assertTransitionAllowed(context, task, 'cancelled', 'request');
  const cancelledTask = applyStatusChange(task, { status: 'cancelled', at: context.now });
  return buildTaskChange(context, task, cancelledTask, { type: 'status', text: reason });
}

/** Cancels `task` and creates a linked copy with `editedFields` applied. */
export function buildReplacement(
  context: UserContext,
  references: TaskReferences,
  task: Task,
  editedFields: Partial<TaskFields>,
  taskNumber: number,
): [cancellation: RecordedTaskChange, creation: RecordedTaskChange] {
  // An unchanged template keeps its version, even if the template has since been edited or archived.
  const inheritedReferences: TaskReferences = {
    ...references,
    getTemplateVersionId: (templateId) =>
      templateId === task.templateId && task.templateVersionId
        ? task.templateVersionId
        : references.getTemplateVersionId(templateId),
  };
  const cancellation = buildCancellation(context, task);
  const creation = buildCreation(
    context,
    inheritedReferences,
    { ...task, ...pickTaskFields(editedFields) },
    taskNumber,
  );

  cancellation.task.replacedByTaskId = creation.task.id;
  cancellation.event.details.replacedByTaskNumber = taskNumber;
  creation.task.replacesTaskId = task.id;
  creation.task.seriesId = task.seriesId;
  creation.task.hasConflictingWork = task.hasConflictingWork;
  creation.event.details.replacesTaskNumber = task.number;
  return [cancellation, creation];
}
