import { addMilliseconds, HOUR_MS } from '@waypost/domain/time';
import { describe, expect } from 'vitest';
import { buildErrorResponse } from '../support/api-client';
import { test } from '../support/api-test';
import { createTestCompany } from '../support/test-company';
import { buildVisitTimes, createTestVisit, fetchSummary } from '../support/test-reports';
import {
  createTestTask,
  postCheckIn,
  postComment,
  postReplacement,
  postReview,
  postStatus,
} from '../support/test-tasks';

const DATE = '2026-01-13';
const WINDOW = { windowStart: `${DATE}T09:00:00-05:00`, windowEnd: `${DATE}T10:00:00-05:00` };

const fetchTotals = async (team) => (await fetchSummary(team.dispatcher, DATE)).totals;

async function completeTasksAt(team, windowStarts) {
  for (const windowStart of windowStarts) {
    await createTestTask(team, {
      status: 'completed',
      windowStart,
      windowEnd: addMilliseconds(windowStart, HOUR_MS),
    });
  }
}

describe('counts', () => {
  test("counts each employee's tasks by status", async ({ team }) => {
    for (const status of [
      'assigned',
      'assigned',
      'accepted',
      'declined',
      'in_progress',
      'completed',
      'cancelled',
    ])
      await createTestTask(team, { status, ...WINDOW });
    await createTestTask({ ...team, employee: team.otherEmployee }, { status: 'completed', ...WINDOW });

    expect((await fetchSummary(team.dispatcher, DATE)).employees).toMatchObject([
      { userId: team.otherEmployee.id, taskCount: 1, statusCounts: { completed: 1, assigned: 0 } },
      {
        userId: team.employee.id,
        taskCount: 7,
        statusCounts: {
          draft: 0,
          assigned: 2,
          accepted: 1,
          declined: 1,
          in_progress: 1,
          completed: 1,
          cancelled: 1,
        },
      },
    ]);
  });

  test('includes unassigned tasks in the totals', async ({ team }) => {
    await createTestTask(team, { status: 'draft', ...WINDOW });
    await createTestTask(team, WINDOW);
    expect(await fetchTotals(team)).toMatchObject({ taskCount: 2, statusCounts: { draft: 1, assigned: 1 } });
  });

  test('counts a replaced task apart from cancellations', async ({ team }) => {
    const task = await createTestTask(team, { status: 'accepted', ...WINDOW });
    await postReplacement(team.dispatcher, task, { assigneeId: team.otherEmployee.id });
    expect(await fetchTotals(team)).toMatchObject({
      replacedCount: 1,
      statusCounts: { cancelled: 0, assigned: 1 },
    });
  });

  test('counts a task with two failed visits once, also after its completion', async ({ team }) => {
    const task = await createTestTask(team, { status: 'in_progress', ...WINDOW });
    await postComment(team.employee, task, { failedVisitReason: 'client_absent' });
    await postComment(team.employee, task, { failedVisitReason: 'no_access' });
    await postStatus(team.employee, task, 'completed');
    expect(await fetchTotals(team)).toMatchObject({ failedVisitCount: 1, statusCounts: { completed: 1 } });
  });

  test('lists a deactivated employee only when they have tasks in the range', async ({ team }) => {
    await createTestTask(team, { status: 'completed', ...WINDOW });
    for (const { id } of [team.employee, team.otherEmployee])
      await team.admin.api.patch(`/users/${id}`, { active: false });
    expect((await fetchSummary(team.dispatcher, DATE)).employees).toMatchObject([
      { userId: team.employee.id },
    ]);
  });

  test("excludes another company's tasks", async ({ server, team }) => {
    await createTestTask(await createTestCompany(server), WINDOW);
    expect((await fetchTotals(team)).taskCount).toBe(0);
  });
});

