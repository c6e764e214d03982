import { isSessionErrorCode } from '@waypost/domain/errors';
import { selectFixSamples } from '@waypost/domain/fix-sampling';
import { addMilliseconds, SECOND_MS } from '@waypost/domain/time';
import { isShiftOpen, isWithinShift } from '@waypost/domain/tracking';
import { Mutex } from 'async-mutex';
import { ApiClient } from '../api/api-client';
import { getErrorCode } from '../api/request-errors';
import { loadServerClock, type ServerClock } from '../api/server-clock';
import type { LocationAccess, LocationSample } from '../services/location-service';
import { ObservableValue } from '../services/observable-value';
import type { DeviceServices } from '../services/services';
import { loadStoredSession } from '../session/stored-session';
import { createUserStorage } from '../session/user-storage';
import { FixBuffer, getTrackedShiftStart } from './fix-buffer';
import { FixUploader } from './fix-uploader';

/** Stored apart from the session, so that recording continues while the keychain is unreadable. */
const TRACKED_USER_KEY = 'trackedUserId';

/** Android ends a task event after 15 s, so no request starts later than this. */
const UPLOAD_WINDOW_MS = 5 * SECOND_MS;

type TrackerServices = Omit<DeviceServices, 'shiftTracker'>;

interface UserTracking {
  buffer: FixBuffer;
  uploader: FixUploader;
}

/**
 * Runs the background location task. The OS can start it with no React tree, store or session, so it reads
 * everything from storage. The app shares the same instance, because a buffer must have only one writer.
 */
export class ShiftTracker {
  /** Null until the first refreshAccess. */
  readonly access = new ObservableValue<LocationAccess | null>(null);
  private readonly services: TrackerServices;
  private readonly trackingByUserId = new Map<string, UserTracking>();
  private readonly updatesMutex = new Mutex();

  constructor(services: TrackerServices) {
    this.services = services;
  }

  getUserTracking(userId: string): UserTracking {
    let tracking = this.trackingByUserId.get(userId);
    if (!tracking) {
      const buffer = new FixBuffer(createUserStorage(this.services.storage, userId));
      tracking = { buffer, uploader: new FixUploader(buffer, this.services.crashReporter) };
      this.trackingByUserId.set(userId, tracking);
    }
    return tracking;
  }

  async closeUserTracking(userId: string): Promise<void> {
    await this.getUserTracking(userId).buffer.close();
    await this.stopUpdates().finally(() => this.trackingByUserId.delete(userId));
  }

  async refreshAccess(): Promise<void> {
    this.access.setValue(await this.services.location.getAccess());
  }

  startUpdates(userId: string): Promise<void> {
    return this.updatesMutex.runExclusive(async () => {
      await this.services.storage.setItem(TRACKED_USER_KEY, userId);
      await this.services.location.startBackgroundUpdates();
    });
  }

  stopUpdates(): Promise<void> {
    return this.updatesMutex.runExclusive(async () => {
      await this.services.location.stopBackgroundUpdates();
      await this.services.storage.removeItem(TRACKED_USER_KEY);
    });
  }

  async handleSamples(samples: LocationSample[]): Promise<void> {
    const userId = await this.services.storage.getItem(TRACKED_USER_KEY);
    if (userId === null) return this.stopUpdates();

    const { buffer, uploader } = this.getUserTracking(userId);
    const clock = await loadServerClock(this.services);
    const fixCount = await this.recordSamples(buffer, samples, clock);
    if (fixCount > 0 && !uploader.isUploading()) await this.attemptUpload(userId, uploader, clock);

    const shiftStart = getTrackedShiftStart(await buffer.readState());
    if (!isShiftOpen(shiftStart, clock.getNow())) await this.stopUpdates();
  }

  private recordSamples(buffer: FixBuffer, samples: LocationSample[], clock: ServerClock): Promise<number> {
    return buffer.appendFixes(async (state) => {
      const shiftSamples = samples
        .map((sample) => ({ ...sample, at: addMilliseconds(sample.at, clock.offsetMs.getValue()) }))
        .filter((sample) => isWithinShift(getTrackedShiftStart(state), sample.at));
      const selectedSamples = selectFixSamples(state.lastFix, shiftSamples);
      if (selectedSamples.length === 0) return [];
      const battery = await this.services.location.getBatteryLevel();
      return selectedSamples.map(({ at, lat, lng, accuracyM }) => ({ at, lat, lng, accuracyM, battery }));
    });
  }

  /** Makes one attempt without backoff. The next fix causes the next attempt. */
  private async attemptUpload(userId: string, uploader: FixUploader, clock: ServerClock): Promise<void> {
    const { deviceClock, crashReporter } = this.services;
    const deadlineMs = deviceClock.getNow().getTime() + UPLOAD_WINDOW_MS;
    try {
      const storedSession = await loadStoredSession(this.services);
      if (storedSession?.user.id !== userId) {
        await this.stopUpdates();
        return;
      }
      const api = new ApiClient(this.services, { token: storedSession.token, clock });
      await uploader.uploadPending(api, () => deviceClock.getNow().getTime() < deadlineMs);
    } catch (error) {
      const code = getErrorCode(error);
      if (isSessionErrorCode(code) || code === 'role_forbidden') await this.stopUpdates();
      if (code === 'unexpected_error') crashReporter.recordError(error);
    }
  }
}

/** Each entry point calls this once while its bundle loads, because it defines the background task. */
export function addShiftTracker(services: TrackerServices): DeviceServices {
  const shiftTracker = new ShiftTracker(services);
  services.location.defineBackgroundTask((samples) =>
    shiftTracker.handleSamples(samples).catch(services.crashReporter.recordError),
  );
  return { ...services, shiftTracker };
}
