import { buildDefaultInputs, findInputErrors } from './plan-inputs';

const TIMEZONE = 'America/New_York';
const TODAY = '2027-01-08';
const NOON = new Date('2027-01-08T12:00-05:00');
const DAILY_INPUTS = { date: TODAY, employeeIds: ['3f1c2b9e-7a54-4c1d-9e0b-5d6f7a8b9c0d'] };

test('defaults to today during working hours', () => {
  expect(buildDefaultInputs(DAILY_INPUTS, NOON, TIMEZONE).date).toBe(TODAY);
});

test('defaults to tomorrow after working hours', () => {
  const evening = new Date('2027-01-08T20:00-05:00');
  expect(buildDefaultInputs(DAILY_INPUTS, evening, TIMEZONE).date).toBe('2027-01-09');
});

test.each([
  ['date', { date: '2027-01-07' }],
  ['employeeIds', { employeeIds: [] }],
  ['workEndTime', { workStartTime: '19:00' }],
  ['workEndTime', { workEndTime: '11:00' }],
  ['maxTasksPerEmployee', { maxTasksPerEmployee: 0 }],
])('reports only %s for %j at noon', (expectedName, changes) => {
  const inputs = { ...buildDefaultInputs(DAILY_INPUTS, NOON, TIMEZONE), ...changes };
  const errors = findInputErrors(inputs, NOON, TIMEZONE);
  expect(Object.keys(errors).filter((name) => errors[name])).toEqual([expectedName]);
});
