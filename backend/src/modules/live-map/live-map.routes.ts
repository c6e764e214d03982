import { mapTasksQuerySchema, mapTasksResponseSchema } from '@waypost/domain/live-map';
import { defineRoute, type Route } from '../../http/route';
import { listMapTasks } from './live-map.queries';

export const liveMapRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/map-tasks',
    summary: 'List the tasks that the Live Map shows on a date',
    access: 'dispatcher',
    query: mapTasksQuerySchema,
    response: mapTasksResponseSchema,
    handle: async (context, { query }) => ({ tasks: await listMapTasks(context, query) }),
  }),
];
