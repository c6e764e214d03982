import { taskSchema, type Task } from '@waypost/domain/task';
import { OPEN_STATUSES } from '@waypost/domain/task-status';
import { mapColumns } from '../../database/columns';
import { queryOptionalRow, queryRow, queryRows, type CompanyScope } from '../../database/database';

export const taskColumns = mapColumns<Task>('tasks', taskSchema.keyof().options);

const SELECT_TASKS_BY_IDS = `SELECT ${taskColumns.selectList} FROM tasks WHERE company_id = $1 AND id = ANY($2)`;

export function listTasksByIds({ database, company }: CompanyScope, taskIds: string[]): Promise<Task[]> {
  return queryRows(database, SELECT_TASKS_BY_IDS, [company.id, taskIds]);
}

/** Locks in number order, so that transactions over overlapping tasks cannot deadlock. */
export function lockTasksByIds({ database, company }: CompanyScope, taskIds: string[]): Promise<Task[]> {
  return queryRows(database, `${SELECT_TASKS_BY_IDS} ORDER BY number FOR NO KEY UPDATE`, [
    company.id,
    taskIds,
  ]);
}

/** The assignee's open tasks, and the others whose window ends or whose last change is after `since`. */
export function listCurrentTasksOfAssignee(
  { database, company }: CompanyScope,
  assigneeId: string,
  since: string,
): Promise<Task[]> {
  return queryRows(
    database,
    `SELECT ${taskColumns.selectList} FROM tasks
     WHERE company_id = $1 AND assignee_id = $2 AND (status = ANY($3) OR greatest(window_end, updated_at) >= $4)
     ORDER BY window_start, number`,
    [company.id, assigneeId, OPEN_STATUSES, since],
  );
}

/** Reserves `count` consecutive task numbers and returns the first. */
export async function allocateTaskNumbers(
  { database, company }: CompanyScope,
  count: number,
): Promise<number> {
  const { lastNumber } = await queryRow<{ lastNumber: number }>(
    database,
    `UPDATE companies SET last_task_number = last_task_number + $2 WHERE id = $1
     RETURNING last_task_number AS "lastNumber"`,
    [company.id, count],
  );
  return lastNumber - count + 1;
}

export async function upsertTasks({ database, company }: CompanyScope, tasks: Task[]): Promise<void> {
  await database.query(
    `WITH saved_tasks AS (
       INSERT INTO tasks (${taskColumns.nameList})
       SELECT ${taskColumns.nameList} FROM json_populate_recordset(NULL::tasks, $2) WHERE company_id = $1
       ON CONFLICT (id) DO UPDATE SET ${taskColumns.upsertList} WHERE tasks.company_id = $1
       RETURNING id, assignee_id
     )
     INSERT INTO task_assignees (company_id, task_id, user_id)
     SELECT $1, id, assignee_id FROM saved_tasks WHERE assignee_id IS NOT NULL
     ON CONFLICT DO NOTHING`,
    [company.id, taskColumns.serializeRows(tasks)],
  );
}

export async function wasEverAssigned(
  { database, company }: CompanyScope,
  taskId: string,
  userId: string,
): Promise<boolean> {
  const row = await queryOptionalRow(
    database,
    'SELECT 1 FROM task_assignees WHERE company_id = $1 AND task_id = $2 AND user_id = $3',
    [company.id, taskId, userId],
  );
  return row !== null;
}
