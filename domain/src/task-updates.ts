// The effect of each action on a task. The server stores these results, and the app shows them while pending.
import type { CheckIn } from './check-in';
import { TASK_FIELD_NAMES, type Task, type TaskFields } from './task';
import type { FieldChange } from './task-event';
import type { CommentRequest } from './task-requests';
import type { TaskStatus } from './task-status';

interface StatusChange {
  status: TaskStatus;
  at: string;
  text?: string | null;
}

export function applyStatusChange(task: Task, { status, at, text }: StatusChange): Task {
  const updatedTask = { ...task, status, version: task.version + 1 };
  switch (status) {
    case 'assigned':
      return { ...updatedTask, declineReason: null };
    case 'declined':
      return { ...updatedTask, declineReason: text ?? null, plannedArrival: null };
    case 'completed':
      return { ...updatedTask, completedAt: at, failedVisitAt: null };
    default:
      return updatedTask;
  }
}

export function applyCheckIn(task: Task, checkIn: Pick<CheckIn, 'state' | 'at' | 'isMocked'>): Task {
  return {
    ...applyStatusChange(task, { status: 'in_progress', at: checkIn.at }),
    checkInState: checkIn.state,
    checkedInAt: checkIn.at,
    hasMockedCheckIn: task.hasMockedCheckIn || checkIn.isMocked,
  };
}

export function applyComment(
  task: Task,
  comment: Pick<CommentRequest, 'attemptedAction' | 'failedVisitReason'> & { at: string },
): Task {
  const isFailedVisit = comment.failedVisitReason !== undefined && task.status !== 'completed';
  return {
    ...task,
    failedVisitAt: isFailedVisit ? comment.at : task.failedVisitAt,
    hasConflictingWork: task.hasConflictingWork || comment.attemptedAction !== undefined,
  };
}

export function listFieldChanges(previous: TaskFields, next: TaskFields): FieldChange[] {
  return TASK_FIELD_NAMES.filter((field) => previous[field] !== next[field]).map((field) => ({
    field,
    from: previous[field],
    to: next[field],
  }));
}
