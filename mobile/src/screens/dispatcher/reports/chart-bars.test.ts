import { listRangeDates } from '@waypost/domain/report';
import { buildChartBars } from './chart-bars';

const listDays = (startDate, endDate) =>
  listRangeDates({ startDate, endDate }).map((date) => ({ date, completedCount: 2 }));

test('limits the first and last week to the dates of the range', () => {
  expect(buildChartBars(listDays('2027-01-01', '2027-01-12'), 'isoWeek')).toEqual([
    { startDate: '2027-01-01', endDate: '2027-01-03', completedCount: 6 },
    { startDate: '2027-01-04', endDate: '2027-01-10', completedCount: 14 },
    { startDate: '2027-01-11', endDate: '2027-01-12', completedCount: 4 },
  ]);
});

test('keeps the same month of two years apart', () => {
  expect(buildChartBars(listDays('2026-01-20', '2027-01-10'), 'month')).toHaveLength(13);
});
