import { getPlanTask, listRoutedTaskIds, PLAN_OBJECTIVES } from '@waypost/domain/day-plan';
import { offsetPoint } from '@waypost/domain/geo';
import { getPriorityRank, PRIORITIES } from '@waypost/domain/task';
import { isOpenStatus } from '@waypost/domain/task-status';
import { addMilliseconds, HOUR_MS, MINUTE_MS, SECOND_MS } from '@waypost/domain/time';
import { estimateTravel, TRAVEL_MODES } from '@waypost/domain/travel';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planDay } from './plan-day';

const DATE_START = '2031-03-04T00:00:00.000Z';
const USER_IDS = ['maya', 'diego', 'priya'];
// With a stopped clock the search ends by iteration count, so a failure is reproducible.
const STOPPED_CLOCK = { getNow: () => new Date(DATE_START) };

function getTimeAtHour(hour) {
  return addMilliseconds(DATE_START, hour * HOUR_MS);
}

function createTimeArbitrary(minHour, maxHour) {
  return fc
    .integer({ min: minHour * HOUR_MS, max: maxHour * HOUR_MS })
    .map((offsetMs) => addMilliseconds(DATE_START, offsetMs));
}

const pointArbitrary = fc
  .tuple(fc.nat(15_000), fc.nat(15_000))
  .map(([northM, eastM]) => offsetPoint({ lat: 38.9, lng: -77 }, northM, eastM));

const taskArbitrary = fc
  .record({
    point: pointArbitrary,
    windowStart: createTimeArbitrary(6, 18),
    windowLengthMs: fc.integer({ min: MINUTE_MS, max: 8 * HOUR_MS }),
    serviceDurationMinutes: fc.nat(120),
    priority: fc.constantFrom(...PRIORITIES),
    status: fc.constantFrom('draft', 'draft', 'declined', 'assigned', 'accepted', 'in_progress'),
    assigneeId: fc.constantFrom(...USER_IDS),
    declinedByUserIds: fc.subarray(USER_IDS),
    checkedInAt: createTimeArbitrary(5, 7),
  })
  .map(({ point, windowLengthMs, ...task }) => ({
    ...task,
    ...point,
    windowEnd: addMilliseconds(task.windowStart, windowLengthMs),
    failedVisitAt: null,
    ...(task.status === 'draft' && { assigneeId: null, declinedByUserIds: [] }),
  }));

const inputArbitrary = fc
  .record({
    now: createTimeArbitrary(7, 11),
    settings: fc.record({
      dateStart: fc.constant(DATE_START),
      workStart: fc.constant(getTimeAtHour(7)),
      workEnd: fc.integer({ min: 10, max: 20 }).map(getTimeAtHour),
      travelMode: fc.constantFrom(...TRAVEL_MODES),
      objective: fc.constantFrom(...PLAN_OBJECTIVES),
      maxTasksPerEmployee: fc.option(fc.integer({ min: 1, max: 6 }), { freq: 2 }),
    }),
    startPoints: fc.tuple(...USER_IDS.map(() => fc.option(pointArbitrary))),
    tasks: fc.array(taskArbitrary, { maxLength: 16, size: 'max' }),
  })
  .map(({ now, settings, startPoints, tasks }) => ({
    now,
    settings,
    starts: USER_IDS.map((userId, index) => ({ userId, startTime: now, startPoint: startPoints[index] })),
    tasks: tasks.map((task, index) => ({ ...task, id: `task-${index}` })),
  }));

function assertForAllPlans(checkPlan, arbitrary = inputArbitrary) {
  fc.assert(
    fc.property(arbitrary, (input) => checkPlan(planDay(input, STOPPED_CLOCK))),
    { numRuns: 50 },
  );
}

function listVisits(plan) {
  return plan.routes.flatMap((route) =>
    route.stops.map((stop, index) => ({
      route,
      stop,
      previousStop: route.stops[index - 1],
      task: getPlanTask(plan, stop.taskId),
    })),
  );
}

function listNewVisits(plan) {
  return listVisits(plan).filter(({ task }) => !isOpenStatus(task.status));
}

function getServiceEndMs(plan, stop) {
  return Date.parse(stop.plannedArrival) + getPlanTask(plan, stop.taskId).serviceDurationMinutes * MINUTE_MS;
}

