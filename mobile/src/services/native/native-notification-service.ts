import { ANDROID_CHANNEL_ID, deviceTokenSchema, pushDataSchema, type PushData } from '@waypost/domain/push';
import * as Notifications from 'expo-notifications';
import type { NotificationService } from '../notification-service';
import { ObservableValue, type ReadonlyObservable, type Unsubscribe } from '../observable-value';

function parsePushData(notification: Notifications.Notification): PushData | undefined {
  return pushDataSchema.safeParse(notification.request.content.data).data;
}

function setForegroundHandler(handler: (data: PushData) => boolean): Unsubscribe {
  Notifications.setNotificationHandler({
    handleNotification(notification) {
      const data = parsePushData(notification);
      const isShown = data ? handler(data) : true;
      return Promise.resolve({
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      });
    },
  });
  return () => Notifications.setNotificationHandler(null);
}

function subscribeToTaps(listener: (data: PushData) => void): Unsubscribe {
  let lastIdentifier: string | undefined;

  // The tap that launched the app can arrive both as the last response and as an event.
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    if (notification.request.identifier === lastIdentifier) return;
    lastIdentifier = notification.request.identifier;
    const data = parsePushData(notification);
    if (data) listener(data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

async function dismissThreadNotifications(threadId: string): Promise<void> {
  for (const notification of await Notifications.getPresentedNotificationsAsync()) {
    const data = parsePushData(notification);
    if (data?.type === 'thread' && data.threadId === threadId) {
      await Notifications.dismissNotificationAsync(notification.request.identifier);
    }
  }
}

async function unregisterDevice(): Promise<void> {
  // Unregistering rejects without a connection, and on an Android build without Firebase.
  await Promise.allSettled([
    Notifications.dismissAllNotificationsAsync(),
    Notifications.unregisterForNotificationsAsync(),
  ]);
}

export function createNotificationService(isForeground: ReadonlyObservable<boolean>): NotificationService {
  const isPermissionDenied = new ObservableValue(false);

  async function requestPermission(): Promise<Notifications.NotificationPermissionsStatus> {
    // Android 13 shows the prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Tasks and messages',
      importance: Notifications.AndroidImportance.HIGH,
    });
    return Notifications.requestPermissionsAsync();
  }

  /** Also runs after a refusal, so that allowing notifications in Settings takes effect at once. */
  async function requestToken(permission: Promise<{ granted: boolean }>): Promise<void> {
    try {
      isPermissionDenied.setValue(!(await permission).granted);
      // The token listener receives the result.
      await Notifications.getDevicePushTokenAsync();
    } catch {
      // No token without a connection or without Firebase. The next foreground tries again.
    }
  }

  return {
    isPermissionDenied,
    registerDevice(listener) {
      const tokenSubscription = Notifications.addPushTokenListener((token) =>
        listener(deviceTokenSchema.parse({ token: String(token.data), platform: token.type })),
      );
      const unsubscribeFromForeground = isForeground.subscribe((isInForeground) => {
        if (isInForeground) void requestToken(Notifications.getPermissionsAsync());
      });
      void requestToken(requestPermission());
      return () => {
        tokenSubscription.remove();
        unsubscribeFromForeground();
      };
    },
    unregisterDevice,
    setForegroundHandler,
    subscribeToTaps,
    dismissThreadNotifications,
  };
}
