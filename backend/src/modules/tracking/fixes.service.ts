import { normalizeAccuracyM } from '@waypost/domain/check-in';
import type { Point } from '@waypost/domain/geo';
import { DAY_MS, MINUTE_MS } from '@waypost/domain/time';
import {
  isShiftOpen,
  normalizeBattery,
  type FixBatchResponse,
  type LocationFix,
} from '@waypost/domain/tracking';
import type { UserContext } from '../../context';
import { storeFixes } from './fixes.queries';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** Receivers without a position report (0, 0). */
function hasValidCoordinates({ lat, lng }: Point): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
}

/** Sorted by time, so that two overlapping batches take their row locks in the same order. */
function selectStorableFixes({ config, now }: UserContext, fixes: LocationFix[]): LocationFix[] {
  const earliestTimeMs = Date.parse(now) - config.locationRetentionDays * DAY_MS;
  const latestTimeMs = Date.parse(now) + MAX_CLOCK_SKEW_MS;
  return fixes
    .filter(hasValidCoordinates)
    .map((fix) => ({ fix, timeMs: Date.parse(fix.at) }))
    .filter(({ timeMs }) => timeMs >= earliestTimeMs && timeMs <= latestTimeMs)
    .sort((first, second) => first.timeMs - second.timeMs)
    .map(({ fix, timeMs }) => ({
      at: new Date(timeMs).toISOString(),
      lat: fix.lat,
      lng: fix.lng,
      accuracyM: normalizeAccuracyM(fix.accuracyM),
      battery: normalizeBattery(fix.battery ?? null),
    }));
}

export async function recordFixes(context: UserContext, fixes: LocationFix[]): Promise<FixBatchResponse> {
  const { positionAnnouncer, company, user, now } = context;
  const storableFixes = selectStorableFixes(context, fixes);
  const { storedCount, isPositionUpdated } = await storeFixes(context, user.id, storableFixes, now);
  if (isPositionUpdated) positionAnnouncer.scheduleAnnouncement(company.id, user.id);
  return {
    storedCount,
    discardedCount: fixes.length - storedCount,
    shiftOn: isShiftOpen(user.shiftStartedAt, now),
  };
}
