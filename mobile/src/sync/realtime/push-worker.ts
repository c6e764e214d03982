import type { DeviceToken } from '@waypost/domain/push';
import type { SessionWorker, UserSession } from '../../session/user-session';
import { selectOpenThreadId, threadOpened } from '../../store/chat/chat-status-slice';
import { refreshRequested } from '../../store/sync-actions';

/** Registers the phone's push token for this session, and reacts to pushes that arrive in the foreground. */
export function startPushWorker({
  store,
  startListening,
  api,
  socket,
  services,
}: UserSession): SessionWorker {
  const { notifications } = services;
  let deviceToken: DeviceToken | undefined;
  let registeredToken: string | undefined;

  async function registerToken(): Promise<void> {
    if (!deviceToken || deviceToken.token === registeredToken) return;
    registeredToken = deviceToken.token;
    try {
      await api.sendRequest({ method: 'PUT', url: '/me/push-token', data: deviceToken });
    } catch {
      // The next refresh repeats the request.
      registeredToken = undefined;
    }
  }

  startListening({ actionCreator: refreshRequested, effect: registerToken });
  startListening({
    actionCreator: threadOpened,
    effect: ({ payload: threadId }) => notifications.dismissThreadNotifications(threadId),
  });

  const unsubscribers = [
    notifications.registerDevice((newDeviceToken) => {
      deviceToken = newDeviceToken;
      void registerToken();
    }),
    notifications.setForegroundHandler((data) => {
      // Messages are frequent, and an open socket has already delivered them.
      if (data.type !== 'thread' || !socket.isConnected.getValue()) store.dispatch(refreshRequested());
      return data.type !== 'thread' || data.threadId !== selectOpenThreadId(store.getState());
    }),
  ];

  return {
    stop: () => unsubscribers.forEach((unsubscribe) => unsubscribe()),
    handleSessionEnd() {
      // Not awaited, because sign-out must not wait for the push service.
      void notifications.unregisterDevice();
      return Promise.resolve();
    },
  };
}
