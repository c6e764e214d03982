import { randomUUID } from 'node:crypto';
import { runInThisContext } from 'node:vm';
import { FakeDevice } from '@waypost/preview/src/fake-device';
import { createFakeDeviceServices } from '@waypost/preview/src/fake-device-services';
import { FakeClock } from './fake-clock';
import { FakeMediaPicker, InMemoryFileStore, RecordingFileSharer } from './fake-file-services';
import { InMemoryStorage } from './in-memory-storage';

// Node's own loader, because Jest's native presets resolve the browser builds of these packages.
const nodeProcess = runInThisContext('process');
const requireInNode = nodeProcess.getBuiltinModule('node:module').createRequire(`${process.cwd()}/`);
const axios = requireInNode('axios');

/** The services of a phone without React. Reusing them for a second session simulates an app restart. */
export function createTestPhone(apiUrl: string, { deviceSettings = {}, ...serviceOverrides } = {}) {
  const device = new FakeDevice(deviceSettings);
  const recordedErrors: unknown[] = [];
  const services = createFakeDeviceServices(device, {
    apiUrl,
    httpClient: axios.create({ proxy: false }),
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
