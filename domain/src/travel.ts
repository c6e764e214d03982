// Travel is estimated from straight-line distance; no road network is consulted.
import { calculateDistanceM, type Point } from './geo';
import type { Task } from './task';
import { SECOND_MS } from './time';
import { isPositionSuggestible } from './tracking';
import type { User } from './user';

export const TRAVEL_MODES = ['driving', 'cycling', 'walking'] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];
export const DEFAULT_TRAVEL_MODE: TravelMode = 'driving';

interface TravelProfile {
  /** Distance travelled divided by straight-line distance. */
  detourFactor: number;
  speedKmPerHour: number;
}

const TRAVEL_PROFILES: Record<TravelMode, TravelProfile> = {
  driving: { detourFactor: 1.35, speedKmPerHour: 35 },
  cycling: { detourFactor: 1.3, speedKmPerHour: 15 },
  walking: { detourFactor: 1.25, speedKmPerHour: 5 },
};

const KM_PER_HOUR_IN_M_PER_SECOND = 1000 / 3600;

interface TravelEstimate {
  distanceM: number;
  durationSeconds: number;
}

type LastPosition = Pick<User, 'lastLat' | 'lastLng' | 'lastFixAt'>;

export function estimateTravel(from: Point, to: Point, travelMode: TravelMode): TravelEstimate {
  const { detourFactor, speedKmPerHour } = TRAVEL_PROFILES[travelMode];
  const distanceM = calculateDistanceM(from, to) * detourFactor;
  return {
    distanceM: Math.round(distanceM),
    // Rounding up preserves the triangle inequality, which the solver requires.
    durationSeconds: Math.ceil(distanceM / (speedKmPerHour * KM_PER_HOUR_IN_M_PER_SECOND)),
  };
}

/** The last position, or null when there is none or it is too old to plan from. */
export function getFreshPosition({ lastLat, lastLng, lastFixAt }: LastPosition, now: Date): Point | null {
  if (lastLat === null || lastLng === null || lastFixAt === null) return null;
  return isPositionSuggestible(lastFixAt, now) ? { lat: lastLat, lng: lastLng } : null;
}

/**
 * Whether the assignee, driving from a fresh position at `now`, would arrive after windowEnd.
 * A task whose window has already ended is overdue, not at risk.
 */
export function isTaskAtRisk(
  task: Pick<Task, 'status' | 'lat' | 'lng' | 'windowEnd'>,
  assignee: LastPosition | null | undefined,
  now: Date,
): boolean {
  const position = assignee && getFreshPosition(assignee, now);
  const remainingMs = Date.parse(task.windowEnd) - now.getTime();
  const isAwaitingArrival = task.status === 'assigned' || task.status === 'accepted';
  if (!position || !isAwaitingArrival || remainingMs < 0) return false;
  return estimateTravel(position, task, DEFAULT_TRAVEL_MODE).durationSeconds * SECOND_MS > remainingMs;
}
