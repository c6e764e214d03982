import { offsetPoint, type Point } from '@waypost/domain/geo';
import type { MapCamera } from '../../services/map-components';

export const TILE_SIZE = 256;
/** Web Mercator sends the poles to infinity, so maps end at this latitude. */
const MAX_LATITUDE = 85.0511;

export interface Pixel {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Bounds = [west: number, south: number, east: number, north: number];

/** The offset of `point` from the north-west corner of the world at `zoom`. */
export function projectPoint({ lat, lng }: Point, zoom: number): Pixel {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const latitudeRadians = (Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180;
  return {
    x: worldSize * (lng / 360 + 0.5),
    y: worldSize * (0.5 - Math.asinh(Math.tan(latitudeRadians)) / (2 * Math.PI)),
  };
}

export function unprojectPixel({ x, y }: Pixel, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    lat: (Math.atan(Math.sinh(2 * Math.PI * (0.5 - y / worldSize))) * 180) / Math.PI,
    lng: (x / worldSize - 0.5) * 360,
  };
}

/** The closest camera, up to `maxZoom`, that shows all `points` within `size`. Without points it shows the world. */
export function fitCamera(points: Point[], size: Size, maxZoom: number): MapCamera {
  if (points.length === 0) return { center: { lat: 25, lng: 0 }, zoom: 2 };
  const pixels = points.map((point) => projectPoint(point, 0));
  const xs = pixels.map(({ x }) => x);
  const ys = pixels.map(({ y }) => y);
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const scale = Math.min(Math.max(1, size.width) / (right - left), Math.max(1, size.height) / (bottom - top));
  return {
    center: unprojectPixel({ x: (left + right) / 2, y: (top + bottom) / 2 }, 0),
    zoom: Math.max(0, Math.min(maxZoom, Math.log2(scale))),
  };
}

/** The area of `size` around the camera's centre. */
export function calculateBounds({ center, zoom }: MapCamera, { width, height }: Size): Bounds {
  const { x, y } = projectPoint(center, zoom);
  const southWest = unprojectPixel({ x: x - width / 2, y: y + height / 2 }, zoom);
  const northEast = unprojectPixel({ x: x + width / 2, y: y - height / 2 }, zoom);
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

/** Two opposite corners of the square around a circle. */
export function listCircleCorners(center: Point, radiusM: number): Point[] {
  return [offsetPoint(center, radiusM, radiusM), offsetPoint(center, -radiusM, -radiusM)];
}
