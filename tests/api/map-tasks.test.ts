import { addDays, convertLocalTime, getLocalDate } from '@waypost/domain/time';
import { expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import { createTestCompany } from '../support/test-company';
import { createTestTask } from '../support/test-tasks';

const TIMEZONE = 'America/New_York';
const TODAY = getLocalDate(new Date(), TIMEZONE);
const DATES = { yesterday: addDays(TODAY, -1), today: TODAY, tomorrow: addDays(TODAY, 1) };

/** Late in the evening, when the UTC date is already the next one. */
function buildWindow(date) {
  return {
    windowStart: convertLocalTime(date, '23:00', TIMEZONE),
    windowEnd: convertLocalTime(date, '23:30', TIMEZONE),
  };
}

async function fetchMapTaskIds(user, query = '') {
  const { tasks } = await requireSuccess(user.api.get(`/map-tasks?date=${TODAY}${query}`));
  return tasks.map((task) => task.id);
}

test.for([
  ['draft', 'today'],
  ['completed', 'today'],
  ['assigned', 'yesterday'],
  ['declined', 'yesterday'],
  ['in_progress', 'tomorrow'],
])('lists a task in status %s from %s', async ([status, day], { team }) => {
  const task = await createTestTask(team, { status, ...buildWindow(DATES[day]) });
  expect(await fetchMapTaskIds(team.dispatcher)).toEqual([task.id]);
});

test.for([
  ['cancelled', 'today'],
  ['completed', 'yesterday'],
  ['assigned', 'tomorrow'],
])('omits a task in status %s from %s', async ([status, day], { team }) => {
  await createTestTask(team, { status, ...buildWindow(DATES[day]) });
  expect(await fetchMapTaskIds(team.dispatcher)).toEqual([]);
});

test('returns only the tasks in taskIds', async ({ team }) => {
  const task = await createTestTask(team, buildWindow(TODAY));
  await createTestTask(team, buildWindow(TODAY));
  expect(await fetchMapTaskIds(team.dispatcher, `&taskIds=${task.id}`)).toEqual([task.id]);
});

test("omits another company's task in taskIds", async ({ server, team }) => {
  const task = await createTestTask(await createTestCompany(server), buildWindow(TODAY));
  expect(await fetchMapTaskIds(team.dispatcher, `&taskIds=${task.id}`)).toEqual([]);
});

test('returns 403 to an employee', async ({ team }) => {
  expect((await team.employee.api.get(`/map-tasks?date=${TODAY}`)).status).toBe(403);
});
