import { expect, test } from 'vitest';
import { TokenBucket } from './token-bucket';

function takeTokens(timesMs) {
  const bucket = new TokenBucket(2, 1);
  return timesMs.map((timeMs) => bucket.takeToken(timeMs));
}

test('allows a burst of its capacity', () => {
  expect(takeTokens([0, 0, 0])).toEqual([true, true, false]);
});

test('refills at its rate', () => {
  expect(takeTokens([0, 0, 1000, 1000])).toEqual([true, true, true, false]);
});

test('refills no further than its capacity', () => {
  expect(takeTokens([0, 60_000, 60_000, 60_000])).toEqual([true, true, true, false]);
});

test('keeps its tokens when the clock is set back', () => {
  expect(takeTokens([60_000, 0])).toEqual([true, true]);
});
