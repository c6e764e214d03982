import type { Task } from '@waypost/domain/task';
import type { TaskListQuery, TaskListResponse } from '@waypost/domain/task-list';
import { getEndOfDate, getStartOfDate } from '@waypost/domain/time';
import type { UserContext } from '../../context';
import { queryRows } from '../../database/database';
import { taskColumns } from '../tasks/tasks.queries';

export async function listTaskPage(
  { database, company }: UserContext,
  query: TaskListQuery,
): Promise<TaskListResponse> {
  const rows = await queryRows<Task>(
    database,
    `SELECT ${taskColumns.selectList} FROM tasks
     WHERE company_id = $1
       AND ($2::timestamptz IS NULL OR window_start >= $2)
       AND ($3::timestamptz IS NULL OR window_start < $3)
       AND ($4::task_status IS NULL OR status = $4)
       AND ($5::uuid IS NULL OR assignee_id = $5)
       AND ($6::text IS NULL OR strpos(lower(concat_ws(' ', number, title, client_name, address)), lower($6)) > 0)
       AND ($7::uuid IS NULL OR (window_start, number) >
         (SELECT window_start, number FROM tasks WHERE company_id = $1 AND id = $7))
     ORDER BY window_start, number
     LIMIT $8`,
    [
      company.id,
      query.startDate && getStartOfDate(query.startDate, company.timezone),
      query.endDate && getEndOfDate(query.endDate, company.timezone),
      query.status,
      query.assigneeId,
      query.search,
      query.cursor,
      query.limit + 1,
    ],
  );
  const tasks = rows.slice(0, query.limit);
  return { tasks, nextCursor: rows.length > query.limit ? (tasks.at(-1)?.id ?? null) : null };
}
