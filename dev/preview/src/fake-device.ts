import type { Point } from '@waypost/domain/geo';
import type { LocationAccess } from '@waypost/mobile/services/location-service';
import { ObservableValue } from '@waypost/mobile/services/observable-value';
import { FakeNotificationService } from './fake-notification-service';

export interface DeviceSettings {
  isOffline: boolean;
  /** Null while the device gets no fix. */
  position: Point | null;
  accuracyM: number | null;
  locationAccess: LocationAccess;
  isCameraAllowed: boolean;
  /** Read once, at start-up. */
  hasMapsKey: boolean;
}

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  isOffline: false,
  position: { lat: 38.9072, lng: -77.0369 },
  accuracyM: 12,
  locationAccess: 'granted',
  isCameraAllowed: true,
  hasMapsKey: true,
};

/** The simulated phone. The fake services read it, and the dev panel and the tests change it. */
export class FakeDevice {
  readonly settings: ObservableValue<DeviceSettings>;
  readonly isOnline: ObservableValue<boolean>;
  readonly isForeground = new ObservableValue(true);
  readonly notifications = new FakeNotificationService();
  /** What the app has asked other apps to open. */
  readonly openedUrls: string[] = [];

  constructor(settings: Partial<DeviceSettings> = {}) {
    this.settings = new ObservableValue({ ...DEFAULT_DEVICE_SETTINGS, ...settings });
    this.isOnline = new ObservableValue(!settings.isOffline);
    this.settings.subscribe(({ isOffline }) => this.isOnline.setValue(!isOffline));
  }

  updateSettings(changes: Partial<DeviceSettings>): void {
    const previousSettings = this.settings.getValue();
    this.settings.setValue({ ...previousSettings, ...changes });
    if (this.settings.getValue().locationAccess !== previousSettings.locationAccess) {
      // A user changes a permission in Settings, and then returns to the app.
      this.isForeground.setValue(false);
      this.isForeground.setValue(true);
    }
  }
}
