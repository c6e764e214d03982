import { dayPlanSchema } from '@waypost/domain/day-plan';
import { offsetPoint } from '@waypost/domain/geo';
import { MAX_DAY_PLAN_TASK_COUNT } from '@waypost/domain/limits';
import { addDays } from '@waypost/domain/time';
import { describe, expect, vi } from 'vitest';
import { buildErrorResponse, requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import {
  createPlannableTask,
  fetchPlanPreview,
  getPlanTime,
  insertTaskCopies,
  PLAN_DATE,
  postPlan,
  postPlanPreview,
} from '../support/test-day-plans';
import { fetchTaskDetail, patchTask, postStatus, TEST_SITE } from '../support/test-tasks';
import { reportPosition } from '../support/test-tracking';

function getPointNorth(distanceKm) {
  return offsetPoint(TEST_SITE, distanceKm * 1000, 0);
}

function listTaskIdsByRoute(plan) {
  return plan.routes.map((route) => route.stops.map((stop) => stop.taskId));
}

function fetchPreviewForBoth(team, fields = {}) {
  return fetchPlanPreview(team, { employeeIds: [team.employee.id, team.otherEmployee.id], ...fields });
}

describe('routes', () => {
  test('match the response schema', async ({ team }) => {
    await createPlannableTask(team);
    const plan = await fetchPlanPreview(team);
    expect(dayPlanSchema.parse(plan)).toEqual(plan);
  });

  test('are empty on a date without tasks', async ({ team }) => {
    expect(await fetchPlanPreview(team)).toMatchObject({
      routes: [{ stops: [], distanceM: 0 }],
      unassignedTasks: [],
    });
  });

  test('are not stored', async ({ team }) => {
    const task = await createPlannableTask(team);
    await fetchPlanPreview(team);
    expect((await fetchTaskDetail(team.dispatcher, task)).task).toEqual(task);
  });

  test('visit tasks in the order of least travel', async ({ team }) => {
    const farTask = await createPlannableTask(team, getPointNorth(9));
    const nearTask = await createPlannableTask(team, getPointNorth(1));
    const middleTask = await createPlannableTask(team, getPointNorth(5));
    const plan = await fetchPlanPreview(team, { startPoint: TEST_SITE });
    expect(listTaskIdsByRoute(plan)).toEqual([[nearTask.id, middleTask.id, farTask.id]]);
  });

  test.for([
    { objective: 'least_travel', expectedCounts: [0, 4] },
    { objective: 'even_workload', expectedCounts: [2, 2] },
  ])(
    'share 4 tasks at one site as $expectedCounts for $objective',
    async ({ objective, expectedCounts }, { team }) => {
      await Promise.all(Array.from({ length: 4 }, () => createPlannableTask(team, getPointNorth(10))));
      const plan = await fetchPreviewForBoth(team, { objective, startPoint: TEST_SITE });
      expect(plan.routes.map((route) => route.stops.length).sort()).toEqual(expectedCounts);
    },
  );

  test('give a declined task to another employee', async ({ team }) => {
    const task = await createPlannableTask(team, { status: 'declined' });
    expect(listTaskIdsByRoute(await fetchPreviewForBoth(team))).toEqual([[], [task.id]]);
  });

  test('prefer one urgent task to several of high priority', async ({ team }) => {
    await Promise.all(Array.from({ length: 3 }, () => createPlannableTask(team, { priority: 'high' })));
    const urgentTask = await createPlannableTask(team, { priority: 'urgent', serviceDurationMinutes: 120 });
    expect(listTaskIdsByRoute(await fetchPlanPreview(team, { workEndTime: '10:00' }))).toEqual([
      [urgentTask.id],
    ]);
  });
});

describe('task selection', () => {
  test.for(['completed', 'cancelled'])('ignores a %s task', async (status, { team }) => {
    await createPlannableTask(team, { status });
    expect((await fetchPlanPreview(team)).tasks).toEqual([]);
  });

  test('ignores the tasks of an employee who is not selected', async ({ team }) => {
    await createPlannableTask(team, { status: 'assigned', assigneeId: team.otherEmployee.id });
    expect((await fetchPlanPreview(team)).tasks).toEqual([]);
  });

  test.for([-1, 1])('ignores a task that is %i days off', async (dayCount, { team }) => {
    await createPlannableTask(team, { windowStart: getPlanTime('22:00'), windowEnd: getPlanTime('23:00') });
    expect((await fetchPlanPreview(team, { date: addDays(PLAN_DATE, dayCount) })).tasks).toEqual([]);
  });

  const previousDate = addDays(PLAN_DATE, -1);

  test('includes a task whose window is still open from an earlier date', async ({ team }) => {
    const task = await createPlannableTask(team, { windowStart: getPlanTime('08:00', previousDate) });
    expect(listTaskIdsByRoute(await fetchPlanPreview(team))).toEqual([[task.id]]);
  });

  test("ignores a task that another date's plan holds", async ({ team }) => {
    await createPlannableTask(team, { windowStart: getPlanTime('08:00', previousDate) });
    await requireSuccess(postPlan(team, await fetchPlanPreview(team, { date: previousDate })));
    expect((await fetchPlanPreview(team)).tasks).toEqual([]);
  });
});

describe('route start', () => {
  const position = getPointNorth(3);

  test('is now when part of the working day has passed', async ({ server, team }) => {
    server.clock.setTime(getPlanTime('13:20'));
    await createPlannableTask(team);
    expect((await fetchPlanPreview(team)).routes[0].stops).toMatchObject([
      { plannedArrival: getPlanTime('13:20') },
    ]);
  });

  test.for([
    { fixTime: '09:30', startPoint: TEST_SITE, expected: { startSource: 'position', startPoint: position } },
    {
      fixTime: '09:29',
      startPoint: TEST_SITE,
      expected: { startSource: 'start_point', startPoint: TEST_SITE },
    },
    { fixTime: '09:29', startPoint: null, expected: { startSource: 'first_stop', startPoint: null } },
  ])(
    'is $expected.startSource at 10:00 after a fix at $fixTime',
    async ({ fixTime, startPoint, expected }, { server, team }) => {
      server.clock.setTime(getPlanTime('10:00'));
      await reportPosition(team.employee, { ...position, at: getPlanTime(fixTime) });
      expect((await fetchPlanPreview(team, { startPoint })).routes).toMatchObject([expected]);
    },
  );

  test('is startPoint on a later date, even with a fresh position', async ({ team }) => {
    await reportPosition(team.employee, position);
    expect((await fetchPlanPreview(team, { startPoint: TEST_SITE })).routes).toMatchObject([
      { startPoint: TEST_SITE },
    ]);
  });
});

describe('fixed tasks', () => {
  test.for(['assigned', 'accepted', 'in_progress'])(
    'stay with a distant assignee when %s',
    async (status, { team }) => {
      await reportPosition(team.employee, getPointNorth(20));
      await reportPosition(team.otherEmployee, TEST_SITE);
      const task = await createPlannableTask(team, { status });
      expect(listTaskIdsByRoute(await fetchPreviewForBoth(team))).toEqual([[task.id], []]);
    },
  );

  test('lead the route with their remaining time on site once started', async ({ server, team }) => {
    server.clock.setTime(getPlanTime('10:00'));
    const nextTask = await createPlannableTask(team);
    const startedTask = await createPlannableTask(team, { status: 'in_progress' });
    server.clock.setTime(getPlanTime('10:10'));
    expect((await fetchPlanPreview(team)).routes[0].stops).toMatchObject([
      { taskId: startedTask.id, isFixed: true },
      { taskId: nextTask.id, plannedArrival: getPlanTime('10:30') },
    ]);
  });

  test('are visited as early as possible once their window has passed', async ({ server, team }) => {
    server.clock.setTime(getPlanTime('10:00'));
    await createPlannableTask(team, { status: 'accepted', windowStart: getPlanTime('15:00') });
    await createPlannableTask(team, { priority: 'urgent' });
    const lateTask = await createPlannableTask(team, { status: 'accepted', windowEnd: getPlanTime('09:00') });
    expect((await fetchPlanPreview(team)).routes[0].stops[0]).toMatchObject({
      taskId: lateTask.id,
      plannedArrival: getPlanTime('10:00'),
      violations: ['late'],
    });
  });

  test('that overlap make the lower priority late', async ({ team }) => {
    const fields = { status: 'assigned', windowEnd: getPlanTime('08:10') };
    const lowTask = await createPlannableTask(team, { ...fields, priority: 'low' });
    const highTask = await createPlannableTask(team, { ...fields, priority: 'high' });
    expect((await fetchPlanPreview(team)).routes[0].stops).toMatchObject([
      { taskId: highTask.id, violations: [] },
      { taskId: lowTask.id, violations: ['late'] },
    ]);
  });
});

describe('unassigned tasks', () => {
  test.for([
    { reason: 'window_passed', fields: { windowEnd: getPlanTime('08:30') } },
    { reason: 'outside_working_hours', fields: { windowStart: getPlanTime('17:45') } },
    { reason: 'unreachable', fields: { ...getPointNorth(60), windowEnd: getPlanTime('10:00') } },
    { reason: 'task_limit_reached', request: { maxTasksPerEmployee: 1 } },
    { reason: 'no_time_left', request: { workEndTime: '09:45' } },
  ])('carry the reason $reason', async ({ reason, fields, request }, { server, team }) => {
    server.clock.setTime(getPlanTime('09:00'));
    const task = await createPlannableTask(team, { priority: 'low', ...fields });
    await createPlannableTask(team);
    const plan = await fetchPlanPreview(team, { startPoint: TEST_SITE, ...request });
    expect(plan.unassignedTasks).toEqual([{ taskId: task.id, reason }]);
  });

  test('include a task that each employee has declined in turn', async ({ team }) => {
    const declinedTask = await createPlannableTask(team, { status: 'declined' });
    const { task } = await requireSuccess(
      patchTask(team.dispatcher, declinedTask, { assigneeId: team.otherEmployee.id }),
    );
    await requireSuccess(postStatus(team.otherEmployee, task, 'declined', { text: 'Too far' }));
    expect((await fetchPreviewForBoth(team)).unassignedTasks).toEqual([
      { taskId: task.id, reason: 'declined_by_all' },
    ]);
  });
});

describe('refusals', () => {
  const validationError = buildErrorResponse(400, 'validation_failed');

  test.for([
    { date: '2020-01-01' },
    { employeeIds: [] },
    { workEndTime: '08:00' },
    { maxTasksPerEmployee: 0 },
  ])('returns 400 for %j', async (fields, { team }) => {
    expect(await postPlanPreview(team, fields)).toMatchObject(validationError);
  });

  test('returns 400 for a repeated employee', async ({ team }) => {
    const employeeIds = [team.employee.id, team.employee.id];
    expect(await postPlanPreview(team, { employeeIds })).toMatchObject(validationError);
  });

  test('returns 400 when employeeIds names a dispatcher', async ({ team }) => {
    expect(await postPlanPreview(team, { employeeIds: [team.admin.id] })).toMatchObject(validationError);
  });

  test('returns 400 for a date with more than 1,000 tasks', async ({ server, team }) => {
    await insertTaskCopies(
      server.pool,
      await createPlannableTask(team),
      Array(MAX_DAY_PLAN_TASK_COUNT).fill({}),
    );
    expect(await postPlanPreview(team)).toMatchObject(validationError);
  });

  test('returns 429 with Retry-After when the planner queue is full', async ({ server, team }) => {
    const { dayPlanner } = server.context;
    let earlierPlans;
    // Fills the 2 threads and the 8 queue entries in the request's own tick, so that no plan finishes first.
    vi.spyOn(dayPlanner, 'planDay').mockImplementationOnce((input) => {
      earlierPlans = Promise.allSettled(Array.from({ length: 10 }, () => dayPlanner.planDay(input)));
      return dayPlanner.planDay(input);
    });

    const response = await postPlanPreview(team);
    await earlierPlans;

    expect(response).toMatchObject(buildErrorResponse(429, 'rate_limited'));
    expect(response.headers.get('retry-after')).toBe('5');
  });
});
