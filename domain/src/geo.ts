import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from './primitives';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const pointSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type Point = z.infer<typeof pointSchema>;

/** Great-circle distance by the haversine formula. */
export function calculateDistanceM(from: Point, to: Point): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const cosineProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = Math.min(1, latitudeTerm + cosineProduct * longitudeTerm);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

/** Flat-earth approximation, for offsets of up to a few kilometres. */
export function offsetPoint(origin: Point, northM: number, eastM: number): Point {
  const metersPerDegree = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
  return {
    lat: origin.lat + northM / metersPerDegree,
    lng: origin.lng + eastM / (metersPerDegree * Math.cos(origin.lat * RADIANS_PER_DEGREE)),
  };
}
