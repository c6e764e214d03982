import type { SessionWorker, UserSession } from '../session/user-session';
import { refreshRequested } from '../store/sync-actions';
import { startTrackingWorker } from '../tracking/tracking-worker';
import { startDraftWorker } from './draft-worker';
import { startQueueWorker } from './queue/queue-worker';
import { startPushWorker } from './realtime/push-worker';
import { startSocketWorker } from './realtime/socket-worker';
import { startRefreshWorker } from './refresh-worker';
import { startTasksWorker } from './tasks-worker';

export function startSessionWorkers(session: UserSession): SessionWorker[] {
  // Sign-out sends unsent work in this order.
  const workers = [
    startRefreshWorker(session),
    startSocketWorker(session),
    startPushWorker(session),
    startTasksWorker(session),
    startDraftWorker(session),
    startQueueWorker(session),
    startTrackingWorker(session),
  ];
  session.store.dispatch(refreshRequested());
  return workers;
}
