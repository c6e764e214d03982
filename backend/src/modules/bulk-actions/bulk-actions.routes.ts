import type { Route } from '../../http/route';

export const bulkActionRoutes: Route[] = [];
