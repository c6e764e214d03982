import type { Point } from '@waypost/domain/geo';
import { projectPoint, unprojectPixel, type Pixel } from '@waypost/mobile/components/map/map-geometry';
import type { MapCamera } from '@waypost/mobile/services/map-components';
import { createContext } from 'react';

const MIN_ZOOM = 2;
const MAX_ZOOM = 20;

export interface Viewport {
  /** The world pixel at the view's top left corner. */
  origin: Pixel;
  zoom: number;
}

export const ViewportContext = createContext<Viewport | null>(null);

export function convertToScreen({ origin, zoom }: Viewport, point: Point): Pixel {
  const { x, y } = projectPoint(point, zoom);
  return { x: x - origin.x, y: y - origin.y };
}

export function shiftPoint(point: Point, offset: Pixel, zoom: number): Point {
  const { x, y } = projectPoint(point, zoom);
  return unprojectPixel({ x: x + offset.x, y: y + offset.y }, zoom);
}

/** Zooms while the point at `offset` from the centre stays where it is on screen. */
export function zoomCamera(camera: MapCamera, zoomChange: number, offset: Pixel): MapCamera {
  const zoom = Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, camera.zoom + zoomChange));
  const anchor = shiftPoint(camera.center, offset, camera.zoom);
  return { center: shiftPoint(anchor, { x: -offset.x, y: -offset.y }, zoom), zoom };
}
