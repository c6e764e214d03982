import AsyncStorage from '@react-native-async-storage/async-storage';
import { systemClock } from '@waypost/domain/time';
import type { DeviceLocale, Services } from '@waypost/mobile/services/services';
import axios from 'axios';
import { browserFileSharer } from './browser-file-sharer';
import { browserFileStore } from './browser-file-store';
import { BrowserMediaPicker } from './browser-media-picker';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import type { FakeDevice } from './fake-device';
import { createFakeDeviceServices } from './fake-device-services';
import { FakeLocationService } from './fake-location-service';
import { fakeMapComponents } from './map/fake-map-components';

function readBrowserLocale(): DeviceLocale {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  return {
    languageTag: locale,
    decimalSeparator: (1.5).toLocaleString().charAt(1),
    uses24HourClock: !hour12,
  };
}

export function createPreviewServices(apiUrl: string, device: FakeDevice): Services {
  const location = new FakeLocationService(device, systemClock);
  location.startPeriodicSampling();
  const deviceServices = createFakeDeviceServices(device, {
    apiUrl,
    httpClient: axios.create(),
    createSocket: (url) => new WebSocket(url),
    storage: AsyncStorage,
    secureStorage: AsyncStorage,
    createId: () => crypto.randomUUID(),
    locale: readBrowserLocale(),
    crashReporter: { recordError: console.error },
    mediaPicker: new BrowserMediaPicker(device),
    fileStore: browserFileStore,
    fileSharer: browserFileSharer,
    location,
  });
  return {
    ...deviceServices,
    DateTimePicker: BrowserDateTimePicker,
    mapComponents: device.settings.getValue().hasMapsKey ? fakeMapComponents : null,
  };
}
