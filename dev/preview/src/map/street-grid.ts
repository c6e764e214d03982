// A street grid that covers the world. It depends only on position, so a place looks the same on every map.
import type { Pixel, Size } from '@waypost/mobile/components/map/map-geometry';

/** Grid lengths are pixels at this zoom level, which are about one metre each. */
const GRID_ZOOM = 17;
const BLOCK_SIZE = 135;
const MAX_BEND = 560;
const BEND_PERIOD_BLOCKS = 17;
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

/** The coordinate of street `index` where it meets `crossIndex`. Streets are unevenly spaced and bend gently. */
function locateStreet(index: number, crossIndex: number, seed: number): number {
  const spacingOffset = (sampleNoise(index, 0, seed) - 0.5) * 0.55;
  const bend = sampleNoise(index / BEND_PERIOD_BLOCKS, crossIndex / BEND_PERIOD_BLOCKS, seed) ** 2;
  return (index + spacingOffset) * BLOCK_SIZE + bend * MAX_BEND;
}

/** The part of the grid that one view shows, at the level of detail of its zoom. */
export class StreetGrid {
  /** The average edge of a cell on screen. */
  readonly cellPixels: number;
  private readonly blocksPerCell: number;
  private readonly scale: number;
  private readonly origin: Pixel;
  private readonly size: Size;

  /** `origin` is the world pixel at the view's top left corner. */
  constructor(origin: Pixel, zoom: number, size: Size) {
    this.origin = origin;
    this.size = size;
    this.scale = 2 ** (zoom - GRID_ZOOM);
    this.blocksPerCell = 1;
    while (this.blocksPerCell * BLOCK_SIZE * this.scale < MIN_CELL_PIXELS)
      this.blocksPerCell *= MAIN_ROAD_INTERVAL;
    this.cellPixels = this.blocksPerCell * BLOCK_SIZE * this.scale;
  }

  /** The screen position of a crossing. Fractions give positions inside a cell. */
  locateNode(column: number, row: number): Pixel {
    const blockColumn = column * this.blocksPerCell;
    const blockRow = row * this.blocksPerCell;
    return {
      x: locateStreet(blockColumn, blockRow, 1) * this.scale - this.origin.x,
      y: locateStreet(blockRow, blockColumn, 2) * this.scale - this.origin.y,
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
    const first = Math.floor((start - MAX_BEND * this.scale) / intervalPixels) - 1;
    const last = Math.ceil((start + length) / intervalPixels) + 1;
    return Array.from({ length: last - first + 1 }, (_, offset) => (first + offset) * interval);
  }
}
