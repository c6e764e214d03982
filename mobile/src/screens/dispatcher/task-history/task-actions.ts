import type { Task } from '@waypost/domain/task';
import { isClosedStatus, isReassignableStatus } from '@waypost/domain/task-status';

export type TaskActionName =
  | 'review'
  | 'openReplacement'
  | 'edit'
  | 'assign'
  | 'replace'
  | 'reschedule'
  | 'message'
  | 'call'
  | 'duplicate'
  | 'cancel'
  | 'cancelFollowing';

/** The actions that the task's state allows, in menu order. */
export function listTaskActions(task: Task): TaskActionName[] {
  const isEditable = !isClosedStatus(task.status);
  const availability: [TaskActionName, boolean][] = [
    ['review', task.checkInState === 'pending'],
    ['openReplacement', task.replacedByTaskId !== null],
    ['edit', isEditable],
    ['assign', isReassignableStatus(task.status)],
    ['replace', isEditable && !isReassignableStatus(task.status)],
    ['reschedule', isEditable],
    ['message', task.assigneeId !== null],
    ['call', Boolean(task.clientPhone)],
    ['duplicate', true],
    ['cancel', isEditable],
    ['cancelFollowing', isEditable && task.seriesId !== null],
  ];
  return availability.filter(([, isAvailable]) => isAvailable).map(([name]) => name);
}

/** What the task most likely needs from a dispatcher next. */
export function getPrimaryAction(task: Task): TaskActionName | 'shareProof' {
  if (task.checkInState === 'pending') return 'review';
  if (task.replacedByTaskId) return 'openReplacement';
  if (task.status === 'completed' && task.checkInState === 'confirmed') return 'shareProof';
  if (isClosedStatus(task.status)) return 'duplicate';
  if (task.status === 'draft' || task.status === 'declined') return 'assign';
  if (task.failedVisitAt) return 'reschedule';
  return task.status === 'assigned' ? 'edit' : 'message';
}
