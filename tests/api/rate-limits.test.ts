import { RATE_LIMIT_POLICIES } from '@waypost/backend/middleware/rate-limits';
import { routes } from '@waypost/backend/routes';
import { splitIntoChunks } from '@waypost/domain/collections';
import { MAX_FIXES_PER_BATCH } from '@waypost/domain/limits';
import { addMilliseconds, SECOND_MS } from '@waypost/domain/time';
import { expect } from 'vitest';
import { buildErrorResponse, requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import { buildFix, getTimeMinutesAgo, listStoredFixes, postFixes, putShift } from '../support/test-tracking';

function postEmptyPlan(user) {
  return user.api.post('/day-plans/preview', {});
}

async function exhaustPlanLimit(user) {
  for (let index = 0; index < RATE_LIMIT_POLICIES.plan.limit; index++) await postEmptyPlan(user);
}

test('returns 429 with Retry-After above the limit of a route', async ({ team }) => {
  await exhaustPlanLimit(team.dispatcher);
  const response = await postEmptyPlan(team.dispatcher);
  expect(response).toMatchObject(buildErrorResponse(429, 'rate_limited'));
  expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
});

test('does not limit another user at the same address', async ({ team }) => {
  await exhaustPlanLimit(team.dispatcher);
  expect(await postEmptyPlan(team.admin)).toMatchObject(buildErrorResponse(400, 'validation_failed'));
});

test("does not limit the user's other routes", async ({ team }) => {
  await exhaustPlanLimit(team.dispatcher);
  expect((await team.dispatcher.api.get('/tasks')).status).toBe(200);
});

test("sets no route limit that an employee's offline backlog could reach", () => {
  const employeeRoutes = routes.filter(({ access }) => ['session', 'member', 'employee'].includes(access));
  expect(employeeRoutes.filter((route) => route.rateLimit)).toEqual([]);
});

test('accepts the 20,000 fixes of an offline day without a 429', async ({ server, team }) => {
  const shiftStart = getTimeMinutesAgo(server, 600);
  await requireSuccess(putShift(team.employee, true, shiftStart));
  const fixes = Array.from({ length: 20_000 }, (_, index) =>
    buildFix({ at: addMilliseconds(shiftStart, index * SECOND_MS) }),
  );
  for (const batch of splitIntoChunks(fixes, MAX_FIXES_PER_BATCH))
    await requireSuccess(postFixes(team.employee, batch));
  expect(await listStoredFixes(server, team.employee)).toHaveLength(20_000);
});