test('routes or reports each task exactly once', () => {
  assertForAllPlans((plan) => {
    const taskIds = [...listRoutedTaskIds(plan.routes), ...plan.unassignedTasks.map(({ taskId }) => taskId)];
    expect(taskIds.sort()).toEqual(plan.tasks.map(({ id }) => id).sort());
  });
});

test('keeps each open task with its assignee', () => {
  assertForAllPlans((plan) => {
    const userIdByTaskId = new Map(listVisits(plan).map(({ route, task }) => [task.id, route.userId]));
    for (const task of plan.tasks.filter(({ status }) => isOpenStatus(status))) {
      expect(userIdByTaskId.get(task.id)).toBe(task.assigneeId);
    }
  });
});

test('starts each newly assigned task inside its window', () => {
  assertForAllPlans((plan) => {
    for (const { stop, task } of listNewVisits(plan)) {
      expect(Date.parse(stop.plannedArrival)).toBeGreaterThanOrEqual(Date.parse(task.windowStart));
      expect(Date.parse(stop.plannedArrival)).toBeLessThanOrEqual(Date.parse(task.windowEnd));
    }
  });
});

test('ends each newly assigned task by workEnd', () => {
  assertForAllPlans((plan) => {
    for (const { stop } of listNewVisits(plan)) {
      expect(getServiceEndMs(plan, stop)).toBeLessThanOrEqual(Date.parse(plan.settings.workEnd));
    }
  });
});

test('leaves time for the previous task and for travel before each arrival', () => {
  assertForAllPlans((plan) => {
    const upcomingVisits = listVisits(plan).filter(({ task }) => task.status !== 'in_progress');
    for (const { route, stop, previousStop, task } of upcomingVisits) {
      const origin = previousStop ? getPlanTask(plan, previousStop.taskId) : (route.startPoint ?? task);
      const departureMs = previousStop ? getServiceEndMs(plan, previousStop) : Date.parse(route.startTime);
      const travelMs = estimateTravel(origin, task, plan.settings.travelMode).durationSeconds * SECOND_MS;
      expect(Date.parse(stop.plannedArrival)).toBeGreaterThanOrEqual(departureMs + travelMs);
    }
  });
});

test('gives no task to an employee who declined it', () => {
  assertForAllPlans((plan) => {
    for (const { route, task } of listNewVisits(plan))
      expect(task.declinedByUserIds).not.toContain(route.userId);
  });
});

test('adds no task beyond maxTasksPerEmployee', () => {
  assertForAllPlans((plan) => {
    for (const { route } of listNewVisits(plan)) {
      expect(route.stops.length).toBeLessThanOrEqual(plan.settings.maxTasksPerEmployee ?? Infinity);
    }
  });
});

test('makes no open task late by adding tasks', () => {
  const listLateTaskIds = (input) =>
    listVisits(planDay(input, STOPPED_CLOCK))
      .filter(({ stop }) => stop.violations.includes('late') || stop.violations.includes('after_hours'))
      .map(({ task }) => task.id);

  const property = fc.property(inputArbitrary, (input) => {
    const openTasks = input.tasks.filter((task) => isOpenStatus(task.status));
    expect(listLateTaskIds({ ...input, tasks: openTasks })).toEqual(
      expect.arrayContaining(listLateTaskIds(input)),
    );
  });
  fc.assert(property, { numRuns: 50 });
});

test('omits the lowest priorities among interchangeable tasks', () => {
  const interchangeableFields = {
    status: 'draft',
    declinedByUserIds: [],
    windowStart: DATE_START,
    windowEnd: getTimeAtHour(24),
    serviceDurationMinutes: 120,
    lat: 38.9,
    lng: -77,
  };
  const arbitrary = inputArbitrary.map((input) => ({
    ...input,
    tasks: input.tasks.map((task) => ({ ...task, ...interchangeableFields })),
  }));

  assertForAllPlans((plan) => {
    const getRank = (taskId) => getPriorityRank(getPlanTask(plan, taskId).priority);
    const highestUnassignedRank = Math.max(...plan.unassignedTasks.map(({ taskId }) => getRank(taskId)));
    expect(highestUnassignedRank).toBeLessThanOrEqual(
      Math.min(...listRoutedTaskIds(plan.routes).map(getRank)),
    );
  }, arbitrary);
});
