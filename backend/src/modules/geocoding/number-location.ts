import { calculateDistanceM, type Point } from '@waypost/domain/geo';
import type { AddressPoint } from './streets.queries';
import type { HouseNumber } from './text/house-numbers';

const MAX_NEIGHBOR_DISTANCE_M = 1000;
const MAX_PRECISE_NEIGHBOR_DISTANCE_M = 120;

export interface NumberLocation extends Point {
  matchLevel: 'address' | 'interpolated' | 'street';
  /** The known address that the position was derived from. */
  source: AddressPoint;
  isPrecise: boolean;
}

function locateAtPoint(source: AddressPoint, matchLevel: NumberLocation['matchLevel']): NumberLocation {
  return { lat: source.lat, lng: source.lng, matchLevel, source, isPrecise: matchLevel === 'address' };
}

/** `points` is ordered by nearness to `value`. */
function interpolateNumber({ key, value }: HouseNumber, points: AddressPoint[]): NumberLocation | null {
  const lower = points.find((point) => point.value < value);
  const upper = points.find((point) => point.value > value);
  if (!lower || !upper) return null;
  const distanceM = calculateDistanceM(lower, upper);
  if (distanceM > MAX_NEIGHBOR_DISTANCE_M) return null;
  const fraction = (value - lower.value) / (upper.value - lower.value);
  // The "S" of an unknown "1415 S Queen St" is more likely a direction than a part of the number.
  const isPlainNumber = key === String(value);
  return {
    lat: lower.lat + fraction * (upper.lat - lower.lat),
    lng: lower.lng + fraction * (upper.lng - lower.lng),
    matchLevel: 'interpolated',
    source: fraction <= 0.5 ? lower : upper,
    isPrecise:
      isPlainNumber &&
      distanceM <= MAX_PRECISE_NEIGHBOR_DISTANCE_M &&
      isSameSide(lower, value) &&
      isSameSide(upper, value),
  };
}

function isSameSide(point: AddressPoint, value: number): boolean {
  return point.value % 2 === value % 2;
}

/** Locates a number among the points of one street. A number that the data repeats has several locations. */
export function locateHouseNumber(houseNumber: HouseNumber, streetPoints: AddressPoint[]): NumberLocation[] {
  const { key, value } = houseNumber;
  const exactPoints = streetPoints.filter((point) => point.key === key);
  if (exactPoints.length > 0) return exactPoints.map((point) => locateAtPoint(point, 'address'));

  const points = streetPoints.toSorted(
    (first, second) => Math.abs(first.value - value) - Math.abs(second.value - value),
  );
  const [nearestPoint] = points;
  if (!nearestPoint) return [];
  if (nearestPoint.value === value) return [locateAtPoint(nearestPoint, 'interpolated')];

  const sameSidePoints = points.filter((point) => isSameSide(point, value));
  return [
    interpolateNumber(houseNumber, sameSidePoints) ??
      interpolateNumber(houseNumber, points) ??
      locateAtPoint(nearestPoint, 'street'),
  ];
}
