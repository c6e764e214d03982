import type { Task } from '@waypost/domain/task';
import { OPEN_STATUSES } from '@waypost/domain/task-status';
import { queryRows, type CompanyScope } from '../../database/database';
import { taskColumns } from '../tasks/tasks.queries';

/** Locks in number order, as lockTasksByIds does. Without `startsBefore`, it locks every open task. */
export function lockOpenTasksOfAssignee(
  { database, company }: CompanyScope,
  assigneeId: string,
  startsBefore = 'infinity',
): Promise<Task[]> {
  return queryRows(
    database,
    `SELECT ${taskColumns.selectList} FROM tasks
     WHERE company_id = $1 AND assignee_id = $2 AND status = ANY($3) AND window_start < $4
     ORDER BY number FOR NO KEY UPDATE`,
    [company.id, assigneeId, OPEN_STATUSES, startsBefore],
  );
}
