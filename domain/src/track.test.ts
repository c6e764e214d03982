import { expect, test } from 'vitest';
import { offsetPoint } from './geo';
import { addMilliseconds, MINUTE_MS } from './time';
import { buildTrack } from './track';

const START_TIME = '2027-01-08T09:00:00Z';

function buildFix(minute, northM, accuracyM = 10) {
  return {
    at: addMilliseconds(START_TIME, minute * MINUTE_MS),
    ...offsetPoint({ lat: 38.9, lng: -77 }, northM, 0),
    accuracyM,
  };
}

function listSegmentMinutes(fixes) {
  return buildTrack(fixes).segments.map((segment) =>
    segment.map(({ at }) => (Date.parse(at) - Date.parse(START_TIME)) / MINUTE_MS),
  );
}

test('has no segments without fixes', () => {
  expect(buildTrack([])).toEqual({ segments: [], distanceM: 0 });
});

test('omits a fix with an accuracy worse than 200 m', () => {
  expect(listSegmentMinutes([buildFix(0, 0, 200), buildFix(1, 100, 201), buildFix(2, 200)])).toEqual([
    [0, 2],
  ]);
});

test('keeps a fix of unknown accuracy', () => {
  expect(listSegmentMinutes([buildFix(0, 0, null)])).toEqual([[0]]);
});

test('omits a jump faster than 300 km/h', () => {
  expect(listSegmentMinutes([buildFix(0, 0), buildFix(1, 5100), buildFix(2, 0)])).toEqual([[0, 2]]);
});

test('keeps a step slower than 300 km/h', () => {
  expect(listSegmentMinutes([buildFix(0, 0), buildFix(1, 4900)])).toEqual([[0, 1]]);
});

test('omits a wrong first fix instead of the fixes after it', () => {
  expect(listSegmentMinutes([buildFix(0, 80_000), buildFix(1, 0), buildFix(2, 100)])).toEqual([[1, 2]]);
});

test('starts a segment after more than 5 minutes without a fix', () => {
  expect(listSegmentMinutes([buildFix(0, 0), buildFix(5, 100), buildFix(11, 900)])).toEqual([[0, 5], [11]]);
});

test('leaves a gap out of the distance', () => {
  const fixes = [buildFix(0, 0), buildFix(1, 100), buildFix(20, 5000), buildFix(21, 5200)];
  expect(buildTrack(fixes).distanceM).toBe(300);
});

test('adds no distance for noise while stationary', () => {
  const fixes = Array.from({ length: 61 }, (_, minute) => buildFix(minute, (minute % 2) * 15));
  expect(buildTrack(fixes).distanceM).toBe(0);
});
