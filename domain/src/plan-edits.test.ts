import { describe, expect, test } from 'vitest';
import { offsetPoint } from './geo';
import { dropTask, listAddedViolations, moveTask, shiftStop } from './plan-edits';
import { scheduleRoute } from './route-schedule';

const DEPOT = { lat: 38.9, lng: -77 };

function getTimestamp(timeOfDay) {
  return `2031-03-04T${timeOfDay}:00.000Z`;
}

/** Each kilometre north of DEPOT is a walk of 15 minutes. */
function buildTask(id, northKm, fields = {}) {
  return {
    id,
    ...offsetPoint(DEPOT, northKm * 999.9, 0),
    status: 'draft',
    windowStart: getTimestamp('08:00'),
    windowEnd: getTimestamp('18:00'),
    serviceDurationMinutes: 30,
    failedVisitAt: null,
    declinedByUserIds: [],
    ...fields,
  };
}

function buildPlan(mayaTasks, diegoTasks = []) {
  const settings = {
    dateStart: getTimestamp('00:00'),
    workEnd: getTimestamp('18:00'),
    travelMode: 'walking',
    maxTasksPerEmployee: null,
  };
  const routes = Object.entries({ maya: mayaTasks, diego: diegoTasks }).map(([userId, tasks]) =>
    scheduleRoute({ userId, startTime: getTimestamp('08:00'), startPoint: DEPOT }, tasks, settings),
  );
  return { settings, routes, unassignedTasks: [], tasks: [...mayaTasks, ...diegoTasks] };
}

function listStopIds(plan) {
  return plan.routes.map((route) => route.stops.map((stop) => stop.taskId));
}

const nearTask = buildTask('near', 1);
const middleTask = buildTask('middle', 2);
const farTask = buildTask('far', 3);
const underwayTask = buildTask('underway', 3, {
  status: 'in_progress',
  assigneeId: 'maya',
  checkedInAt: getTimestamp('07:50'),
});

test('listAddedViolations omits a violation that the task already had', () => {
  const lateTask = buildTask('late', 1, { windowEnd: getTimestamp('08:05') });
  const eveningTask = buildTask('evening', 1, { windowStart: getTimestamp('17:45') });
  const [oldPlan, newPlan] = [buildPlan([lateTask]), buildPlan([lateTask, eveningTask])];
  expect(listAddedViolations(oldPlan.routes, newPlan.routes)).toEqual(['after_hours']);
});

describe('moveTask', () => {
  test('inserts where the task adds the least travel', () => {
    const plan = moveTask(buildPlan([nearTask, farTask], [middleTask]), middleTask, 'maya');
    expect(listStopIds(plan)).toEqual([['near', 'middle', 'far'], []]);
  });

  test('accepts more travel to meet a window', () => {
    const earlyTask = buildTask('early', 3, { windowEnd: getTimestamp('09:00') });
    const plan = moveTask(buildPlan([nearTask], [earlyTask]), earlyTask, 'maya');
    expect(listStopIds(plan)).toEqual([['early', 'near'], []]);
  });

  test('inserts after a task that is underway', () => {
    const plan = moveTask(buildPlan([underwayTask], [nearTask]), nearTask, 'maya');
    expect(listStopIds(plan)).toEqual([['underway', 'near'], []]);
  });

  test('removes the task from unassignedTasks', () => {
    const plan = dropTask(buildPlan([nearTask]), nearTask);
    expect(moveTask(plan, nearTask, 'diego').unassignedTasks).toEqual([]);
  });

  test('throws for an employee who declined the task', () => {
    const task = buildTask('declined', 1, { declinedByUserIds: ['diego'] });
    expect(() => moveTask(buildPlan([task]), task, 'diego')).toThrow('declined_by_employee');
  });
});

describe('dropTask', () => {
  test('lists the task as dropped', () => {
    expect(dropTask(buildPlan([nearTask]), nearTask).unassignedTasks).toEqual([
      { taskId: 'near', reason: 'dropped' },
    ]);
  });

  test('reschedules the remaining stops', () => {
    const plan = dropTask(buildPlan([nearTask, middleTask]), nearTask);
    expect(plan.routes[0].stops).toMatchObject([{ taskId: 'middle', plannedArrival: getTimestamp('08:30') }]);
  });

  test('throws for a fixed task', () => {
    expect(() => dropTask(buildPlan([underwayTask]), underwayTask)).toThrow('cannot be dropped');
  });
});

describe('shiftStop', () => {
  test('swaps the stop with the adjacent one', () => {
    const plan = shiftStop(buildPlan([nearTask, middleTask, farTask]), farTask, -1);
    expect(listStopIds(plan)).toEqual([['near', 'far', 'middle'], []]);
  });

  test.for([-1, 1])('returns null for offset %i at the end of the route', (offset) => {
    expect(shiftStop(buildPlan([nearTask]), nearTask, offset)).toBeNull();
  });

  test('returns null when the adjacent task is underway', () => {
    expect(shiftStop(buildPlan([underwayTask, nearTask]), nearTask, -1)).toBeNull();
  });
});
