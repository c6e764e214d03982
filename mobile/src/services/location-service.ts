import type { Point } from '@waypost/domain/geo';

export interface LocationSample extends Point {
  /** Capture time by the device's clock, as an ISO 8601 timestamp. */
  at: string;
  /** Null when the device reports no value. */
  accuracyM: number | null;
  isMocked: boolean;
}

/** `granted`, or the first setting that the user has to change. */
export type LocationAccess =
  'granted' | 'services_disabled' | 'foreground_denied' | 'background_denied' | 'approximate';

export function allowsTracking(access: LocationAccess | null): boolean {
  return access === 'granted' || access === 'approximate';
}

export type BackgroundSampleHandler = (samples: LocationSample[]) => Promise<void>;

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  /** Asks for foreground permission and, if that is granted, for background permission. */
  requestPermissions(): Promise<void>;
  /** Takes the user to the setting that getAccess reports. */
  openSettings(): Promise<void>;
  /** Has no timeout, and may never settle. */
  getCurrentSample(): Promise<LocationSample>;
  getLastKnownSample(): Promise<LocationSample | null>;
  /** Reports samples while the app is in the foreground. Resolves with the function that unsubscribes. */
  watchSamples(listener: (sample: LocationSample) => void): Promise<() => void>;
  /** Must be called while the bundle loads: a task that has no handler at its first event is unregistered. */
  defineBackgroundTask(handleSamples: BackgroundSampleHandler): void;
  /** Does nothing while the app is in the background, so call it again on each return to the foreground. */
  startBackgroundUpdates(): Promise<void>;
  stopBackgroundUpdates(): Promise<void>;
  /** Charge from 0 to 1, or null when unknown. */
  getBatteryLevel(): Promise<number | null>;
}
