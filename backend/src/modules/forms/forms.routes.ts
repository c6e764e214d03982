import type { Route } from '../../http/route';

export const formRoutes: Route[] = [];
