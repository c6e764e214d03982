import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceLocale, Services } from '@waypost/mobile/services/services';
import axios from 'axios';
import { browserFileSharer } from './browser-file-sharer';
import { browserFileStore } from './browser-file-store';
import { browserMediaPicker } from './browser-media-picker';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import type { FakeDevice } from './fake-device';
import { createFakeDeviceServices } from './fake-device-services';

function readBrowserLocale(): DeviceLocale {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  return {
    languageTag: locale,
    decimalSeparator: (1.5).toLocaleString().charAt(1),
    uses24HourClock: !hour12,
  };
}

export function createPreviewServices(apiUrl: string, device: FakeDevice): Services {
  const deviceServices = createFakeDeviceServices(device, {
    apiUrl,
    httpClient: axios.create(),
    storage: AsyncStorage,
    secureStorage: AsyncStorage,
    createId: () => crypto.randomUUID(),
    locale: readBrowserLocale(),
    crashReporter: { recordError: console.error },
    mediaPicker: browserMediaPicker,
    fileStore: browserFileStore,
    fileSharer: browserFileSharer,
  });
  return { ...deviceServices, DateTimePicker: BrowserDateTimePicker };
}
