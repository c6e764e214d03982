import type { DeviceToken, PushData } from '@waypost/domain/push';
import type { NotificationService } from '@waypost/mobile/services/notification-service';
import { ObservableValue, type Unsubscribe } from '@waypost/mobile/services/observable-value';

/** `receivePush` and `tapNotification` play the part of the operating system. */
export class FakeNotificationService implements NotificationService {
  readonly isPermissionDenied = new ObservableValue(false);
  readonly deviceToken = new ObservableValue<DeviceToken>({ token: 'fake-push-token', platform: 'android' });
  readonly dismissedThreadIds: string[] = [];
  isRegistered = false;

  private foregroundHandler: ((data: PushData) => boolean) | null = null;
  private tapListener: ((data: PushData) => void) | null = null;
  private launchTap: PushData | null = null;

  /** Returns whether the notification is shown. */
  receivePush(data: PushData): boolean {
    return this.foregroundHandler?.(data) ?? true;
  }

  /** A tap before the app listens is the tap that launches it. */
  tapNotification(data: PushData): void {
    if (this.tapListener) this.tapListener(data);
    else this.launchTap = data;
  }

  registerDevice(listener: (deviceToken: DeviceToken) => void): Unsubscribe {
    this.isRegistered = true;
    listener(this.deviceToken.getValue());
    return this.deviceToken.subscribe(listener);
  }

  unregisterDevice(): Promise<void> {
    this.isRegistered = false;
    return Promise.resolve();
  }

  setForegroundHandler(handler: (data: PushData) => boolean): Unsubscribe {
    this.foregroundHandler = handler;
    return () => {
      this.foregroundHandler = null;
    };
  }

  subscribeToTaps(listener: (data: PushData) => void): Unsubscribe {
    this.tapListener = listener;
    if (this.launchTap) listener(this.launchTap);
    this.launchTap = null;
    return () => {
      this.tapListener = null;
    };
  }

  dismissThreadNotifications(threadId: string): Promise<void> {
    this.dismissedThreadIds.push(threadId);
    return Promise.resolve();
  }
}
