import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { calculateDistanceM, offsetPoint } from './geo';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const HALF_CIRCUMFERENCE_M = Math.PI * 6_371_000;

const createNumberArbitrary = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
const pointArbitrary = fc.record({ lat: createNumberArbitrary(90), lng: createNumberArbitrary(180) });

describe('calculateDistanceM', () => {
  test('measures 343.6 km from London to Paris', () => {
    const distanceM = calculateDistanceM({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 });
    expect(distanceM / 1000).toBeCloseTo(343.6, 1);
  });

  test('measures the shorter arc across the antimeridian', () => {
    expect(calculateDistanceM({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 })).toBeCloseTo(111.19, 1);
  });

  test('measures half the circumference between antipodes', () => {
    fc.assert(
      fc.property(pointArbitrary, (point) => {
        const antipode = { lat: -point.lat, lng: point.lng + 180 };
        expect(calculateDistanceM(point, antipode)).toBeCloseTo(HALF_CIRCUMFERENCE_M, 0);
      }),
    );
  });

  test('is 0 from a point to itself', () => {
    fc.assert(fc.property(pointArbitrary, (point) => calculateDistanceM(point, point) === 0));
  });

  test('is symmetric', () => {
    fc.assert(
      fc.property(pointArbitrary, pointArbitrary, (from, to) => {
        expect(calculateDistanceM(from, to)).toBeCloseTo(calculateDistanceM(to, from));
      }),
    );
  });

  test('satisfies the triangle inequality to within 1 m', () => {
    fc.assert(
      fc.property(pointArbitrary, pointArbitrary, pointArbitrary, (from, via, to) => {
        const detourM = calculateDistanceM(from, via) + calculateDistanceM(via, to);
        expect(calculateDistanceM(from, to)).toBeLessThanOrEqual(detourM + 1);
      }),
    );
  });
});

test('offsetPoint moves a point by the given distance', () => {
  const originArbitrary = fc.record({ lat: createNumberArbitrary(60), lng: createNumberArbitrary(179) });
  const offsetArbitrary = fc.integer({ min: -1000, max: 1000 });
  fc.assert(
    fc.property(originArbitrary, offsetArbitrary, offsetArbitrary, (origin, northM, eastM) => {
      const distanceM = calculateDistanceM(origin, offsetPoint(origin, northM, eastM));
      expect(distanceM).toBeCloseTo(Math.hypot(northM, eastM), 0);
    }),
  );
});
