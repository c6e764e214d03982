// Predicts what the server will store for queued mutations, with the functions that the server uses.
import { evaluateCheckIn, type CheckIn } from '@waypost/domain/check-in';
import type { Task } from '@waypost/domain/task';
import type { TaskEvent } from '@waypost/domain/task-event';
import { applyCheckIn, applyComment, applyStatusChange } from '@waypost/domain/task-updates';
import {
  getTargetStatus,
  isAllowedInStatus,
  type CheckInMutation,
  type CommentMutation,
  type TaskMutation,
  type VersionedMutation,
} from '../queue/mutation';
import type { TaskEntry } from './task-entry';

export type Author = Pick<TaskEvent, 'userId' | 'userName'>;

type EventMutation = VersionedMutation | CommentMutation;

function predictCheckIn(
  task: Task,
  { clientId, at, media, body }: CheckInMutation,
  { userId }: Author,
): CheckIn {
  const { lat, lng, isMocked } = body;
  const mediaIds = media.map(({ id }) => id);
  return {
    id: clientId,
    taskId: task.id,
    userId,
    lat,
    lng,
    isMocked,
    at,
    mediaIds,
    reviewedBy: null,
    ...evaluateCheckIn(task, body),
  };
}

function predictTask(task: Task, mutation: EventMutation, author: Author): Task {
  const { at } = mutation;
  if (mutation.type === 'comment') return applyComment(task, { ...mutation.body, at });
  // A dispatcher's change that arrived with a refetch takes precedence.
  if (!isAllowedInStatus(mutation, task.status)) return task;
  if (mutation.type === 'status') return applyStatusChange(task, { ...mutation.body, at });
  return applyCheckIn(task, predictCheckIn(task, mutation, author));
}

function predictEventKind(mutation: EventMutation): Pick<TaskEvent, 'type' | 'toStatus' | 'details'> {
  if (mutation.type === 'comment') {
    const { text, attemptedAction, failedVisitReason } = mutation.body;
    const type = text || attemptedAction || failedVisitReason ? 'comment' : 'photo';
    return { type, toStatus: null, details: { attemptedAction, failedVisitReason } };
  }
  const toStatus = getTargetStatus(mutation);
  if (mutation.type === 'status') return { type: 'status', toStatus, details: {} };
  return { type: 'checkin', toStatus, details: { checkInId: mutation.clientId } };
}

function predictEvent(task: Task, mutation: EventMutation, author: Author): TaskEvent {
  const { clientId, at, media, body } = mutation;
  return {
    ...author,
    ...predictEventKind(mutation),
    id: clientId,
    clientId,
    taskId: task.id,
    taskVersion: task.version,
    fromStatus: null,
    text: body.text || null,
    mediaIds: media.map(({ id }) => id),
    lat: body.lat ?? null,
    lng: body.lng ?? null,
    at,
    receivedAt: at,
  };
}

/** The predicted records have the mutation's clientId as their id. */
export function applyMutation(entry: TaskEntry, mutation: TaskMutation, author: Author): TaskEntry {
  const { task, events, checkIns, formResponses } = entry;
  const { clientId, taskId, at } = mutation;
  // After a lost response, a refetch can bring the result of a mutation that is still queued.
  if (events.some((event) => event.clientId === clientId)) return entry;

  const newMedia = mutation.media.filter((file) => !entry.media.some(({ id }) => id === file.id));
  const media = [...entry.media, ...newMedia.map((file) => ({ ...file, taskId, uploaded: false }))];
  if (mutation.type === 'form_response') {
    const response = { ...author, ...mutation.body, id: clientId, taskId, submittedAt: at };
    return { ...entry, media, formResponses: [...formResponses, response] };
  }
  return {
    task: predictTask(task, mutation, author),
    events: [...events, predictEvent(task, mutation, author)],
    checkIns: mutation.type === 'check_in' ? [...checkIns, predictCheckIn(task, mutation, author)] : checkIns,
    formResponses,
    media,
  };
}
