import { FakeDevice, type DeviceSettings } from './fake-device';

export const DEVICE_SETTINGS_STORAGE_KEY = 'fakeDeviceSettings';

function readStoredSettings(): Partial<DeviceSettings> {
  return JSON.parse(localStorage.getItem(DEVICE_SETTINGS_STORAGE_KEY) ?? '{}') as Partial<DeviceSettings>;
}

/** A FakeDevice whose settings survive a reload, and are shared by the dev panel and the app's frame. */
export function createBrowserDevice(): FakeDevice {
  const device = new FakeDevice(readStoredSettings());
  device.settings.subscribe((settings) =>
    localStorage.setItem(DEVICE_SETTINGS_STORAGE_KEY, JSON.stringify(settings)),
  );
  window.addEventListener('storage', ({ key }) => {
    if (key === DEVICE_SETTINGS_STORAGE_KEY) device.updateSettings(readStoredSettings());
  });
  window.addEventListener('offline', () => device.updateSettings({ isOffline: true }));
  window.addEventListener('online', () => device.updateSettings({ isOffline: false }));
  // End-to-end tests reach the device through this global.
  Object.assign(window, { fakeDevice: device });
  return device;
}
