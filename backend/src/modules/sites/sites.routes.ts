import type { Route } from '../../http/route';

export const siteRoutes: Route[] = [];
