import fc from 'fast-check';
import { expect, test } from 'vitest';
import { extendStroke, isSignaturePath, MAX_SIGNATURE_LENGTH, startStroke } from './signature';

test('draws a dot for a tap', () => {
  expect(startStroke('', { x: 10.4, y: 19.6 })).toBe('M10 20L10 20');
});

test('clamps a point outside the canvas to its edge', () => {
  expect(extendStroke('M10 20L10 20', { x: -40, y: 9000 })).toBe('M10 20L10 20L0 360');
});

test('skips a point next to the previous one', () => {
  expect(extendStroke('M10 20L10 20', { x: 11, y: 21 })).toBe('M10 20L10 20');
});

test('stops growing at the length limit', () => {
  let path = startStroke('', { x: 0, y: 0 });
  for (let index = 0; index < 5000; index++) path = extendStroke(path, { x: (index % 2) * 500, y: 100 });
  expect(path.length).toBeLessThanOrEqual(MAX_SIGNATURE_LENGTH);
});

test('builds a valid path from any sequence of touches', () => {
  const coordinate = fc.double({ noNaN: true });
  const touch = fc.record({
    x: coordinate,
    y: coordinate,
    addPoint: fc.constantFrom(startStroke, extendStroke),
  });
  fc.assert(
    fc.property(fc.array(touch), (touches) => {
      const signature = touches.reduce((path, { addPoint, ...point }) => addPoint(path, point), '');
      expect(isSignaturePath(signature)).toBe(true);
    }),
    { seed: 1 },
  );
});

test.each(['Maya Okafor', 'L1 2', 'M1 2', 'M1 2L3 4"/><image', 'M1 2L3e9 4'])(
  'refuses the path %s',
  (path) => {
    expect(isSignaturePath(path)).toBe(false);
  },
);
