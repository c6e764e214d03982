import type { DeviceToken, PushData } from '@waypost/domain/push';
import type { ReadonlyObservable, Unsubscribe } from './observable-value';

export interface NotificationService {
  isPermissionDenied: ReadonlyObservable<boolean>;
  /**
   * Asks for permission, then calls `listener` with the push token and with each later replacement.
   * It is never called on a phone that cannot receive pushes.
   */
  registerDevice: (listener: (deviceToken: DeviceToken) => void) => Unsubscribe;
  /** Invalidates the push token, and removes the notifications on display. */
  unregisterDevice: () => Promise<void>;
  /** `handler` receives each push that arrives in the foreground, and returns whether to show it. */
  setForegroundHandler: (handler: (data: PushData) => boolean) => Unsubscribe;
  /** Reports each tap on a notification once, including the tap that launched the app. */
  subscribeToTaps: (listener: (data: PushData) => void) => Unsubscribe;
  dismissThreadNotifications: (threadId: string) => Promise<void>;
}
