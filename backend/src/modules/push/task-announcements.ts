import { groupItems, splitIntoChunks } from '@waypost/domain/collections';
import type { UserContext } from '../../context';
import { MAX_IDS_PER_EVENT, publishEvents, type ServerEvent } from '../../realtime/server-events';
import type { TaskChange } from '../tasks/task-changes';

function listAffectedEmployeeIds({ previousTask, task }: TaskChange): string[] {
  return [...new Set([previousTask?.assigneeId, task.assigneeId])].flatMap((id) => id ?? []);
}

export async function announceTaskChanges(
  { database, company }: UserContext,
  changes: TaskChange[],
): Promise<void> {
  const changesByAudience = groupItems(changes, (change) => listAffectedEmployeeIds(change).join());
  const events = [...changesByAudience.values()]
    .flatMap((group) => splitIntoChunks(group, MAX_IDS_PER_EVENT))
    .map((chunk): ServerEvent => ({
      type: 'tasks_changed',
      companyId: company.id,
      taskIds: chunk.map((change) => change.task.id),
      employeeIds: [...new Set(chunk.flatMap(listAffectedEmployeeIds))],
    }));
  await publishEvents(database, events);
}
