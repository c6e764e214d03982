import { taskEventSchema, type TaskEvent } from '@waypost/domain/task-event';
import { mapColumns } from '../../database/columns';
import { queryRow, queryRows, type CompanyScope } from '../../database/database';

const eventColumns = mapColumns<TaskEvent>('task_events', taskEventSchema.keyof().options);

export async function insertTaskEvents(
  { database, company }: CompanyScope,
  events: TaskEvent[],
): Promise<void> {
  await database.query(
    `INSERT INTO task_events (company_id, ${eventColumns.nameList})
     SELECT $1, ${eventColumns.nameList} FROM json_populate_recordset(NULL::task_events, $2)`,
    [company.id, eventColumns.serializeRows(events)],
  );
}

export function listTaskEvents({ database, company }: CompanyScope, taskIds: string[]): Promise<TaskEvent[]> {
  return queryRows(
    database,
    `SELECT ${eventColumns.selectList} FROM task_events
     WHERE company_id = $1 AND task_id = ANY($2) ORDER BY at, sequence_number`,
    [company.id, taskIds],
  );
}

export async function findLastStatusChangeTime(
  { database, company }: CompanyScope,
  taskId: string,
  userId: string,
): Promise<string | null> {
  const { at } = await queryRow<{ at: string | null }>(
    database,
    `SELECT max(at) AS at FROM task_events
     WHERE company_id = $1 AND task_id = $2 AND user_id = $3 AND to_status IS NOT NULL`,
    [company.id, taskId, userId],
  );
  return at;
}
