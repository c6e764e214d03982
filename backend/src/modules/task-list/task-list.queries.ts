import { timestampSchema } from '@waypost/domain/primitives';
import type { Task } from '@waypost/domain/task';
import {
  ATTENTION_REASONS,
  type TaskCounts,
  type TaskFilters,
  type TaskListQuery,
  type TaskListResponse,
  type TaskSort,
  type TaskSortColumn,
} from '@waypost/domain/task-list';
import { TASK_STATUSES } from '@waypost/domain/task-status';
import { getLocalDate } from '@waypost/domain/time';
import { z } from 'zod';
import type { UserContext } from '../../context';
import { queryRow, queryRows } from '../../database/database';
import { taskColumns } from '../tasks/tasks.queries';
import { QueryParameters } from './query-parameters';
import { decodeCursor, encodeCursor, type SortKey } from './task-cursor';
import { buildFilterConditions } from './task-filters';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const textKeySchema = z.string().refine((text) => !text.includes('\0'));

const SORT_KEYS: Record<TaskSortColumn, { column: string; schema: z.ZodType<SortKey> }> = {
  title: { column: 'title_sort_key', schema: textKeySchema },
  assignee: { column: 'assignees.sort_key', schema: textKeySchema },
  status: { column: 'status', schema: z.enum(TASK_STATUSES) },
  priority: { column: 'priority_sort_key', schema: z.int32() },
  window: { column: 'window_start', schema: timestampSchema },
  checkIn: { column: 'check_in_sort_key', schema: z.int32() },
  unfinished: { column: 'unfinished_sort_key', schema: z.int32() },
};

/**
 * Unassigned tasks join a placeholder row. Unlike a LEFT JOIN, this lets PostgreSQL read the assignees
 * in order and stop when the page is full, instead of sorting every task of the company.
 */
function buildAssigneeJoin(
  companyId: string,
  { sortDirection }: TaskSort,
  parameters: QueryParameters,
): string {
  return `JOIN (
      SELECT id, normalize_search_text(display_name) AS sort_key FROM users
      WHERE company_id = ${parameters.addValue(companyId)}
      UNION ALL SELECT '${NIL_UUID}', ''
      ORDER BY sort_key ${sortDirection}
    ) AS assignees ON assignees.id = coalesce(assignee_id, '${NIL_UUID}')`;
}

function buildCursorCondition(
  encodedCursor: string,
  { sortBy, sortDirection }: TaskSort,
  parameters: QueryParameters,
): string {
  const { column, schema } = SORT_KEYS[sortBy];
  const cursor = decodeCursor(encodedCursor, schema);
  const operator = sortDirection === 'asc' ? '>' : '<';
  const placeholders = cursor.map((value) => parameters.addValue(value));
  // The row comparison implies the first one, which lets the assignee join skip earlier assignees.
  return `${column} ${operator}= ${parameters.addValue(cursor[0])}
    AND (${column}, window_start, number) ${operator} (${placeholders.join(', ')})`;
}

export async function listTaskPage(context: UserContext, query: TaskListQuery): Promise<TaskListResponse> {
  const { sortBy, sortDirection, cursor, limit } = query;
  const sortColumn = SORT_KEYS[sortBy].column;
  const parameters = new QueryParameters();
  const conditions = buildFilterConditions(context, query, parameters);
  if (cursor) conditions.push(buildCursorCondition(cursor, query, parameters));

  const rows = await queryRows<Task & { sortKey: SortKey }>(
    context.database,
    `SELECT ${taskColumns.selectList}, ${sortColumn} AS "sortKey"
     FROM tasks ${sortBy === 'assignee' ? buildAssigneeJoin(context.company.id, query, parameters) : ''}
     WHERE ${conditions.join(' AND ')}
     ORDER BY ${sortColumn} ${sortDirection}, window_start ${sortDirection}, number ${sortDirection}
     LIMIT ${parameters.addValue(limit + 1)}`,
    parameters.values,
  );

  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    tasks: rows.slice(0, limit).map(({ sortKey, ...task }) => task),
    nextCursor: lastRow ? encodeCursor([lastRow.sortKey, lastRow.windowStart, lastRow.number]) : null,
  };
}

export function countTasks(context: UserContext): Promise<TaskCounts> {
  const parameters = new QueryParameters();
  const buildCountQuery = (filters: TaskFilters): string =>
    `(SELECT count(*)::int FROM tasks WHERE ${buildFilterConditions(context, filters, parameters).join(' AND ')})`;

  const today = getLocalDate(context.now, context.company.timezone);
  const todayFilters = { startDate: today, endDate: today };
  const countedStatuses = TASK_STATUSES.filter((status) => status !== 'cancelled');
  const attentionEntries = ATTENTION_REASONS.map(
    (attention) => `'${attention}', ${buildCountQuery({ attention })}`,
  );
  return queryRow(
    context.database,
    `SELECT EXISTS (SELECT 1 FROM tasks WHERE company_id = ${parameters.addValue(context.company.id)}) AS "hasTasks",
       ${buildCountQuery({ ...todayFilters, status: countedStatuses })} AS "todayCount",
       ${buildCountQuery({ ...todayFilters, status: ['completed'] })} AS "todayCompletedCount",
       json_build_object(${attentionEntries.join(', ')}) AS "attentionCounts"`,
    parameters.values,
  );
}
