import { SECOND_MS, type Clock } from '@waypost/domain/time';
import { ObservableValue } from '../services/observable-value';
import type { DeviceServices } from '../services/services';

const OFFSET_STORAGE_KEY = 'clockOffsetMs';
const TOLERANCE_MS = SECOND_MS;
const MAX_ROUND_TRIP_MS = 5 * SECOND_MS;

type ClockServices = Pick<DeviceServices, 'deviceClock' | 'storage' | 'crashReporter'>;

/** The phone's clock, corrected by its last measured offset from the server's. */
export class ServerClock implements Clock {
  readonly offsetMs: ObservableValue<number>;
  private readonly services: ClockServices;

  constructor(services: ClockServices, offsetMs: number) {
    this.services = services;
    this.offsetMs = new ObservableValue(offsetMs);
  }

  getNow(): Date {
    return new Date(this.services.deviceClock.getNow().getTime() + this.offsetMs.getValue());
  }

  /** `serverTime` was read between `sentAt` and now, both by the phone's clock. */
  recordServerTime(serverTime: Date, sentAt: Date): void {
    const { deviceClock, storage, crashReporter } = this.services;
    const roundTripMs = deviceClock.getNow().getTime() - sentAt.getTime();
    if (roundTripMs < 0 || roundTripMs > MAX_ROUND_TRIP_MS) return;

    const measuredOffsetMs = Math.round(serverTime.getTime() - sentAt.getTime() - roundTripMs / 2);
    // A difference that the round trip explains is ignored, so that recorded times do not jitter.
    if (Math.abs(measuredOffsetMs - this.offsetMs.getValue()) > roundTripMs / 2 + TOLERANCE_MS) {
      this.offsetMs.setValue(measuredOffsetMs);
      storage.setItem(OFFSET_STORAGE_KEY, String(measuredOffsetMs)).catch(crashReporter.recordError);
    }
  }
}

export async function loadServerClock(services: ClockServices): Promise<ServerClock> {
  return new ServerClock(services, Number(await services.storage.getItem(OFFSET_STORAGE_KEY)));
}
