import type { Pixel } from '@waypost/mobile/components/map/map-geometry';
import type { MapColors } from '@waypost/mobile/components/ui/theme/map-colors';
import { hashCell, MAIN_ROAD_INTERVAL, sampleNoise, type StreetGrid } from './street-grid';

const PLAZA_INTERVAL = 2 * MAIN_ROAD_INTERVAL;
const RIVER_INTERVAL = 70;
const MIN_CELL_PIXELS_FOR_BUILDINGS = 60;
/** Streets fade out below this cell size. */
const OPAQUE_STREET_CELL_PIXELS = 11;
const SEEDS = {
  park: 3,
  woods: 4,
  eastStreet: 5,
  southStreet: 6,
  alley: 7,
  avenue: 8,
  river: 9,
  building: 10,
};

function addLine(path: Path2D, pixels: Pixel[]): void {
  pixels.forEach(({ x, y }, index) => (index === 0 ? path.moveTo(x, y) : path.lineTo(x, y)));
}

function listCorners(grid: StreetGrid, column: number, row: number, width = 1, height = 1): Pixel[] {
  return [
    grid.locateNode(column, row),
    grid.locateNode(column + width, row),
    grid.locateNode(column + width, row + height),
    grid.locateNode(column, row + height),
  ];
}

function isInLargePark(column: number, row: number): boolean {
  return sampleNoise(column / 4.5, row / 4.5, SEEDS.woods) > 0.85;
}

function isPark(column: number, row: number): boolean {
  return hashCell(column, row, SEEDS.park) < 0.025 || isInLargePark(column, row);
}

function buildParks(grid: StreetGrid): Path2D {
  const path = new Path2D();
  for (const [column, row] of grid.listNodes(1)) {
    if (isPark(column, row)) addLine(path, listCorners(grid, column, row));
  }
  return path;
}

/** Divides each block into 3 × 3 lots, with a building of a random size on most of them. */
function buildBuildings(grid: StreetGrid): Path2D {
  const path = new Path2D();
  if (grid.cellPixels < MIN_CELL_PIXELS_FOR_BUILDINGS) return path;
  for (const [column, row] of grid.listNodes(1).filter((node) => !isPark(...node))) {
    for (let lotIndex = 0; lotIndex < 9; lotIndex++) {
      const width = 0.12 + 0.12 * hashCell(column * 9 + lotIndex, row, SEEDS.building);
      const height = 0.15 + 0.09 * hashCell(column, row * 9 + lotIndex, SEEDS.building);
      const left = column + 0.13 + 0.26 * (lotIndex % 3);
      const top = row + 0.13 + 0.26 * Math.floor(lotIndex / 3);
      if (width > 0.14) addLine(path, listCorners(grid, left, top, width, height));
    }
  }
  return path;
}

/** Leaves out some streets and adds some alleys, so that blocks differ in size. */
function buildStreets(grid: StreetGrid): Path2D {
  const path = new Path2D();
  for (const [column, row] of grid.listNodes(1).filter((node) => !isInLargePark(...node))) {
    const crossing = grid.locateNode(column, row);
    if (hashCell(column, row, SEEDS.eastStreet) > 0.14)
      addLine(path, [crossing, grid.locateNode(column + 1, row)]);
    if (hashCell(column, row, SEEDS.southStreet) > 0.08)
      addLine(path, [crossing, grid.locateNode(column, row + 1)]);
    if (grid.cellPixels > 14 && hashCell(column, row, SEEDS.alley) < 0.16 && !isPark(column, row)) {
      addLine(path, [grid.locateNode(column, row + 0.38), grid.locateNode(column + 1, row + 0.38)]);
    }
  }
  return path;
}

function buildRivers(grid: StreetGrid): Path2D {
  const path = new Path2D();
  const columns = grid.listColumns(0.5);
  for (const row of grid.listRows(RIVER_INTERVAL)) {
    const locateBank = (column: number, side: number): Pixel => {
      const meander = 20 + 22 * sampleNoise(column / 24, row, SEEDS.river);
      const halfWidth = 0.7 + 1.5 * sampleNoise(column / 7, row + side, SEEDS.river);
      return grid.locateNode(column, row + meander + side * halfWidth);
    };
    const northBank = columns.map((column) => locateBank(column, -1));
    const southBank = columns.map((column) => locateBank(column, 1));
    addLine(path, [...northBank, ...southBank.reverse()]);
  }
  return path;
}

function buildMainRoads(grid: StreetGrid): Path2D {
  const path = new Path2D();
  for (const column of grid.listColumns(MAIN_ROAD_INTERVAL)) {
    if (hashCell(column, 0, SEEDS.southStreet) < 0.7)
      addLine(
        path,
        grid.listRows(1).map((row) => grid.locateNode(column, row)),
      );
  }
  for (const row of grid.listRows(MAIN_ROAD_INTERVAL)) {
    if (hashCell(0, row, SEEDS.eastStreet) < 0.6)
      addLine(
        path,
        grid.listColumns(1).map((column) => grid.locateNode(column, row)),
      );
  }
  return path;
}

/** Diagonal avenues, and the round plazas that they run through. */
function buildAvenues(grid: StreetGrid): { avenues: Path2D; plazas: Path2D } {
  const avenues = new Path2D();
  const plazas = new Path2D();
  const plazaRadius = grid.cellPixels * 0.42;
  for (const [column, row] of grid.listNodes(PLAZA_INTERVAL)) {
    const start = grid.locateNode(column, row);
    // Hashing the diagonal and not the node makes an avenue continue from plaza to plaza.
    const directions = [-1, 1].filter(
      (direction) => hashCell(column - direction * row, direction, SEEDS.avenue) < 0.33,
    );
    for (const direction of directions) {
      addLine(avenues, [start, grid.locateNode(column + direction * PLAZA_INTERVAL, row + PLAZA_INTERVAL)]);
    }
    if (directions.length > 0 && hashCell(column, row, SEEDS.avenue) < 0.6) {
      plazas.moveTo(start.x + plazaRadius, start.y);
      plazas.arc(start.x, start.y, plazaRadius, 0, 2 * Math.PI);
    }
  }
  return { avenues, plazas };
}

export function drawStreetMap(context: CanvasRenderingContext2D, grid: StreetGrid, colors: MapColors): void {
  function fillPath(path: Path2D, color: string): void {
    context.fillStyle = color;
    context.fill(path);
  }
  function strokePath(path: Path2D, color: string, width: number): void {
    context.strokeStyle = color;
    context.lineWidth = width;
    context.stroke(path);
  }

  const streetWidth = 0.2 * grid.cellPixels ** 0.72;
  const { avenues, plazas } = buildAvenues(grid);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  fillPath(buildParks(grid), colors.park);
  fillPath(buildBuildings(grid), colors.building);
  context.globalAlpha = Math.min(1, grid.cellPixels / OPAQUE_STREET_CELL_PIXELS);
  strokePath(buildStreets(grid), colors.street, streetWidth);
  context.globalAlpha = 1;
  fillPath(buildRivers(grid), colors.water);
  strokePath(buildMainRoads(grid), colors.avenue, streetWidth * 1.7);
  strokePath(avenues, colors.avenue, streetWidth * 2.3);
  fillPath(plazas, colors.park);
  strokePath(plazas, colors.avenue, streetWidth * 1.9);
}
