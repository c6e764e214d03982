import type { Route } from './http/route';
import { authRoutes } from './modules/auth/auth.routes';
import { bulkActionRoutes } from './modules/bulk-actions/bulk-actions.routes';
import { chatRoutes } from './modules/chat/chat.routes';
import { checkInRoutes } from './modules/check-ins/check-ins.routes';
import { dayPlanRoutes } from './modules/day-plans/day-plans.routes';
import { formRoutes } from './modules/forms/forms.routes';
import { geocodingRoutes } from './modules/geocoding/geocoding.routes';
import { healthRoutes } from './modules/health/health.routes';
import { liveMapRoutes } from './modules/live-map/live-map.routes';
import { mediaRoutes } from './modules/media/media.routes';
import { pushRoutes } from './modules/push/push.routes';
import { reportRoutes } from './modules/reports/reports.routes';
import { seriesRoutes } from './modules/series/series.routes';
import { siteRoutes } from './modules/sites/sites.routes';
import { taskImportRoutes } from './modules/task-imports/task-imports.routes';
import { taskListRoutes } from './modules/task-list/task-list.routes';
import { taskRoutes } from './modules/tasks/tasks.routes';
import { trackingRoutes } from './modules/tracking/tracking.routes';
import { userRoutes } from './modules/users/users.routes';
import { visitProofRoutes } from './modules/visit-proof/visit-proof.routes';

export const routes: Route[] = [
  ...authRoutes,
  ...bulkActionRoutes,
  ...chatRoutes,
  ...checkInRoutes,
  ...dayPlanRoutes,
  ...formRoutes,
  ...geocodingRoutes,
  ...healthRoutes,
  ...liveMapRoutes,
  ...mediaRoutes,
  ...pushRoutes,
  ...reportRoutes,
  ...seriesRoutes,
  ...siteRoutes,
  ...taskImportRoutes,
  ...taskListRoutes,
  ...taskRoutes,
  ...trackingRoutes,
  ...userRoutes,
  ...visitProofRoutes,
];
