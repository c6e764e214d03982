import {
  mapTaskSchema,
  MAX_MAP_TASK_COUNT,
  type MapTask,
  type MapTasksQuery,
} from '@waypost/domain/live-map';
import { getEndOfDate, getStartOfDate } from '@waypost/domain/time';
import type { UserContext } from '../../context';
import { mapColumns } from '../../database/columns';
import { queryRows } from '../../database/database';

const mapTaskColumns = mapColumns<MapTask>('tasks', mapTaskSchema.keyof().options);

/** Work in progress, the tasks of `date`, and earlier unfinished ones. The limit drops the oldest. */
export function listMapTasks(
  { database, company }: UserContext,
  { date, taskIds }: MapTasksQuery,
): Promise<MapTask[]> {
  return queryRows(
    database,
    `SELECT ${mapTaskColumns.selectList} FROM tasks
     WHERE company_id = $1
       AND ($4::uuid[] IS NULL OR id = ANY($4))
       AND (
         status = 'in_progress'
         OR (status IN ('draft', 'assigned', 'accepted', 'declined') AND window_start < $3)
         OR (status = 'completed' AND window_start >= $2 AND window_start < $3)
       )
     ORDER BY window_start DESC, number DESC
     LIMIT $5`,
    [
      company.id,
      getStartOfDate(date, company.timezone),
      getEndOfDate(date, company.timezone),
      taskIds,
      MAX_MAP_TASK_COUNT,
    ],
  );
}
