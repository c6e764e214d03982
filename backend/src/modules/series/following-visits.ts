import { isReplacedByAssignment } from '@waypost/domain/bulk-actions';
import { createNotFoundError } from '@waypost/domain/errors';
import { buildWindowOnDate, type LocalWindow } from '@waypost/domain/local-window';
import type { FollowingVisitsRequest } from '@waypost/domain/series';
import type { Task, TaskFields } from '@waypost/domain/task';
import { isClosedStatus } from '@waypost/domain/task-status';
import { getLocalDate } from '@waypost/domain/time';
import type { UserContext } from '../../context';
import { buildCancellation, buildEdit, buildReplacement } from '../tasks/dispatch-changes';
import { lockTaskAtVersion } from '../tasks/task-access';
import type { TaskChange } from '../tasks/task-changes';
import { loadTaskReferences } from '../tasks/task-references';
import { allocateTaskNumbers, lockTasksByIds } from '../tasks/tasks.queries';
import { getToday } from './visit-generation';
import { deleteVisitLinks, listVisitLinksWithReplacements } from './visits.queries';

interface Visit {
  occurrenceDate: string;
  task: Task;
}

interface FollowingVisits {
  firstDate: string;
  visits: Visit[];
}

/** Closed visits are left out, and so are started ones other than `fromTask` itself. */
export async function lockFollowingVisits(
  transaction: UserContext,
  seriesId: string,
  { fromTask }: FollowingVisitsRequest,
): Promise<FollowingVisits> {
  const links = await listVisitLinksWithReplacements(transaction, seriesId);
  const firstLink = links.find(({ taskId }) => taskId === fromTask?.id);
  if (fromTask && !firstLink) throw createNotFoundError('Visit', fromTask.id);

  const firstDate = firstLink?.occurrenceDate ?? getToday(transaction);
  const followingLinks = links.filter(({ occurrenceDate }) => occurrenceDate >= firstDate);
  const tasks = await lockTasksByIds(
    transaction,
    followingLinks.map(({ taskId }) => taskId),
  );
  if (fromTask) await lockTaskAtVersion(transaction, fromTask.id, fromTask.version);

  const affectedTasks = tasks.filter(
    ({ id, status }) => !isClosedStatus(status) && (status !== 'in_progress' || id === fromTask?.id),
  );
  const visits = followingLinks.flatMap(({ taskId, occurrenceDate }) => {
    const task = affectedTasks.find(({ id }) => id === taskId);
    return task ? { occurrenceDate, task } : [];
  });
  return { firstDate, visits };
}

/** Frees the dates of `visits`, so that a later schedule can use them, and returns the cancellations to save. */
export async function releaseVisits(
  transaction: UserContext,
  seriesId: string,
  visits: Visit[],
  reason: string | undefined,
): Promise<TaskChange[]> {
  await deleteVisitLinks(
    transaction,
    seriesId,
    visits.map((visit) => visit.occurrenceDate),
  );
  return visits.map(({ task }) => buildCancellation(transaction, task, reason));
}

/** No task returns to draft, so removing its assignee needs a replacement too. */
function needsReplacement(task: Task, { assigneeId }: Partial<TaskFields>): boolean {
  if (assigneeId === undefined) return false;
  return assigneeId === null ? task.status !== 'draft' : isReplacedByAssignment(task, assigneeId);
}

/** Each visit keeps its date, and whatever was edited on it alone and is not in `fields` or `localWindow`. */
export async function buildVisitEdits(
  transaction: UserContext,
  visits: Visit[],
  fields: Partial<TaskFields>,
  localWindow: LocalWindow | null,
): Promise<TaskChange[]> {
  const { timezone } = transaction.company;
  const tasks = visits.map((visit) => visit.task);
  const references = await loadTaskReferences(transaction, [fields, ...tasks]);
  const replacementCount = tasks.filter((task) => needsReplacement(task, fields)).length;
  let nextNumber = await allocateTaskNumbers(transaction, replacementCount);

  return tasks.flatMap((task) => {
    const window =
      localWindow && buildWindowOnDate(getLocalDate(task.windowStart, timezone), localWindow, timezone);
    const editedFields = { ...fields, ...window };
    return needsReplacement(task, fields)
      ? buildReplacement(transaction, references, task, editedFields, nextNumber++)
      : (buildEdit(transaction, references, task, editedFields) ?? []);
  });
}
