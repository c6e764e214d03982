import type { Task } from '@waypost/domain/task';
import { queryRow, type CompanyScope } from '../../database/database';

/** When the assignee of `task` last completed another task, at or before `latestTime`. */
export async function findPreviousCompletionTime(
  { database, company }: CompanyScope,
  task: Task,
  latestTime: string,
): Promise<string | null> {
  const { completedAt } = await queryRow<{ completedAt: string | null }>(
    database,
    `SELECT max(completed_at) AS "completedAt" FROM tasks
     WHERE company_id = $1 AND assignee_id = $2 AND id <> $3 AND completed_at <= $4`,
    [company.id, task.assigneeId, task.id, latestTime],
  );
  return completedAt;
}
