import type { TaskVersion } from '@waypost/domain/bulk-actions';
import type { Task } from '@waypost/domain/task';
import { formatCount } from '../../format/text';
import type { BulkSheetCallbacks } from './BulkActionSheet';

export type SelectionAction = 'assign' | 'reschedule' | 'cancel';

export interface SelectionSheetProps extends BulkSheetCallbacks {
  tasks: Task[];
}

export function listTaskVersions(tasks: Task[]): TaskVersion[] {
  return tasks.map(({ id, version }) => ({ id, version }));
}

/** "Assign task", "Assign 3 tasks" */
export function formatActionLabel(verb: string, tasks: Task[]): string {
  return tasks.length === 1 ? `${verb} task` : `${verb} ${tasks.length} tasks`;
}

/** Starts a sentence about `count` of `tasks`: "This task was", "2 tasks were". */
export function formatSubset(count: number, tasks: Task[]): string {
  return tasks.length === 1 ? 'This task was' : formatCount(count, 'task was', 'tasks were');
}

/** "Inspect gas line and 2 more" */
export function summarizeTitles([firstTask, ...otherTasks]: Task[]): string | undefined {
  if (!firstTask || otherTasks.length === 0) return firstTask?.title;
  return `${firstTask.title} and ${otherTasks.length} more`;
}
