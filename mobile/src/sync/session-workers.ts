import type { SessionWorker, UserSession } from '../session/user-session';
import { refreshRequested } from '../store/sync-actions';
import { startRefreshWorker } from './refresh-worker';

export function startSessionWorkers(session: UserSession): SessionWorker[] {
  const workers = [startRefreshWorker(session)];
  session.store.dispatch(refreshRequested());
  return workers;
}
