import { groupItems, splitIntoChunks } from '@waypost/domain/collections';
import type { UserContext } from '../../context';
import { MAX_IDS_PER_EVENT, publishEvents, type ServerEvent } from '../../realtime/server-events';
import type { TaskChange } from '../tasks/task-changes';
import { listActiveDispatchers } from '../users/users.queries';
import { enqueuePushes } from './push.jobs';
import { buildTaskPushes, shouldNotifyDispatchers } from './task-pushes';

function listAffectedEmployeeIds({ previousTask, task }: TaskChange): string[] {
  return [...new Set([previousTask?.assigneeId, task.assigneeId])].flatMap((id) => id ?? []);
}

function buildTaskEvents(companyId: string, changes: TaskChange[]): ServerEvent[] {
  const changesByRecipients = groupItems(changes, (change) => listAffectedEmployeeIds(change).join());
  return [...changesByRecipients.values()]
    .flatMap((group) => splitIntoChunks(group, MAX_IDS_PER_EVENT))
    .map((chunk) => ({
      type: 'tasks_changed',
      companyId,
      taskIds: chunk.map((change) => change.task.id),
      employeeIds: [...new Set(chunk.flatMap(listAffectedEmployeeIds))],
    }));
}

/** Sends the socket events and the pushes for `changes` when the transaction commits. */
export async function announceTaskChanges(transaction: UserContext, changes: TaskChange[]): Promise<void> {
  const dispatchers = changes.some(shouldNotifyDispatchers) ? await listActiveDispatchers(transaction) : [];
  const dispatcherIds = dispatchers.map((dispatcher) => dispatcher.id);
  await enqueuePushes(transaction, buildTaskPushes(changes, dispatcherIds));
  await publishEvents(transaction.database, buildTaskEvents(transaction.company.id, changes));
}
