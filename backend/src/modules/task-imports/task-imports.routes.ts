import type { Route } from '../../http/route';

export const taskImportRoutes: Route[] = [];
