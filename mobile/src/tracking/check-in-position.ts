import { SECOND_MS } from '@waypost/domain/time';
import type { LocationSample } from '../services/location-service';
import type { DeviceServices } from '../services/services';

const FRESH_SAMPLE_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_FRESH_SAMPLE_AGE_MS = 30 * SECOND_MS;

export interface CheckInPosition extends Omit<LocationSample, 'at'> {
  /** False for a last known position, whose accuracyM is null so that a dispatcher reviews the check-in. */
  isFresh: boolean;
  ageMs: number;
}

/** Resolves with null when `request` rejects or exceeds the timeout. */
function waitForSample(request: Promise<LocationSample>): Promise<LocationSample | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FRESH_SAMPLE_TIMEOUT_MS);
    void request.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}

/** Resolves with null when the device has no position at all. */
export async function findCheckInPosition({
  location,
  deviceClock,
}: Pick<DeviceServices, 'location' | 'deviceClock'>): Promise<CheckInPosition | null> {
  const currentSample = await waitForSample(location.getCurrentSample());
  const sample = currentSample ?? (await location.getLastKnownSample());
  if (!sample) return null;

  const { at, ...position } = sample;
  const ageMs = Math.max(0, deviceClock.getNow().getTime() - Date.parse(at));
  // iOS can answer a request for the current position with a cached one of any age.
  const isFresh = currentSample !== null && ageMs <= MAX_FRESH_SAMPLE_AGE_MS;
  return { ...position, accuracyM: isFresh ? position.accuracyM : null, isFresh, ageMs };
}
