import type { Route } from '../../http/route';

export const dayPlanRoutes: Route[] = [];
