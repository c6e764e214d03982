import { randomUUID } from 'node:crypto';
import { FakeDevice } from '@waypost/preview/fake-device';
import { createFakeDeviceServices } from '@waypost/preview/fake-device-services';
import { FakeClock } from './fake-clock';
import { FakeMediaPicker, InMemoryFileStore, RecordingFileSharer } from './fake-file-services';
import { InMemoryStorage } from './in-memory-storage';
import { requireInNode } from './require-in-node';
import { NodeWebSocket } from './test-socket';

const axios = requireInNode('axios');

/** The services of a phone without React. Reusing them for a second session simulates an app restart. */
export function createTestPhone(apiUrl: string, { deviceSettings = {}, ...serviceOverrides } = {}) {
  const device = new FakeDevice(deviceSettings);
  const recordedErrors: unknown[] = [];
  const services = createFakeDeviceServices(device, {
    apiUrl,
    httpClient: axios.create({ proxy: false }),
    createSocket: (url) => new NodeWebSocket(url),
    storage: new InMemoryStorage(),
    secureStorage: new InMemoryStorage(),
    deviceClock: new FakeClock(),
    createId: randomUUID,
    locale: { languageTag: 'en-US', decimalSeparator: '.', uses24HourClock: true },
    crashReporter: { recordError: (error) => void recordedErrors.push(error) },
    mediaPicker: new FakeMediaPicker(),
    fileStore: new InMemoryFileStore(),
    fileSharer: new RecordingFileSharer(),
    ...serviceOverrides,
  });
  return { device, services, recordedErrors };
}
