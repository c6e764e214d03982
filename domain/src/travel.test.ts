import { describe, expect, test } from 'vitest';
import { offsetPoint } from './geo';
import { addMilliseconds, MINUTE_MS } from './time';
import { estimateTravel, isTaskAtRisk } from './travel';

const ORIGIN = { lat: 38.9, lng: -77 };
const DESTINATION = offsetPoint(ORIGIN, 10_001, 0);
const NOW = new Date('2031-03-04T15:00:00Z');

function getTimeInMinutes(minuteCount) {
  return addMilliseconds(NOW, minuteCount * MINUTE_MS);
}

describe('estimateTravel', () => {
  test.for([
    { travelMode: 'driving', expected: { distanceM: 13_501, durationSeconds: 1389 } },
    { travelMode: 'cycling', expected: { distanceM: 13_001, durationSeconds: 3121 } },
    { travelMode: 'walking', expected: { distanceM: 12_501, durationSeconds: 9001 } },
  ])('applies the detour factor and speed of $travelMode', ({ travelMode, expected }) => {
    expect(estimateTravel(ORIGIN, DESTINATION, travelMode)).toEqual(expected);
  });
});

describe('isTaskAtRisk', () => {
  const assignee = { lastLat: ORIGIN.lat, lastLng: ORIGIN.lng, lastFixAt: getTimeInMinutes(-1) };
  const task = { ...DESTINATION, status: 'accepted', windowEnd: getTimeInMinutes(23) };

  test('is true when the drive ends after windowEnd', () => {
    expect(isTaskAtRisk(task, assignee, NOW)).toBe(true);
  });

  test('is false when the drive ends before windowEnd', () => {
    expect(isTaskAtRisk({ ...task, windowEnd: getTimeInMinutes(24) }, assignee, NOW)).toBe(false);
  });

  test('is false once the window has ended', () => {
    expect(isTaskAtRisk({ ...task, windowEnd: getTimeInMinutes(-1) }, assignee, NOW)).toBe(false);
  });

  test('is false after check-in', () => {
    expect(isTaskAtRisk({ ...task, status: 'in_progress' }, assignee, NOW)).toBe(false);
  });

  test('is false when the position is older than 30 minutes', () => {
    expect(isTaskAtRisk(task, { ...assignee, lastFixAt: getTimeInMinutes(-31) }, NOW)).toBe(false);
  });
});
