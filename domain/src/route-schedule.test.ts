import { describe, expect, test } from 'vitest';
import { offsetPoint } from './geo';
import { scheduleRoute } from './route-schedule';

const DEPOT = { lat: 38.9, lng: -77 };
/** A walk of 15 minutes and 1,250 m from DEPOT. */
const SITE = offsetPoint(DEPOT, 999.9, 0);

function getTimestamp(timeOfDay) {
  return `2031-03-04T${timeOfDay}:00.000Z`;
}

function buildTask(fields = {}) {
  return {
    ...SITE,
    status: 'draft',
    windowStart: getTimestamp('08:00'),
    windowEnd: getTimestamp('18:00'),
    serviceDurationMinutes: 30,
    failedVisitAt: null,
    declinedByUserIds: [],
    ...fields,
  };
}

function scheduleTasks(tasks, { startPoint = DEPOT, maxTasksPerEmployee = null } = {}) {
  return scheduleRoute({ userId: 'maya', startTime: getTimestamp('08:00'), startPoint }, tasks, {
    dateStart: getTimestamp('00:00'),
    workEnd: getTimestamp('17:00'),
    travelMode: 'walking',
    maxTasksPerEmployee,
  });
}

function listArrivals(route) {
  return route.stops.map((stop) => stop.plannedArrival);
}

test('adds travel and time on site between arrivals', () => {
  const route = scheduleTasks([buildTask(), buildTask(DEPOT)]);
  expect(listArrivals(route)).toEqual([getTimestamp('08:15'), getTimestamp('09:00')]);
});

test('sums the legs of the route', () => {
  const route = scheduleTasks([buildTask(), buildTask(DEPOT)]);
  expect(route).toMatchObject({ distanceM: 2500, travelSeconds: 1800, endTime: getTimestamp('09:30') });
});

test('waits for windowStart', () => {
  const route = scheduleTasks([buildTask({ windowStart: getTimestamp('10:00') })]);
  expect(listArrivals(route)).toEqual([getTimestamp('10:00')]);
});

test('starts at the first stop when startPoint is null', () => {
  const route = scheduleTasks([buildTask()], { startPoint: null });
  expect(route.stops).toMatchObject([{ plannedArrival: getTimestamp('08:00'), distanceM: 0 }]);
});

test.for([
  { violation: 'late', fields: { windowEnd: getTimestamp('08:14') } },
  { violation: 'after_hours', fields: { windowStart: getTimestamp('16:31') } },
  { violation: 'declined_by_employee', fields: { status: 'declined', declinedByUserIds: ['maya'] } },
  { violation: 'fixed_to_other_employee', fields: { status: 'assigned', assigneeId: 'diego' } },
])('reports $violation', ({ violation, fields }) => {
  expect(scheduleTasks([buildTask(fields)]).stops[0].violations).toEqual([violation]);
});

test('reports over_task_limit on the stops beyond maxTasksPerEmployee', () => {
  const route = scheduleTasks([buildTask(), buildTask()], { maxTasksPerEmployee: 1 });
  expect(route.stops.map((stop) => stop.violations)).toEqual([[], ['over_task_limit']]);
});

describe('a task in progress', () => {
  const startedTask = buildTask({
    status: 'in_progress',
    assigneeId: 'maya',
    checkedInAt: getTimestamp('07:50'),
  });

  test('takes only its remaining time on site', () => {
    expect(scheduleTasks([startedTask]).endTime).toBe(getTimestamp('08:20'));
  });

  test('needs a new visit after a check-in on an earlier date', () => {
    const route = scheduleTasks([{ ...startedTask, checkedInAt: '2031-03-03T16:00:00.000Z' }]);
    expect(route.endTime).toBe(getTimestamp('08:45'));
  });

  test('needs a new visit after a failed visit', () => {
    const route = scheduleTasks([{ ...startedTask, failedVisitAt: getTimestamp('07:55') }]);
    expect(route.endTime).toBe(getTimestamp('08:45'));
  });
});
