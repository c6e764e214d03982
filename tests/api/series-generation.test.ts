import { randomUUID } from 'node:crypto';
import { updateSubscription } from '@waypost/backend/modules/companies/companies.queries';
import { generateVisitsJob } from '@waypost/backend/modules/series/series.jobs';
import { convertLocalTime } from '@waypost/domain/time';
import { expect } from 'vitest';
import { buildErrorResponse, requireSuccess } from '../support/api-client';
import { test as apiTest } from '../support/api-test';
import { countBlockedJobProcesses, startJobProcess } from '../support/series-job/job-process';
import { createTestCompany } from '../support/test-company';
import { createTestTemplate } from '../support/test-forms';
import {
  buildWeeklyRecurrence,
  createTestSeries,
  fetchVisitDates,
  fetchVisits,
  postSeries,
  SERIES_TIMEZONE,
} from '../support/test-series';
import { postStatus } from '../support/test-tasks';

// 2027-03-01 is a Monday, and daylight saving starts on 03-14.
const MONDAYS = { startDate: '2027-03-01', recurrence: buildWeeklyRecurrence([1]) };

function setLocalTime(server, date, timeOfDay = '08:05') {
  server.clock.setTime(convertLocalTime(date, timeOfDay, SERIES_TIMEZONE));
}

const test = apiTest.extend('team', ({ server }) => {
  setLocalTime(server, '2027-03-01');
  return createTestCompany(server);
});

function runJobOn(server, date, timeOfDay?) {
  setLocalTime(server, date, timeOfDay);
  return generateVisitsJob.run(server.context, {});
}

async function generateFourthVisit(server, team, series) {
  await runJobOn(server, '2027-03-08');
  return (await fetchVisits(team, series))[3];
}

test('creates the visits of the next 14 days at once', async ({ team }) => {
  expect(await fetchVisitDates(team, await createTestSeries(team, MONDAYS))).toEqual([
    '03-01',
    '03-08',
    '03-15',
  ]);
});

test('gives each visit the fields of the series', async ({ team }) => {
  const fields = { priority: 'high', comments: 'Ring twice', checkInRadiusM: 60 };
  const [, visit] = await fetchVisits(team, await createTestSeries(team, { ...MONDAYS, ...fields }));
  expect(visit).toMatchObject({ ...fields, status: 'assigned', assigneeId: team.employee.id });
});

test('keeps the local time when daylight saving starts', async ({ team }) => {
  const [, before, after] = await fetchVisits(team, await createTestSeries(team, MONDAYS));
  expect([before.windowStart, after.windowStart]).toEqual([
    '2027-03-08T14:00:00.000Z',
    '2027-03-15T13:00:00.000Z',
  ]);
});

test("skips today's visit when its window has passed", async ({ team }) => {
  const series = await createTestSeries(team, { ...MONDAYS, startTime: '06:00', endTime: '07:00' });
  expect(await fetchVisitDates(team, series)).toEqual(['03-08', '03-15']);
});

test('creates a visit on the 30th for a series on the 31st', async ({ server, team }) => {
  const series = await createTestSeries(team, {
    ...MONDAYS,
    recurrence: { frequency: 'monthly', dayOfMonth: 31 },
  });
  await runJobOn(server, '2027-03-20');
  await runJobOn(server, '2027-04-20');
  expect(await fetchVisitDates(team, series)).toEqual(['03-31', '04-30']);
});

test('creates each visit once when two processes run the job at the same time', async ({ server, team }) => {
  const series = await createTestSeries(team, MONDAYS);
  const now = convertLocalTime('2027-03-08', '08:05', SERIES_TIMEZONE);
  const jobProcesses = await Promise.all([startJobProcess(server, now), startJobProcess(server, now)]);

  // The row lock holds both processes until each has started its transaction.
  const lockClient = await server.pool.connect();
  await lockClient.query('BEGIN');
  await lockClient.query('SELECT FROM series WHERE id = $1 FOR UPDATE', [series.id]);
  const logs = Promise.all(jobProcesses.map((jobProcess) => jobProcess.runJob()));
  await expect.poll(() => countBlockedJobProcesses(server)).toBe(2);
  await lockClient.query('COMMIT');
  lockClient.release();

  expect(await logs).toEqual(['', '']);
  expect(await fetchVisitDates(team, series)).toEqual(['03-01', '03-08', '03-15', '03-22']);
});

