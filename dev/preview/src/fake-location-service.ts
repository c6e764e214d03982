import { SECOND_MS, type Clock } from '@waypost/domain/time';
import type {
  BackgroundSampleHandler,
  LocationAccess,
  LocationSample,
  LocationService,
} from '@waypost/mobile/services/location-service';
import type { FakeDevice } from './fake-device';

export const LOCATION_SETTINGS_URL = 'app-settings:location';
const SAMPLE_INTERVAL_MS = 10 * SECOND_MS;
const BATTERY_LEVEL = 0.82;

/** Reports the position of a FakeDevice, to the same background task as on a phone. */
export class FakeLocationService implements LocationService {
  areUpdatesStarted = false;
  private readonly device: FakeDevice;
  private readonly clock: Clock;
  private handleSamples: BackgroundSampleHandler | null = null;
  private lastKnownSample: LocationSample | null = null;

  constructor(device: FakeDevice, clock: Clock) {
    this.device = device;
    this.clock = clock;
    device.settings.subscribe(() => this.deliverCurrentSample());
  }

  /** Without this call, a sample is delivered only when updates start or the device's settings change. */
  startPeriodicSampling(): void {
    setInterval(() => this.deliverCurrentSample(), SAMPLE_INTERVAL_MS);
  }

  /** Fires one event of the background task, and resolves when the task has finished. */
  async deliverSamples(samples: LocationSample[]): Promise<void> {
    if (this.areUpdatesStarted) await this.handleSamples?.(samples);
  }

  getAccess(): Promise<LocationAccess> {
    return Promise.resolve(this.device.settings.getValue().locationAccess);
  }

  /** The device's locationAccess setting is the user's answer. */
  requestPermissions(): Promise<void> {
    return Promise.resolve();
  }

  openSettings(): Promise<void> {
    this.device.openedUrls.push(LOCATION_SETTINGS_URL);
    return Promise.resolve();
  }

  getCurrentSample(): Promise<LocationSample> {
    // Like a phone without a signal, this never settles while the device has no position.
    return new Promise((resolve) => this.reportSample(resolve));
  }

  getLastKnownSample(): Promise<LocationSample | null> {
    return Promise.resolve(this.lastKnownSample);
  }

  watchSamples(listener: (sample: LocationSample) => void): Promise<() => void> {
    this.reportSample(listener);
    return Promise.resolve(this.device.settings.subscribe(() => this.reportSample(listener)));
  }

  defineBackgroundTask(handleSamples: BackgroundSampleHandler): void {
    this.handleSamples = handleSamples;
  }

  startBackgroundUpdates(): Promise<void> {
    this.areUpdatesStarted = true;
    this.deliverCurrentSample();
    return Promise.resolve();
  }

  stopBackgroundUpdates(): Promise<void> {
    this.areUpdatesStarted = false;
    return Promise.resolve();
  }

  getBatteryLevel(): Promise<number> {
    return Promise.resolve(BATTERY_LEVEL);
  }

  private deliverCurrentSample(): void {
    this.reportSample((sample) => void this.deliverSamples([sample]));
  }

  private reportSample(listener: (sample: LocationSample) => void): void {
    const { position, accuracyM, locationAccess } = this.device.settings.getValue();
    if (!position || locationAccess === 'services_disabled' || locationAccess === 'foreground_denied') return;
    const at = this.clock.getNow().toISOString();
    this.lastKnownSample = { at, lat: position.lat, lng: position.lng, accuracyM, isMocked: false };
    listener(this.lastKnownSample);
  }
}
