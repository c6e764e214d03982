// Selects the recipients and the push text for a set of task changes, without database access.
import { groupItems } from '@waypost/domain/collections';
import type { Task } from '@waypost/domain/task';
import type { RecordedTaskChange, TaskChange } from '../tasks/task-changes';
import type { Push } from './push.jobs';

const MAX_LISTED_TITLE_COUNT = 3;

const TITLE_BY_REASON = {
  assigned: 'New task',
  assigned_urgent: 'New urgent task',
  edited: 'Task updated',
  cancelled: 'Task cancelled',
  reassigned: 'Task reassigned',
  check_in_rejected: 'Check-in rejected',
  declined: 'Task declined',
  check_in_pending: 'Check-in to review',
  visit_failed: 'Visit not completed',
  work_conflicted: 'Work recorded on a changed task',
};
type PushReason = keyof typeof TITLE_BY_REASON;

interface TaskNotice {
  userId: string;
  reason: PushReason;
  task: Task;
  /** Follows the task's title in the body. */
  detail: string;
}

function isRecorded(change: TaskChange): change is RecordedTaskChange {
  return change.event !== null;
}

function getAssigneeReason({ previousTask, task, event }: RecordedTaskChange): PushReason | null {
  if (event.details.reviewState === 'rejected') return 'check_in_rejected';
  if (event.toStatus === 'assigned' || task.assigneeId !== previousTask?.assigneeId) {
    return task.priority === 'urgent' ? 'assigned_urgent' : 'assigned';
  }
  // An employee who declined a task has no interest in what becomes of it.
  if (previousTask.status === 'declined') return null;
  if (event.toStatus === 'cancelled') return 'cancelled';
  return event.type === 'edit' ? 'edited' : null;
}

function getDispatcherReason({ task, event }: RecordedTaskChange): PushReason | null {
  if (event.details.attemptedAction) return 'work_conflicted';
  if (event.details.failedVisitReason) return 'visit_failed';
  if (event.toStatus === 'declined') return 'declined';
  return event.type === 'checkin' && task.checkInState === 'pending' ? 'check_in_pending' : null;
}

function listEmployeeNotices(change: RecordedTaskChange): TaskNotice[] {
  const { previousTask, task, event } = change;
  const notices: TaskNotice[] = [];
  const reason = getAssigneeReason(change);
  if (reason && task.assigneeId) {
    notices.push({ userId: task.assigneeId, reason, task, detail: event.text ?? task.address });
  }
  const formerAssigneeId = previousTask?.status === 'assigned' ? previousTask.assigneeId : null;
  if (formerAssigneeId && formerAssigneeId !== task.assigneeId) {
    notices.push({ userId: formerAssigneeId, reason: 'reassigned', task, detail: 'No longer on your list' });
  }
  return notices;
}

function listDispatcherNotices(change: RecordedTaskChange, dispatcherIds: string[]): TaskNotice[] {
  const reason = getDispatcherReason(change);
  if (!reason) return [];
  const { task, event } = change;
  const detail = event.text ? `${event.userName}: ${event.text}` : event.userName;
  return dispatcherIds.map((userId) => ({ userId, reason, task, detail }));
}

function buildTaskPush({ userId, reason, task, detail }: TaskNotice): Push {
  return {
    userId,
    title: TITLE_BY_REASON[reason],
    body: `${task.title} · ${detail}`,
    data: { type: reason === 'check_in_pending' ? 'check_in_review' : 'task', taskId: task.id },
  };
}

function buildSummaryPush(userId: string, notices: TaskNotice[]): Push {
  const areAllNew = notices.every(({ reason }) => reason === 'assigned' || reason === 'assigned_urgent');
  const titles = notices.slice(0, MAX_LISTED_TITLE_COUNT).map((notice) => notice.task.title);
  const unlistedCount = notices.length - titles.length;
  return {
    userId,
    title: areAllNew ? `${notices.length} new tasks` : `${notices.length} tasks changed`,
    body: titles.join(', ') + (unlistedCount > 0 ? ` and ${unlistedCount} more` : ''),
    data: { type: 'task_list' },
  };
}

export function shouldNotifyDispatchers(change: TaskChange): boolean {
  return isRecorded(change) && getDispatcherReason(change) !== null;
}

/** Builds one push per recipient. The author of a change is not a recipient. */
export function buildTaskPushes(changes: TaskChange[], dispatcherIds: string[]): Push[] {
  const notices = changes
    .filter(isRecorded)
    .flatMap((change) =>
      [...listEmployeeNotices(change), ...listDispatcherNotices(change, dispatcherIds)].filter(
        (notice) => notice.userId !== change.event.userId,
      ),
    );
  return [...groupItems(notices, (notice) => notice.userId)].flatMap(([userId, userNotices]) =>
    userNotices.length > 1 ? buildSummaryPush(userId, userNotices) : userNotices.map(buildTaskPush),
  );
}
