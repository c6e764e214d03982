import { taskListQuerySchema, taskListResponseSchema } from '@waypost/domain/task-list';
import { defineRoute, type Route } from '../../http/route';
import { listTaskPage } from './task-list.queries';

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
];
