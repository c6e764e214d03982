import { expect, test } from 'vitest';
import { buildWindowOnDate, getLocalWindow } from './local-window';

const TIMEZONE = 'America/New_York';
const OVERNIGHT = { startTime: '22:00', endTime: '06:00', endDayOffset: 1 };

test('ends an overnight window at its wall-clock time when daylight saving starts', () => {
  expect(buildWindowOnDate('2027-03-13', OVERNIGHT, TIMEZONE)).toEqual({
    windowStart: '2027-03-14T03:00:00.000Z',
    windowEnd: '2027-03-14T10:00:00.000Z',
  });
});

test('keeps the duration of a window that starts in the skipped hour', () => {
  const localWindow = { startTime: '02:30', endTime: '03:00', endDayOffset: 0 };
  expect(buildWindowOnDate('2027-03-14', localWindow, TIMEZONE)).toEqual({
    windowStart: '2027-03-14T07:30:00.000Z',
    windowEnd: '2027-03-14T08:00:00.000Z',
  });
});

test('reads the wall-clock times of an overnight window', () => {
  expect(getLocalWindow(buildWindowOnDate('2027-01-08', OVERNIGHT, TIMEZONE), TIMEZONE)).toEqual(OVERNIGHT);
});
