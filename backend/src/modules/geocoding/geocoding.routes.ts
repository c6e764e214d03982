import type { Route } from '../../http/route';

export const geocodingRoutes: Route[] = [];