test('creates no visit during the night', async ({ server, team }) => {
  const series = await createTestSeries(team, MONDAYS);
  await runJobOn(server, '2027-03-08', '00:05');
  expect(await fetchVisits(team, series)).toHaveLength(3);
});

test('creates no visit after the end date', async ({ server, team }) => {
  const series = await createTestSeries(team, { ...MONDAYS, endDate: '2027-03-21' });
  expect(await generateFourthVisit(server, team, series)).toBeUndefined();
});

test('does not recreate an individually cancelled visit', async ({ server, team }) => {
  const series = await createTestSeries(team, MONDAYS);
  await postStatus(team.dispatcher, (await fetchVisits(team, series))[2], 'cancelled');
  await runJobOn(server, '2027-03-08');
  expect(await fetchVisitDates(team, series)).toEqual(['03-01', '03-08', '03-22']);
});

test('creates drafts once the assignee is deactivated', async ({ server, team }) => {
  const series = await createTestSeries(team, MONDAYS);
  await requireSuccess(team.admin.api.patch(`/users/${team.employee.id}`, { active: false }));
  expect(await generateFourthVisit(server, team, series)).toMatchObject({
    status: 'draft',
    assigneeId: null,
  });
});

test('makes an admin the author once the creator is deactivated', async ({ server, team }) => {
  const series = await createTestSeries(team, MONDAYS);
  await requireSuccess(team.admin.api.patch(`/users/${team.dispatcher.id}`, { active: false }));
  expect(await generateFourthVisit(server, team, series)).toMatchObject({ createdBy: team.admin.id });
});

test('creates visits without a form once the template is archived', async ({ server, team }) => {
  const template = await createTestTemplate(team.admin);
  const series = await createTestSeries(team, { ...MONDAYS, templateId: template.id });
  await requireSuccess(team.admin.api.delete(`/templates/${template.id}`));
  expect(await generateFourthVisit(server, team, series)).toMatchObject({
    status: 'assigned',
    templateId: null,
  });
});

test('skips the dates on which the subscription was inactive', async ({ server, team }) => {
  const series = await createTestSeries(team, MONDAYS);
  await updateSubscription(server.pool, team.company.id, false);
  await runJobOn(server, '2027-03-15');
  await updateSubscription(server.pool, team.company.id, true);
  await runJobOn(server, '2027-03-30');
  expect(await fetchVisitDates(team, series)).toEqual(['03-01', '03-08', '03-15', '04-05', '04-12']);
});

test('creates one series for a repeated clientId', async ({ team }) => {
  const fields = { ...MONDAYS, clientId: randomUUID() };
  await Promise.all([createTestSeries(team, fields), createTestSeries(team, fields)]);
  expect((await team.dispatcher.api.get('/series')).body.seriesList).toHaveLength(1);
});

test.for([
  ['an end before the first visit', { startDate: '2027-03-02', endDate: '2027-03-07' }],
  ['an endTime before startTime', { endTime: '08:00' }],
  ['no weekdays', { recurrence: buildWeeklyRecurrence([]) }],
])('refuses a series with %s', async ([, fields], { team }) => {
  expect(await postSeries(team, { ...MONDAYS, ...fields })).toMatchObject(
    buildErrorResponse(400, 'validation_failed'),
  );
});

test.for(['assigneeId', 'templateId', 'siteId'])(
  'refuses an unknown %s even when no visit is due',
  async (name, { team }) => {
    const response = await postSeries(team, { startDate: '2027-06-01', [name]: randomUUID() });
    expect(response).toMatchObject(buildErrorResponse(404, 'not_found'));
  },
);
