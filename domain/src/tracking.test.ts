import { expect, test } from 'vitest';
import { isPositionStale, isPositionSuggestible } from './tracking';

const NOW = '2027-01-08T10:00:00.000Z';

test.for([
  { fixAt: '2027-01-08T09:50:00.000Z', expected: false },
  { fixAt: '2027-01-08T09:49:59.999Z', expected: true },
  { fixAt: null, expected: true },
])('isPositionStale at 10:00 is $expected for $fixAt', ({ fixAt, expected }) => {
  expect(isPositionStale(fixAt, NOW)).toBe(expected);
});

test.for([
  { fixAt: '2027-01-08T09:30:00.000Z', expected: true },
  { fixAt: '2027-01-08T09:29:59.999Z', expected: false },
  { fixAt: null, expected: false },
])('isPositionSuggestible at 10:00 is $expected for $fixAt', ({ fixAt, expected }) => {
  expect(isPositionSuggestible(fixAt, NOW)).toBe(expected);
});
