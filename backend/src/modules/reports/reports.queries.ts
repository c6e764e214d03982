import { listRangeDates, type ReportDay, type ReportRange } from '@waypost/domain/report';
import type { Task } from '@waypost/domain/task';
import type { TaskStatus } from '@waypost/domain/task-status';
import { getStartOfDate } from '@waypost/domain/time';
import type { UserContext } from '../../context';
import { mapColumns } from '../../database/columns';
import { queryRows } from '../../database/database';
import { streamRows, type RowConsumer } from '../../database/row-stream';
import { QueryParameters } from '../task-list/query-parameters';
import { buildFilterConditions, OUTCOME_CONDITIONS } from '../task-list/task-filters';

// Every condition here is one of the Board's filters, so a figure opens exactly the tasks that it counts.

const DURATION_MINUTES = `CASE WHEN ${OUTCOME_CONDITIONS.measured}
  THEN date_part('epoch', completed_at - checked_in_at) / 60 END`;

/** The tasks of one assignee that have one status. */
export interface TaskGroup {
  assigneeId: string | null;
  status: TaskStatus;
  taskCount: number;
  replacedCount: number;
  failedVisitCount: number;
  measuredCount: number;
  onTimeCount: number;
  totalDurationMinutes: number;
}

export function listTaskGroups(context: UserContext, range: ReportRange): Promise<TaskGroup[]> {
  const parameters = new QueryParameters();
  return queryRows(
    context.database,
    `SELECT assignee_id AS "assigneeId", status, count(*)::int AS "taskCount",
       count(*) FILTER (WHERE ${OUTCOME_CONDITIONS.replaced})::int AS "replacedCount",
       count(*) FILTER (WHERE ${OUTCOME_CONDITIONS.failed_visit})::int AS "failedVisitCount",
       count(*) FILTER (WHERE ${OUTCOME_CONDITIONS.measured})::int AS "measuredCount",
       count(*) FILTER (WHERE ${OUTCOME_CONDITIONS.on_time})::int AS "onTimeCount",
       coalesce(sum(${DURATION_MINUTES}), 0) AS "totalDurationMinutes"
     FROM tasks
     WHERE ${buildFilterConditions(context, range, parameters).join(' AND ')}
     GROUP BY assignee_id, status`,
    parameters.values,
  );
}

export async function listReportDays(context: UserContext, range: ReportRange): Promise<ReportDay[]> {
  const dates = listRangeDates(range);
  // Not AT TIME ZONE, because PostgreSQL's timezone rules can differ from those of the date filters.
  const dayStarts = dates.map((date) => getStartOfDate(date, context.company.timezone));
  const parameters = new QueryParameters();
  const rows = await queryRows<{ dayIndex: number; taskCount: number }>(
    context.database,
    `SELECT width_bucket(window_start, ${parameters.addValue(dayStarts)}::timestamptz[]) - 1 AS "dayIndex",
       count(*)::int AS "taskCount"
     FROM tasks
     WHERE ${buildFilterConditions(context, { ...range, status: ['completed'] }, parameters).join(' AND ')}
     GROUP BY "dayIndex"`,
    parameters.values,
  );
  const countsByDayIndex = new Map(rows.map(({ dayIndex, taskCount }) => [dayIndex, taskCount]));
  return dates.map((date, dayIndex) => ({ date, completedCount: countsByDayIndex.get(dayIndex) ?? 0 }));
}

const EXPORTED_FIELDS = [
  'number',
  'title',
  'reference',
  'clientName',
  'address',
  'status',
  'priority',
  'windowStart',
  'windowEnd',
  'checkInState',
  'checkedInAt',
  'completedAt',
  'declineReason',
] as const;

export interface ExportedTask extends Pick<Task, (typeof EXPORTED_FIELDS)[number]> {
  assigneeName: string | null;
  isReplaced: boolean;
  hasFailedVisit: boolean;
  /** Null unless the task is completed with a confirmed check-in, as is durationMinutes. */
  isOnTime: boolean | null;
  durationMinutes: number | null;
}

export function streamExportedTasks(
  context: UserContext,
  range: ReportRange,
  consumeTasks: RowConsumer<ExportedTask>,
): Promise<void> {
  const parameters = new QueryParameters();
  return streamRows(
    context.pool,
    `SELECT ${mapColumns<Task>('tasks', EXPORTED_FIELDS).selectList},
       (SELECT display_name FROM users WHERE users.id = assignee_id) AS "assigneeName",
       ${OUTCOME_CONDITIONS.replaced} AS "isReplaced",
       ${OUTCOME_CONDITIONS.failed_visit} AS "hasFailedVisit",
       CASE WHEN ${OUTCOME_CONDITIONS.measured} THEN ${OUTCOME_CONDITIONS.on_time} END AS "isOnTime",
       ${DURATION_MINUTES} AS "durationMinutes"
     FROM tasks
     WHERE ${buildFilterConditions(context, range, parameters).join(' AND ')}
     ORDER BY window_start, number`,
    parameters.values,
    consumeTasks,
  );
}
