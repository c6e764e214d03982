import { expect, test } from 'vitest';
import { alignRecurrence, findNextOccurrence, listOccurrences } from './recurrence';

// 2027-01-04 is a Monday.
function listDates(recurrence, startDate, endDate = null) {
  return listOccurrences({ recurrence, startDate, endDate }, startDate, 4);
}

function buildWeekly(weekdays, intervalWeeks = 1) {
  return { frequency: 'weekly', weekdays, intervalWeeks };
}

test('includes the end date', () => {
  expect(listDates({ frequency: 'daily' }, '2027-01-04', '2027-01-05')).toEqual(['2027-01-04', '2027-01-05']);
});

test('repeats on the chosen weekdays from the start date', () => {
  expect(listDates(buildWeekly([1, 7]), '2027-01-05')).toEqual([
    '2027-01-10',
    '2027-01-11',
    '2027-01-17',
    '2027-01-18',
  ]);
});

test('keeps a two-week interval over a year with 53 weeks', () => {
  expect(listDates(buildWeekly([1], 2), '2026-12-14')).toEqual([
    '2026-12-14',
    '2026-12-28',
    '2027-01-11',
    '2027-01-25',
  ]);
});

test('counts the interval from the first occurrence when the start week has none left', () => {
  expect(listDates(buildWeekly([1], 3), '2027-01-08', '2027-02-01')).toEqual(['2027-01-11', '2027-02-01']);
});

test('uses the last day of a month that has no 31st', () => {
  expect(listDates({ frequency: 'monthly', dayOfMonth: 31 }, '2028-01-31')).toEqual([
    '2028-01-31',
    '2028-02-29',
    '2028-03-31',
    '2028-04-30',
  ]);
});

test('finds no occurrence after the end date', () => {
  const schedule = { recurrence: buildWeekly([1]), startDate: '2027-01-04', endDate: '2027-01-10' };
  expect(findNextOccurrence(schedule, '2027-01-05')).toBeNull();
});

test('moves a single weekday to that of a new start date', () => {
  expect(alignRecurrence(buildWeekly([1], 2), '2027-01-06')).toEqual(buildWeekly([3], 2));
});

test('keeps several weekdays when the start date moves', () => {
  expect(alignRecurrence(buildWeekly([1, 4]), '2027-01-06')).toEqual(buildWeekly([1, 4]));
});