describe('on-time percentage and duration', () => {
  test('are null without a completed task', async ({ team }) => {
    await createTestTask(team, { status: 'in_progress', ...WINDOW });
    expect(await fetchTotals(team)).toMatchObject({ onTimePercent: null, averageDurationMinutes: null });
  });

  test.for([
    ['10:00', 100],
    ['10:01', 0],
  ])(
    'rate a check-in at %s for a window that ends at 10:00 as %i percent',
    async ([checkInTime, expectedPercent], { server, team }) => {
      await createTestVisit(server, team, buildVisitTimes(DATE, checkInTime, '11:00'));
      expect((await fetchTotals(team)).onTimePercent).toBe(expectedPercent);
    },
  );

  test('weigh the totals by task, not by employee', async ({ server, team }) => {
    for (const completionTime of ['09:20', '09:30', '09:40'])
      await createTestVisit(server, team, buildVisitTimes(DATE, '09:00', completionTime));
    await createTestVisit(
      server,
      { ...team, employee: team.otherEmployee },
      buildVisitTimes(DATE, '11:00', '13:00'),
    );
    expect(await fetchTotals(team)).toMatchObject({
      onTimePercent: 75,
      averageDurationMinutes: (20 + 30 + 40 + 120) / 4,
    });
  });

  test('use the time of the action for work that is synced hours late', async ({ server, team }) => {
    await createTestVisit(server, team, {
      ...buildVisitTimes(DATE, '09:50', '10:35'),
      syncedAt: `${DATE}T17:00:00-05:00`,
    });
    expect(await fetchTotals(team)).toMatchObject({ onTimePercent: 100, averageDurationMinutes: 45 });
  });

  test('exclude a completed task whose check-in is pending', async ({ server, team }) => {
    await createTestVisit(server, team, { ...buildVisitTimes(DATE), distanceM: 400 });
    expect(await fetchTotals(team)).toMatchObject({ statusCounts: { completed: 1 }, onTimePercent: null });
  });

  test('use the time of the check-in, not of its review', async ({ server, team }) => {
    const { checkIn } = await createTestVisit(server, team, {
      ...buildVisitTimes(DATE, '09:30', '11:00'),
      distanceM: 400,
    });
    await postReview(team.dispatcher, checkIn, 'confirmed');
    expect(await fetchTotals(team)).toMatchObject({ onTimePercent: 100, averageDurationMinutes: 90 });
  });

  test('start at the confirmed check-in that follows a rejected one', async ({ server, team }) => {
    server.clock.setTime(WINDOW.windowStart);
    const task = await createTestTask(team, { status: 'accepted', ...WINDOW });
    const distantCheckIn = await postCheckIn(team.employee, task, { distanceM: 400, at: WINDOW.windowStart });
    const rejection = await postReview(team.dispatcher, distantCheckIn.body.checkIn, 'rejected');
    server.clock.setTime(`${DATE}T10:45:00-05:00`);
    const nearCheckIn = await postCheckIn(team.employee, rejection.body.task, {
      at: `${DATE}T10:20:00-05:00`,
    });
    await postStatus(team.employee, nearCheckIn.body.task, 'completed');
    expect(await fetchTotals(team)).toMatchObject({ onTimePercent: 0, averageDurationMinutes: 25 });
  });
});

describe('dates', () => {
  test('cover the 23 hours of the day on which daylight saving starts', async ({ team }) => {
    // In New York, 8 March 2026 runs from 05:00 UTC to 04:00 UTC.
    await completeTasksAt(team, [
      '2026-03-08T04:59:00Z',
      '2026-03-08T05:00:00Z',
      '2026-03-09T03:59:00Z',
      '2026-03-09T04:00:00Z',
      '2026-03-10T04:00:00Z',
    ]);
    expect(await fetchSummary(team.dispatcher, '2026-03-07', '2026-03-09')).toMatchObject({
      totals: { taskCount: 4 },
      days: [
        { date: '2026-03-07', completedCount: 1 },
        { date: '2026-03-08', completedCount: 2 },
        { date: '2026-03-09', completedCount: 1 },
      ],
    });
  });

  test('cover the 25 hours of the day on which daylight saving ends', async ({ team }) => {
    // In New York, 2 November 2025 runs from 04:00 UTC to 05:00 UTC.
    await completeTasksAt(team, [
      '2025-11-02T03:59:00Z',
      '2025-11-02T04:00:00Z',
      '2025-11-03T04:59:00Z',
      '2025-11-03T05:00:00Z',
    ]);
    expect((await fetchSummary(team.dispatcher, '2025-11-02')).totals.taskCount).toBe(2);
  });

  test('do not add the skipped hour to a visit during a daylight-saving change', async ({ server, team }) => {
    await createTestVisit(server, team, {
      windowStart: '2026-03-08T01:00:00-05:00',
      windowEnd: '2026-03-08T03:00:00-04:00',
      checkedInAt: '2026-03-08T01:45:00-05:00',
      completedAt: '2026-03-08T03:15:00-04:00',
    });
    expect((await fetchSummary(team.dispatcher, '2026-03-08')).totals.averageDurationMinutes).toBe(30);
  });

  test('start at 18:30 UTC for a company in Asia/Kolkata', async ({ server }) => {
    const team = await createTestCompany(server, { timezone: 'Asia/Kolkata' });
    await completeTasksAt(team, [
      '2026-01-12T18:29:00Z',
      '2026-01-12T18:30:00Z',
      '2026-01-13T18:29:00Z',
      '2026-01-13T18:30:00Z',
    ]);
    expect((await fetchSummary(team.dispatcher, '2026-01-11', '2026-01-13')).days).toEqual([
      { date: '2026-01-11', completedCount: 0 },
      { date: '2026-01-12', completedCount: 1 },
      { date: '2026-01-13', completedCount: 2 },
    ]);
  });

  test('can span the 366 days of a leap year', async ({ team }) => {
    expect((await fetchSummary(team.dispatcher, '2024-01-01', '2024-12-31')).days).toHaveLength(366);
  });

  test.for([
    'startDate=2024-01-01&endDate=2025-01-01',
    'startDate=2026-01-02&endDate=2026-01-01',
    'startDate=2026-02-30&endDate=2026-03-01',
    'startDate=2026-01-01',
  ])('return 400 for %s', async (queryString, { team }) => {
    const response = await team.dispatcher.api.get(`/reports/summary?${queryString}`);
    expect(response).toMatchObject(buildErrorResponse(400, 'validation_failed'));
  });
});

test.for(['summary', 'summary.csv', 'tasks.csv'])(
  '/reports/%s returns 403 to an employee',
  async (name, { team }) => {
    const response = await team.employee.api.get(`/reports/${name}?startDate=${DATE}&endDate=${DATE}`);
    expect(response).toMatchObject(buildErrorResponse(403, 'role_forbidden'));
  },
);
