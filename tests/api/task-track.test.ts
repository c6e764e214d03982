import { offsetPoint } from '@waypost/domain/geo';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@waypost/domain/time';
import { expect } from 'vitest';
import { buildErrorResponse, requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import { createTestCompany } from '../support/test-company';
import { createTestTask, postCheckIn, postStatus, TEST_SITE } from '../support/test-tasks';
import { buildFix, postFixes, putShift } from '../support/test-tracking';

const START_TIME = addMilliseconds(new Date(), -HOUR_MS);

function getTimeAtMinute(minute) {
  return addMilliseconds(START_TIME, minute * MINUTE_MS);
}

/** Records a drive of 100 m a minute, from minute 0 to minute 49. */
async function recordDrive(employee) {
  const fixes = Array.from({ length: 50 }, (_, minute) =>
    buildFix({ at: getTimeAtMinute(minute), ...offsetPoint(TEST_SITE, minute * 100, 0) }),
  );
  await requireSuccess(putShift(employee, true, START_TIME));
  await requireSuccess(postFixes(employee, fixes));
}

async function createVisit(team, { acceptanceMinute, checkInMinute = null, completionMinute = null }) {
  const { employee } = team;
  const steps = [
    [acceptanceMinute, (task, at) => postStatus(employee, task, 'accepted', { at })],
    [checkInMinute, (task, at) => postCheckIn(employee, task, { at })],
    [completionMinute, (task, at) => postStatus(employee, task, 'completed', { at })],
  ];
  let task = await createTestTask(team);
  for (const [minute, runStep] of steps) {
    if (minute !== null) ({ task } = await requireSuccess(runStep(task, getTimeAtMinute(minute))));
  }
  return task;
}

function fetchTrack({ dispatcher }, task) {
  return requireSuccess(dispatcher.api.get(`/tasks/${task.id}/track`));
}

async function fetchTrackMinuteRange(team, task) {
  const points = (await fetchTrack(team, task)).segments.flat();
  return [points[0], points.at(-1)].map(({ at }) => (Date.parse(at) - Date.parse(START_TIME)) / MINUTE_MS);
}

test.beforeEach(({ team }) => recordDrive(team.employee));

test('is empty before acceptance', async ({ team }) => {
  expect(await fetchTrack(team, await createTestTask(team))).toEqual({ segments: [], distanceM: 0 });
});

test('runs from acceptance to completion', async ({ team }) => {
  const task = await createVisit(team, { acceptanceMinute: 10, checkInMinute: 20, completionMinute: 30 });
  expect(await fetchTrackMinuteRange(team, task)).toEqual([10, 30]);
});

test('reports the distance travelled', async ({ team }) => {
  const task = await createVisit(team, { acceptanceMinute: 10, checkInMinute: 20, completionMinute: 30 });
  expect(await fetchTrack(team, task)).toMatchObject({ distanceM: 2000 });
});

test('runs to the latest fix while the task is open', async ({ team }) => {
  const task = await createVisit(team, { acceptanceMinute: 10 });
  expect(await fetchTrackMinuteRange(team, task)).toEqual([10, 49]);
});

test('ends at cancellation', async ({ server, team }) => {
  const task = await createVisit(team, { acceptanceMinute: 10 });
  server.clock.setTime(getTimeAtMinute(25));
  await requireSuccess(postStatus(team.dispatcher, task, 'cancelled'));
  server.clock.resetTime();
  expect(await fetchTrackMinuteRange(team, task)).toEqual([10, 25]);
});

test('starts at the last completion before the check-in', async ({ team }) => {
  await createVisit(team, { acceptanceMinute: 0, checkInMinute: 5, completionMinute: 15 });
  await createVisit(team, { acceptanceMinute: 0, checkInMinute: 21, completionMinute: 25 });
  const task = await createVisit(team, { acceptanceMinute: 0, checkInMinute: 20, completionMinute: 30 });
  expect(await fetchTrackMinuteRange(team, task)).toEqual([15, 30]);
});

test('starts with the shift of the check-in', async ({ team }) => {
  await putShift(team.employee, false, getTimeAtMinute(12));
  await putShift(team.employee, true, getTimeAtMinute(17));
  const task = await createVisit(team, { acceptanceMinute: 5, checkInMinute: 20, completionMinute: 30 });
  expect(await fetchTrackMinuteRange(team, task)).toEqual([17, 30]);
});

test("omits another employee's fixes", async ({ team }) => {
  const task = await createVisit({ ...team, employee: team.otherEmployee }, { acceptanceMinute: 10 });
  expect(await fetchTrack(team, task)).toMatchObject({ segments: [] });
});

test("returns 404 for another company's task", async ({ server, team }) => {
  const task = await createVisit(team, { acceptanceMinute: 10 });
  const { dispatcher } = await createTestCompany(server);
  expect(await dispatcher.api.get(`/tasks/${task.id}/track`)).toMatchObject(
    buildErrorResponse(404, 'not_found'),
  );
});
