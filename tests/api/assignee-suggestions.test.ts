import { offsetPoint } from '@waypost/domain/geo';
import { expect } from 'vitest';
import { buildErrorResponse, requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import { createTestCompany } from '../support/test-company';
import { TEST_SITE } from '../support/test-tasks';
import { getTimeMinutesAgo, reportPosition } from '../support/test-tracking';

async function fetchSuggestions({ dispatcher }) {
  const path = `/assignee-suggestions?lat=${TEST_SITE.lat}&lng=${TEST_SITE.lng}`;
  return (await requireSuccess(dispatcher.api.get(path))).suggestions;
}

test('ranks employees by distance', async ({ team }) => {
  await reportPosition(team.employee, offsetPoint(TEST_SITE, 900, 0));
  await reportPosition(team.otherEmployee, offsetPoint(TEST_SITE, 0, 300));
  expect(await fetchSuggestions(team)).toEqual([
    { userId: team.otherEmployee.id, distanceM: expect.closeTo(300, 0) },
    { userId: team.employee.id, distanceM: expect.closeTo(900, 0) },
  ]);
});

test('omits an employee who has just uploaded 40-minute-old fixes', async ({ server, team }) => {
  await reportPosition(team.employee, { at: getTimeMinutesAgo(server, 40) });
  await reportPosition(team.otherEmployee, { at: getTimeMinutesAgo(server, 25) });
  expect(await fetchSuggestions(team)).toMatchObject([{ userId: team.otherEmployee.id }]);
});

test.for([{ active: false }, { role: 'dispatcher' }])('omits a user with %j', async (fields, { team }) => {
  await reportPosition(team.employee);
  await requireSuccess(team.admin.api.patch(`/users/${team.employee.id}`, fields));
  expect(await fetchSuggestions(team)).toEqual([]);
});

test("omits another company's employees", async ({ server, team }) => {
  await reportPosition((await createTestCompany(server)).employee);
  expect(await fetchSuggestions(team)).toEqual([]);
});

test.for(['', 'lat=&lng=', 'lat=north&lng=1', 'lat=91&lng=1'])(
  'returns 400 for the query %j',
  async (query, { team }) => {
    expect(await team.dispatcher.api.get(`/assignee-suggestions?${query}`)).toMatchObject(
      buildErrorResponse(400, 'validation_failed'),
    );
  },
);
