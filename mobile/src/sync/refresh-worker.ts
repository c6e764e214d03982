import type { Account } from '@waypost/domain/auth';
import type { SessionWorker, UserSession } from '../session/user-session';
import { accountReceived } from '../store/account-slice';
import type { AppThunk } from '../store/create-store';
import { listTaskTags, serverApi, TAG_TYPES } from '../store/server-api';
import { refreshRequested, tasksChanged, userChanged } from '../store/sync-actions';

function refreshAccount(): AppThunk {
  return async (dispatch, _getState, { api }) => {
    // After a failure the stored account stays in use until the next refresh.
    const account = await api.fetchJson<Account>({ url: '/me' }).catch(() => null);
    if (account) dispatch(accountReceived(account));
  };
}

/** Requests a refresh on reconnect and foreground, and keeps the account and the visible queries current. */
export function startRefreshWorker({
  store: { dispatch },
  startListening,
  services,
  userId,
  flushStorage,
}: UserSession): SessionWorker {
  startListening({
    actionCreator: refreshRequested,
    async effect() {
      dispatch(serverApi.util.invalidateTags([...TAG_TYPES]));
      await dispatch(refreshAccount());
    },
  });
  startListening({
    actionCreator: tasksChanged,
    effect({ payload }) {
      dispatch(serverApi.util.invalidateTags(listTaskTags(payload.taskIds)));
    },
  });
  startListening({
    actionCreator: userChanged,
    async effect({ payload }) {
      dispatch(serverApi.util.invalidateTags(['Users']));
      if (payload.userId === userId) await dispatch(refreshAccount());
    },
  });

  const unsubscribers = [
    services.isOnline.subscribe((isOnline) => {
      if (isOnline) dispatch(refreshRequested());
    }),
    services.isForeground.subscribe((isForeground) => {
      if (isForeground) dispatch(refreshRequested());
      else flushStorage().catch(services.crashReporter.recordError);
    }),
  ];
  return { stop: () => unsubscribers.forEach((unsubscribe) => unsubscribe()) };
}
