import { taskCountsSchema, taskListQuerySchema, taskListResponseSchema } from '@waypost/domain/task-list';
import { defineRoute, type Route } from '../../http/route';
import { countTasks, listTaskPage } from './task-list.queries';

export const taskListRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/tasks',
    summary: "List one page of the company's tasks",
    access: 'dispatcher',
    query: taskListQuerySchema,
    response: taskListResponseSchema,
    handle: (context, { query }) => listTaskPage(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/task-counts',
    summary: "Count today's tasks and the tasks that need attention",
    access: 'dispatcher',
    response: taskCountsSchema,
    handle: countTasks,
  }),
];
