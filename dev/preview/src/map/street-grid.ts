// A street grid that covers the world. It depends only on position, so an area looks the same on every map.
import type { Pixel, Size } from '@waypost/mobile/components/map/map-geometry';

/** BLOCK_SIZE is in pixels at this zoom level, which are about one metre each. */
const GRID_ZOOM = 17;
const BLOCK_SIZE = 135;
const MAX_BEND_CELLS = 4.5;
const BEND_PERIOD_CELLS = 24;
const MIN_CELL_PIXELS = 6;

/** Every fifth street is a main road, and zooming out merges 5 × 5 cells into one. */
export const MAIN_ROAD_INTERVAL = 5;

/** A repeatable pseudo-random number from 0 to 1. */
export function hashCell(column: number, row: number, seed: number): number {
  let hash = Math.imul(column, 0x27d4eb2d) ^ Math.imul(row, 0x165667b1) ^ Math.imul(seed, 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

function interpolateSmoothly(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction * fraction * (3 - 2 * fraction);
}

/** Value noise from 0 to 1, which varies smoothly between integer coordinates. */
export function sampleNoise(x: number, y: number, seed: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const sampleRow = (rowIndex: number): number =>
    interpolateSmoothly(hashCell(column, rowIndex, seed), hashCell(column + 1, rowIndex, seed), x - column);
  return interpolateSmoothly(sampleRow(row), sampleRow(row + 1), y - row);
}

/** Where street `index` meets `crossIndex`, in cells. Streets are unevenly spaced and bend gently. */
function locateStreet(index: number, crossIndex: number, seed: number): number {
  const spacingOffset = (sampleNoise(index, 0, seed) - 0.5) * 0.55;
  const bend = sampleNoise(index / BEND_PERIOD_CELLS, crossIndex / BEND_PERIOD_CELLS, seed) ** 3;
  return index + spacingOffset + bend * MAX_BEND_CELLS;
}

/** The part of the grid that one view shows, at the level of detail of its zoom. */
export class StreetGrid {
  /** The average edge of a cell on screen. */
  readonly cellPixels: number;
  private readonly origin: Pixel;
  private readonly size: Size;

  /** `origin` is the world pixel at the view's top left corner. */
  constructor(origin: Pixel, zoom: number, size: Size) {
    this.origin = origin;
    this.size = size;
    this.cellPixels = BLOCK_SIZE * 2 ** (zoom - GRID_ZOOM);
    while (this.cellPixels < MIN_CELL_PIXELS) this.cellPixels *= MAIN_ROAD_INTERVAL;
  }

  /** The screen position of a crossing. Fractions give positions inside a cell. */
  locateNode(column: number, row: number): Pixel {
    return {
      x: locateStreet(column, row, 1) * this.cellPixels - this.origin.x,
      y: locateStreet(row, column, 2) * this.cellPixels - this.origin.y,
    };
  }

  /** The multiples of `interval` among the columns in view, with one more on each side. */
  listColumns(interval: number): number[] {
    return this.listIndexes(this.origin.x, this.size.width, interval);
  }

  listRows(interval: number): number[] {
    return this.listIndexes(this.origin.y, this.size.height, interval);
  }

  listNodes(interval: number): [column: number, row: number][] {
    const rows = this.listRows(interval);
    return this.listColumns(interval).flatMap((column) => rows.map((row): [number, number] => [column, row]));
  }

  private listIndexes(start: number, length: number, interval: number): number[] {
    const intervalPixels = this.cellPixels * interval;
    const first = Math.floor((start - MAX_BEND_CELLS * this.cellPixels) / intervalPixels) - 1;
    const last = Math.ceil((start + length) / intervalPixels) + 1;
    return Array.from({ length: last - first + 1 }, (_, offset) => (first + offset) * interval);
  }
}
