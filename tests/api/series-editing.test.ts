import { randomUUID } from 'node:crypto';
import { getLocalTimeOfDay } from '@waypost/domain/time';
import { expect } from 'vitest';
import { buildErrorResponse, requireSuccess } from '../support/api-client';
import { test as apiTest } from '../support/api-test';
import { createTestCompany } from '../support/test-company';
import {
  buildWeeklyRecurrence,
  createTestSeries,
  fetchVisitDates,
  fetchVisits,
  SERIES_TIMEZONE,
} from '../support/test-series';
import { patchTask, postCheckIn, postReplacement, postStatus } from '../support/test-tasks';

/** `visits` are on the Mondays 03-01, which is today, 03-08 and 03-15. */
const test = apiTest
  .extend('team', ({ server }) => {
    server.clock.setTime('2027-03-01T08:00:00-05:00');
    return createTestCompany(server);
  })
  .extend('series', ({ team }) =>
    createTestSeries(team, { startDate: '2027-03-01', recurrence: buildWeeklyRecurrence([1]) }),
  )
  .extend('visits', ({ team, series }) => fetchVisits(team, series));

function patchSeries({ dispatcher }, series, fields) {
  return dispatcher.api.patch(`/series/${series.id}`, {
    clientId: randomUUID(),
    version: series.version,
    ...fields,
  });
}

function postSeriesEnd({ dispatcher }, series, fields = {}) {
  return dispatcher.api.post(`/series/${series.id}/end`, { clientId: randomUUID(), ...fields });
}

async function fetchVisitValues(team, series, fieldName) {
  return (await fetchVisits(team, series)).map((visit) => visit[fieldName]);
}

test('edits a visit and those that follow, but not earlier ones', async ({ team, series, visits }) => {
  await patchSeries(team, series, { fromTask: visits[1], title: 'Defrost' });
  expect(await fetchVisitValues(team, series, 'title')).toEqual(['Check cooler', 'Defrost', 'Defrost']);
});

test('keeps the fields that were edited on a single visit', async ({ team, series, visits }) => {
  await patchTask(team.dispatcher, visits[2], { comments: 'Bring a ladder' });
  await patchSeries(team, series, { title: 'Defrost' });
  expect((await fetchVisits(team, series))[2]).toMatchObject({
    title: 'Defrost',
    comments: 'Bring a ladder',
  });
});

test('moves the visits to a new local time on both sides of a daylight-saving change', async ({
  team,
  series,
  visits,
}) => {
  await patchSeries(team, series, { fromTask: visits[1], startTime: '14:00', endTime: '15:00' });
  const starts = await fetchVisitValues(team, series, 'windowStart');
  expect(starts.map((start) => getLocalTimeOfDay(start, SERIES_TIMEZONE))).toEqual([
    '09:00',
    '14:00',
    '14:00',
  ]);
});

test('moves the following visits to a new weekday', async ({ team, series, visits }) => {
  await patchSeries(team, series, { fromTask: visits[1], recurrence: buildWeeklyRecurrence([3]) });
  expect(await fetchVisitDates(team, series)).toEqual(['03-01', '03-10']);
});

test('keeps a cancelled visit cancelled when a weekday is added', async ({ team, series, visits }) => {
  await postStatus(team.dispatcher, visits[1], 'cancelled');
  await patchSeries(team, series, { recurrence: buildWeeklyRecurrence([1, 3]) });
  expect(await fetchVisitDates(team, series)).toEqual(['03-01', '03-03', '03-10', '03-15']);
});

test('cancels the visits after an earlier end date', async ({ team, series }) => {
  await patchSeries(team, series, { endDate: '2027-03-08' });
  expect(await fetchVisitDates(team, series)).toEqual(['03-01', '03-08']);
});

test('creates the visits again when the end date is removed', async ({ team, series }) => {
  const { series: shortenedSeries } = await requireSuccess(
    patchSeries(team, series, { endDate: '2027-03-01' }),
  );
  await patchSeries(team, shortenedSeries, { endDate: null });
  expect(await fetchVisitDates(team, series)).toEqual(['03-01', '03-08', '03-15']);
});

test('replaces an accepted visit when the assignee changes', async ({ team, series, visits }) => {
  await postStatus(team.employee, visits[2], 'accepted');
  await patchSeries(team, series, { assigneeId: team.otherEmployee.id });
  expect((await fetchVisits(team, series)).slice(2)).toMatchObject([
    { status: 'cancelled' },
    { status: 'assigned', assigneeId: team.otherEmployee.id, replacesTaskId: visits[2].id },
  ]);
});

test('replaces an assigned visit with a draft when the assignee is removed', async ({
  team,
  series,
  visits,
}) => {
  await patchSeries(team, series, { fromTask: visits[2], assigneeId: null });
  expect(await fetchVisitValues(team, series, 'status')).toEqual([
    'assigned',
    'assigned',
    'cancelled',
    'draft',
  ]);
});

test('edits a series whose assignee has been deactivated', async ({ team, series }) => {
  await requireSuccess(team.admin.api.patch(`/users/${team.employee.id}`, { active: false }));
  expect(await patchSeries(team, series, { title: 'Defrost' })).toMatchObject({ status: 200 });
});

test('returns 409 when the version of the series is stale', async ({ team, series }) => {
  await patchSeries(team, series, { title: 'Defrost' });
  expect(await patchSeries(team, series, { title: 'Drain' })).toMatchObject(
    buildErrorResponse(409, 'version_conflict'),
  );
});

test('returns 409 when the version of fromTask is stale', async ({ team, series, visits }) => {
  await postStatus(team.employee, visits[1], 'accepted');
  expect(await patchSeries(team, series, { fromTask: visits[1], title: 'Drain' })).toMatchObject(
    buildErrorResponse(409, 'version_conflict'),
  );
});

test('returns 404 when fromTask belongs to another series', async ({ team, visits }) => {
  const otherSeries = await createTestSeries(team, { startDate: '2027-03-01' });
  expect(await postSeriesEnd(team, otherSeries, { fromTask: visits[1] })).toMatchObject(
    buildErrorResponse(404, 'not_found'),
  );
});

test("returns 404 for another company's series", async ({ server, series }) => {
  expect(await postSeriesEnd(await createTestCompany(server), series)).toMatchObject(
    buildErrorResponse(404, 'not_found'),
  );
});

test('cancels a visit and those that follow', async ({ team, series, visits }) => {
  await postSeriesEnd(team, series, { fromTask: visits[1] });
  expect(await fetchVisitValues(team, series, 'status')).toEqual(['assigned', 'cancelled', 'cancelled']);
});

test('treats a replacement task as the visit that it replaces', async ({ team, series, visits }) => {
  const { task } = await requireSuccess(
    postReplacement(team.dispatcher, visits[1], { assigneeId: team.otherEmployee.id }),
  );
  await postSeriesEnd(team, series, { fromTask: task });
  expect(await fetchVisitDates(team, series)).toEqual(['03-01']);
});

test('does not change a started visit when the series ends', async ({ team, series, visits }) => {
  const { task } = await requireSuccess(postStatus(team.employee, visits[0], 'accepted'));
  await postCheckIn(team.employee, task);
  await postSeriesEnd(team, series);
  expect(await fetchVisitValues(team, series, 'status')).toEqual(['in_progress', 'cancelled', 'cancelled']);
});

test('omits an ended series from the list', async ({ team, series }) => {
  await postSeriesEnd(team, series);
  expect((await team.dispatcher.api.get('/series')).body.seriesList).toEqual([]);
});
