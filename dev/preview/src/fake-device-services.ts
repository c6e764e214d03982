import { systemClock } from '@waypost/domain/time';
import type { DeviceServices } from '@waypost/mobile/services/services';
import { startSystemTimer } from '@waypost/mobile/services/timer';
import { addShiftTracker } from '@waypost/mobile/tracking/shift-tracker';
import type { FakeDevice } from './fake-device';
import { FakeLocationService } from './fake-location-service';
import { createFakeSocketFactory } from './fake-socket-factory';

export const SETTINGS_URL = 'app-settings:';

/** The services that a browser and Node implement differently. */
type HostServices = Pick<
  DeviceServices,
  | 'apiUrl'
  | 'httpClient'
  | 'createSocket'
  | 'storage'
  | 'secureStorage'
  | 'createId'
  | 'locale'
  | 'crashReporter'
  | 'mediaPicker'
  | 'fileStore'
  | 'fileSharer'
>;

/** Completes `hostServices` with fakes that follow `device`. The preview and the tests share them. */
export function createFakeDeviceServices(
  device: FakeDevice,
  hostServices: HostServices & Partial<DeviceServices>,
): DeviceServices {
  hostServices.httpClient.interceptors.request.use((config) => {
    if (!device.isOnline.getValue()) throw new Error('FakeDevice.isOnline is false');
    return config;
  });

  function recordOpenedUrl(url: string): Promise<void> {
    device.openedUrls.push(url);
    return Promise.resolve();
  }

  return addShiftTracker({
    deviceClock: systemClock,
    startTimer: startSystemTimer,
    isOnline: device.isOnline,
    isForeground: device.isForeground,
    linking: { openUrl: recordOpenedUrl, openSettings: () => recordOpenedUrl(SETTINGS_URL) },
    setColorScheme: () => undefined,
    notifications: device.notifications,
    location:
      hostServices.location ?? new FakeLocationService(device, hostServices.deviceClock ?? systemClock),
    ...hostServices,
    createSocket: createFakeSocketFactory(device.isOnline, hostServices.createSocket),
  });
}
