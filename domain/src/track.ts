import { calculateDistanceM } from './geo';
import { HOUR_MS, MINUTE_MS } from './time';
import type { LocationFix, Track, TrackPoint } from './tracking';

const MAX_TRACK_ACCURACY_M = 200;
const MAX_SPEED_M_PER_MS = 300_000 / HOUR_MS;
const MAX_SEGMENT_INTERVAL_MS = 5 * MINUTE_MS;
const MIN_MEASURED_STEP_M = 25;

function getIntervalMs(from: TrackPoint, to: TrackPoint): number {
  return Date.parse(to.at) - Date.parse(from.at);
}

function isReachable(from: TrackPoint, to: TrackPoint): boolean {
  return calculateDistanceM(from, to) <= MAX_SPEED_M_PER_MS * getIntervalMs(from, to);
}

/** A wrong first point would make every correct one look too fast, so one of the next two must confirm it. */
function findStartIndex(points: TrackPoint[]): number {
  const confirmedIndex = points.findIndex((point, index) =>
    points.slice(index + 1, index + 3).some((successor) => isReachable(point, successor)),
  );
  return Math.max(confirmedIndex, 0);
}

function removeOutliers(points: TrackPoint[]): TrackPoint[] {
  const keptPoints: TrackPoint[] = [];
  for (const point of points.slice(findStartIndex(points))) {
    const previous = keptPoints.at(-1);
    if (!previous || isReachable(previous, point)) keptPoints.push(point);
  }
  return keptPoints;
}

function splitAtGaps(points: TrackPoint[]): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  for (const point of points) {
    const segment = segments.at(-1) ?? [];
    const previous = segment.at(-1);
    if (previous && getIntervalMs(previous, point) <= MAX_SEGMENT_INTERVAL_MS) segment.push(point);
    else segments.push([point]);
  }
  return segments;
}

/** Measures in steps of at least MIN_MEASURED_STEP_M, so that GPS noise on site adds no distance. */
function measureSegmentM(segment: TrackPoint[]): number {
  let [stepStart] = segment;
  let distanceM = 0;
  for (const point of segment) {
    const stepM = calculateDistanceM(stepStart ?? point, point);
    if (stepM < MIN_MEASURED_STEP_M && point !== segment.at(-1)) continue;
    distanceM += stepM;
    stepStart = point;
  }
  return distanceM;
}

/** `fixes` must be sorted by time. */
export function buildTrack(fixes: LocationFix[]): Track {
  const points = fixes
    .filter(({ accuracyM }) => accuracyM === null || accuracyM <= MAX_TRACK_ACCURACY_M)
    .map(({ lat, lng, at }) => ({ lat, lng, at }));
  const segments = splitAtGaps(removeOutliers(points));
  const distanceM = segments.reduce((sum, segment) => sum + measureSegmentM(segment), 0);
  return { segments, distanceM: Math.round(distanceM) };
}
