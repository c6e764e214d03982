import { expect, test } from 'vitest';
import { selectFixSamples } from './fix-sampling';
import { offsetPoint } from './geo';
import { addMilliseconds, SECOND_MS } from './time';

function buildSample(second, northM = 0) {
  return {
    at: addMilliseconds('2027-01-08T09:00:00Z', second * SECOND_MS),
    ...offsetPoint({ lat: 38.9, lng: -77 }, northM, 0),
  };
}

test('selects 10 of 600 stationary samples at 1 Hz', () => {
  const samples = Array.from({ length: 600 }, (_, second) => buildSample(second));
  expect(selectFixSamples(null, samples)).toHaveLength(10);
});

test('selects a sample after 100 m when less than 60 s have passed', () => {
  const samples = [buildSample(5, 99), buildSample(6, 101), buildSample(7, 150)];
  expect(selectFixSamples(buildSample(0), samples)).toEqual([buildSample(6, 101)]);
});

test('selects a sample after 60 s without movement', () => {
  expect(selectFixSamples(buildSample(0), [buildSample(59), buildSample(60)])).toEqual([buildSample(60)]);
});

test('sorts the samples by time', () => {
  expect(selectFixSamples(null, [buildSample(60), buildSample(0)])).toEqual([
    buildSample(0),
    buildSample(60),
  ]);
});

test('selects a sample although the last fix is dated in the future', () => {
  expect(selectFixSamples(buildSample(3600), [buildSample(0)])).toEqual([buildSample(0)]);
});
