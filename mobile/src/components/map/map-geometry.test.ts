import { calculateBounds, fitCamera, projectPoint } from './map-geometry';

const SIZE = { width: 256, height: 512 };
const SITE = { lat: 38.9, lng: -77.03 };

test('projects the origin to the middle of the world', () => {
  expect(projectPoint({ lat: 0, lng: 0 }, 1)).toEqual({ x: 256, y: 256 });
});

test('projects a pole to the edge of the world', () => {
  expect(projectPoint({ lat: 90, lng: 0 }, 0).y).toBeCloseTo(0);
});

test('fits a quarter of the equator into one tile at zoom 2', () => {
  expect(
    fitCamera(
      [
        { lat: 0, lng: 0 },
        { lat: 0, lng: 90 },
      ],
      SIZE,
      18,
    ),
  ).toEqual({ center: { lat: 0, lng: 45 }, zoom: 2 });
});

test('fits points that are far apart in latitude to the top and bottom edges', () => {
  const [, south, , north] = calculateBounds(fitCamera([SITE, { lat: 60, lng: -77 }], SIZE, 18), SIZE);
  expect([south, north]).toEqual([expect.closeTo(38.9), expect.closeTo(60)]);
});

test('shows identical points at maxZoom', () => {
  expect(fitCamera([SITE, SITE], SIZE, 16).zoom).toBe(16);
});

test('returns a finite zoom when padding leaves no room', () => {
  expect(fitCamera([SITE, { lat: 39, lng: -77 }], { width: 300, height: -20 }, 16).zoom).toBeGreaterThan(0);
});
