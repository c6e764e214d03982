import { ApiError } from '@waypost/domain/errors';
import { definePublicRoute, type Route } from '../../http/route';

export const healthRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the database answers',
    async handle({ database }) {
      await database.query('SELECT 1').catch(() => {
        throw new ApiError('service_unavailable', 'PostgreSQL is unreachable');
      });
    },
  }),
];
