import type { PlanTask } from '@waypost/domain/day-plan';
import type { Task } from '@waypost/domain/task';
import { OPEN_STATUSES } from '@waypost/domain/task-status';
import { queryRows, type CompanyScope } from '../../database/database';
import { taskColumns } from '../tasks/tasks.queries';

interface PlannableTaskFilter {
  employeeIds: string[];
  dateStart: string;
  dateEnd: string;
  workStart: string;
  todayStart: string;
  limit: number;
}

/**
 * The unassigned tasks and the employees' open tasks whose window starts on the date or is still open at
 * workStart, unless another day's plan holds them. Work that was started on the date always counts.
 */
export function listPlannableTasks(
  { database, company }: CompanyScope,
  filter: PlannableTaskFilter,
): Promise<Task[]> {
  const { employeeIds, dateStart, dateEnd, workStart, todayStart, limit } = filter;
  return queryRows(
    database,
    `SELECT ${taskColumns.selectList} FROM tasks
     WHERE company_id = $1
       AND (status IN ('draft', 'declined') OR (status = ANY($2) AND assignee_id = ANY($3)))
       AND (
         (status = 'in_progress' AND checked_in_at >= $4)
         OR (
           window_start < $5 AND (window_start >= $4 OR window_end > $6)
           AND (planned_arrival IS NULL OR planned_arrival < $7 OR planned_arrival > window_end
             OR (planned_arrival >= $4 AND planned_arrival < $5))
         )
       )
     ORDER BY number
     LIMIT $8`,
    [company.id, OPEN_STATUSES, employeeIds, dateStart, dateEnd, workStart, todayStart, limit],
  );
}

export async function loadPlanTasks({ database, company }: CompanyScope, tasks: Task[]): Promise<PlanTask[]> {
  const declines = await queryRows<{ taskId: string; userIds: string[] }>(
    database,
    `SELECT task_id AS "taskId", array_agg(DISTINCT user_id) AS "userIds" FROM task_events
     WHERE company_id = $1 AND task_id = ANY($2) AND to_status = 'declined'
     GROUP BY task_id`,
    [company.id, tasks.map((task) => task.id)],
  );
  const userIdsByTaskId = new Map(declines.map(({ taskId, userIds }) => [taskId, userIds]));
  return tasks.map((task) => ({ ...task, declinedByUserIds: userIdsByTaskId.get(task.id) ?? [] }));
}
