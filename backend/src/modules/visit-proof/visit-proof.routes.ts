import type { Route } from '../../http/route';

export const visitProofRoutes: Route[] = [];
