import type { CheckIn } from '@waypost/domain/check-in';
import { groupItems } from '@waypost/domain/collections';
import type { Task } from '@waypost/domain/task';
import type { EmployeeTasksResponse, TaskRecords } from '@waypost/domain/task-responses';

/** A task with everything recorded on it, oldest first. */
export interface TaskEntry extends Omit<TaskRecords, 'templates'> {
  task: Task;
}

export function splitIntoEntries(response: EmployeeTasksResponse): TaskEntry[] {
  const events = groupItems(response.events, ({ taskId }) => taskId);
  const checkIns = groupItems(response.checkIns, ({ taskId }) => taskId);
  const formResponses = groupItems(response.formResponses, ({ taskId }) => taskId);
  const media = groupItems(response.media, ({ taskId }) => taskId);
  return response.tasks.map((task) => ({
    task,
    events: events.get(task.id) ?? [],
    checkIns: checkIns.get(task.id) ?? [],
    formResponses: formResponses.get(task.id) ?? [],
    media: media.get(task.id) ?? [],
  }));
}

function isOlderTask(task: Task, other: Task): boolean {
  return task.version === other.version ? task.updatedAt < other.updatedAt : task.version < other.version;
}

/** Of two records with one id, the later replaces the earlier and takes its index. */
function mergeRecords<Item extends { id: string }>(...lists: Item[][]): Item[] {
  return [...new Map(lists.flat().map((record) => [record.id, record])).values()];
}

function sortByTime<Item>(records: Item[], getTime: (record: Item) => string): Item[] {
  return records.sort((first, second) => Date.parse(getTime(first)) - Date.parse(getTime(second)));
}

function isReviewed(checkIn: CheckIn): boolean {
  return checkIn.state !== 'pending';
}

/** Responses can arrive in any order, so the newer task wins and no record is dropped. */
export function mergeEntries(stored: TaskEntry, received: TaskEntry): TaskEntry {
  return {
    task: isOlderTask(received.task, stored.task) ? stored.task : received.task,
    events: sortByTime(mergeRecords(stored.events, received.events), ({ at }) => at),
    checkIns: mergeRecords(stored.checkIns, received.checkIns, stored.checkIns.filter(isReviewed)),
    formResponses: sortByTime(
      mergeRecords(stored.formResponses, received.formResponses),
      ({ submittedAt }) => submittedAt,
    ),
    media: mergeRecords(stored.media, received.media),
  };
}
