import { randomUUID } from 'node:crypto';
import type { Task } from '@waypost/domain/task';
import type { TaskEvent } from '@waypost/domain/task-event';
import type { UserContext } from '../../context';
import { saveTaskAddresses } from '../geocoding/task-addresses';
import { announceTaskChanges } from '../push/task-announcements';
import { insertTaskEvents } from './task-events.queries';
import { upsertTasks } from './tasks.queries';

/** One write to one task, built in memory. Every task write is stored through saveTaskChanges. */
export interface TaskChange {
  /** Null for a new task. */
  previousTask: Task | null;
  task: Task;
  /** Null for a change that history does not show. */
  event: TaskEvent | null;
}

export interface RecordedTaskChange extends TaskChange {
  event: TaskEvent;
}

type EventFields = Pick<TaskEvent, 'type'> &
  Partial<Pick<TaskEvent, 'clientId' | 'text' | 'mediaIds' | 'lat' | 'lng' | 'details' | 'at'>>;

export function buildTaskChange(
  { user, now }: UserContext,
  previousTask: Task | null,
  task: Task,
  fields: EventFields,
): RecordedTaskChange {
  const isStatusChanged = previousTask?.status !== task.status;
  return {
    previousTask,
    task: { ...task, updatedAt: now },
    event: {
      id: randomUUID(),
      taskId: task.id,
      userId: user.id,
      userName: user.displayName,
      clientId: fields.clientId ?? null,
      type: fields.type,
      fromStatus: isStatusChanged ? (previousTask?.status ?? null) : null,
      toStatus: isStatusChanged ? task.status : null,
      taskVersion: task.version,
      text: fields.text || null,
      mediaIds: fields.mediaIds ?? [],
      lat: fields.lat ?? null,
      lng: fields.lng ?? null,
      details: fields.details ?? {},
      at: fields.at ?? now,
      receivedAt: now,
    },
  };
}

/**
 * Stores the tasks and events, and notifies the users concerned, in a fixed number of statements.
 * `changes` holds at most one change per task, and the transaction must have locked each previousTask.
 */
export async function saveTaskChanges(transaction: UserContext, changes: TaskChange[]): Promise<void> {
  if (changes.length === 0) return;
  const tasks = changes.map((change) => change.task);
  const events = changes.flatMap((change) => change.event ?? []);
  await upsertTasks(transaction, tasks);
  await insertTaskEvents(transaction, events);
  await saveTaskAddresses(transaction, changes);
  await announceTaskChanges(transaction, changes);
}
