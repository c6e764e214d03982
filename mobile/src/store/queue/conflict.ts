import type { AttemptedAction, TaskEvent } from '@waypost/domain/task-event';
import type { TaskDetail } from '@waypost/domain/task-responses';
import type { TaskStatus } from '@waypost/domain/task-status';
import type { User } from '@waypost/domain/user';
import {
  getTargetStatus,
  isAllowedInStatus,
  isVersioned,
  type CommentMutation,
  type TaskMutation,
  type VersionedMutation,
} from './mutation';

const ACTIONS_BY_TARGET_STATUS = {
  accepted: 'accept',
  declined: 'decline',
  in_progress: 'check_in',
  completed: 'complete',
} as const;

/** What the employee has recorded on a task, sent or not. */
export interface WorkSummary {
  photoIds: string[];
  commentCount: number;
  hasFormResponse: boolean;
}

/** A version conflict that the user has not yet acknowledged or decided. */
export interface Conflict {
  taskId: string;
  taskLabel: string;
  /** The version that the user is shown. "Send again" builds on it, so a later change conflicts anew. */
  version: number;
  status: TaskStatus;
  isReassigned: boolean;
  /** The dispatchers' changes that are newer than the version of the mutation. A former assignee cannot read them. */
  dispatcherEvents: TaskEvent[];
  /** The clientIds of the mutations that are no longer allowed, and go to history as comments. */
  disallowedIds: string[];
  work: WorkSummary;
  /** The user closed the sheet without deciding. */
  isPostponed: boolean;
}

export function getAction(mutation: VersionedMutation): AttemptedAction {
  return ACTIONS_BY_TARGET_STATUS[getTargetStatus(mutation)];
}

/** Keeps the clientId, so that the server stores the action or the comment, and never both. */
export function convertToComment(mutation: VersionedMutation): CommentMutation {
  const { version, body, ...fields } = mutation;
  const { text, lat, lng } = body;
  return {
    ...fields,
    type: 'comment',
    problem: null,
    body: { text, lat, lng, attemptedAction: getAction(mutation) },
  };
}

function listDisallowedMutations(
  mutations: VersionedMutation[],
  serverStatus: TaskStatus,
): VersionedMutation[] {
  const disallowedMutations = [];
  let status = serverStatus;
  for (const mutation of mutations) {
    if (isAllowedInStatus(mutation, status)) status = getTargetStatus(mutation);
    else disallowedMutations.push(mutation);
  }
  return disallowedMutations;
}

function summarizeWork(detail: TaskDetail, mutations: TaskMutation[], userId: string): WorkSummary {
  const events = detail.events.filter((event) => event.userId === userId);
  const responses = detail.formResponses.filter((response) => response.userId === userId);
  const media = [...detail.media, ...mutations.flatMap((mutation) => mutation.media)];
  const photos = media.filter(({ kind, ownerId }) => kind === 'photo' && ownerId === userId);
  const queuedComments = mutations.filter(
    (mutation) => mutation.type !== 'form_response' && mutation.body.text,
  );
  return {
    photoIds: [...new Set(photos.map(({ id }) => id))],
    commentCount: events.filter((event) => event.text).length + queuedComments.length,
    hasFormResponse: responses.length > 0 || mutations.some(({ type }) => type === 'form_response'),
  };
}

/** `queuedMutations` are those of the task, starting with `refusedMutation`. */
export function buildConflict(
  refusedMutation: VersionedMutation,
  queuedMutations: TaskMutation[],
  detail: TaskDetail,
  { id: userId, role }: User,
): Conflict {
  const { task, events } = detail;
  const isReassigned = task.assigneeId !== userId || role !== 'employee';
  const versionedMutations = queuedMutations.filter(isVersioned);
  const disallowedMutations = isReassigned
    ? versionedMutations
    : listDisallowedMutations(versionedMutations, task.status);
  return {
    taskId: task.id,
    taskLabel: refusedMutation.taskLabel,
    version: task.version,
    status: task.status,
    isReassigned,
    dispatcherEvents: events
      .filter((event) => event.type === 'status' || event.type === 'edit')
      .filter((event) => event.userId !== userId && event.taskVersion > refusedMutation.version),
    disallowedIds: disallowedMutations.map(({ clientId }) => clientId),
    work: summarizeWork(detail, queuedMutations, userId),
    isPostponed: false,
  };
}
