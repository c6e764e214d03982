import type { TaskVersion } from '@waypost/domain/bulk-actions';
import type { Task } from '@waypost/domain/task';
import type { BulkSheetCallbacks } from './BulkActionSheet';

export type SelectionAction = 'assign' | 'reschedule' | 'cancel';

export interface SelectionSheetProps extends BulkSheetCallbacks {
  tasks: Task[];
}

export function listTaskVersions(tasks: Task[]): TaskVersion[] {
  return tasks.map(({ id, version }) => ({ id, version }));
}

/** "Inspect gas line and 2 more" */
export function summarizeTitles([firstTask, ...otherTasks]: Task[]): string | undefined {
  if (!firstTask || otherTasks.length === 0) return firstTask?.title;
  return `${firstTask.title} and ${otherTasks.length} more`;
}
