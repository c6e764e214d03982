import { calculateDistanceM, offsetPoint, type Point } from '@waypost/domain/geo';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@waypost/domain/time';
import type { LocationFix, TrackPoint } from '@waypost/domain/tracking';

/** The corners of a drive through a street grid, as fractions of the way north and east. */
const CORNER_FRACTIONS = [
  [0, 0],
  [0, 0.25],
  [0.45, 0.25],
  [0.45, 0.8],
  [1, 0.8],
  [1, 1],
] as const;

const BATTERY_DRAIN_PER_HOUR = 0.08;

function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

function interpolatePoint(
  from: TrackPoint,
  to: TrackPoint,
  northFraction: number,
  eastFraction: number,
): TrackPoint {
  const durationMs = Date.parse(to.at) - Date.parse(from.at);
  return {
    lat: interpolate(from.lat, to.lat, northFraction),
    lng: interpolate(from.lng, to.lng, eastFraction),
    at: addMilliseconds(from.at, (durationMs * (northFraction + eastFraction)) / 2),
  };
}

export function listDriveCorners(from: TrackPoint, to: TrackPoint): TrackPoint[] {
  return CORNER_FRACTIONS.map(([northFraction, eastFraction]) =>
    interpolatePoint(from, to, northFraction, eastFraction),
  );
}

/** A point every minute or 100 m, without `from` itself. */
function sampleLeg(from: TrackPoint, to: TrackPoint): TrackPoint[] {
  const minuteCount = (Date.parse(to.at) - Date.parse(from.at)) / MINUTE_MS;
  const stepCount = Math.ceil(Math.max(minuteCount, calculateDistanceM(from, to) / 100));
  return Array.from({ length: stepCount }, (_, index) => (index + 1) / stepCount).map((fraction) =>
    interpolatePoint(from, to, fraction, fraction),
  );
}

function addNoise(point: Point, index: number): Point {
  return offsetPoint(point, 3 * Math.sin(index * 1.7), 3 * Math.cos(index * 2.3));
}

/** The fixes that a phone would record along `route`. */
export function simulateFixes([start, ...waypoints]: TrackPoint[]): LocationFix[] {
  if (!start) return [];
  return waypoints
    .flatMap((waypoint, index) => sampleLeg(waypoints[index - 1] ?? start, waypoint))
    .map((point, index) => ({
      at: point.at,
      ...addNoise(point, index),
      accuracyM: 6 + (index % 9),
      battery: 1 - (BATTERY_DRAIN_PER_HOUR * (Date.parse(point.at) - Date.parse(start.at))) / HOUR_MS,
    }));
}
